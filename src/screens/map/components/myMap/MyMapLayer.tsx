import { useMyMapTab, type MyMapTab } from '../../../../stores/map';
import { PlaceSetLayer } from '../PlaceSetLayer';
import {
  useListContent,
  usePlanContent,
  usePrivateContent,
  useSavedContent,
  useVisitContent,
  type TabContent,
} from './useTabContent';

const CONTENT_HOOKS: Record<MyMapTab, () => TabContent> = {
  saved: useSavedContent,
  been: useVisitContent,
  private: usePrivateContent,
  lists: useListContent,
  plans: usePlanContent,
};

/** The places that the panel lists. */
export function MyMapLayer() {
  const tab = useMyMapTab();
  return <TabLayer key={tab} useContent={CONTENT_HOOKS[tab]} />;
}

function TabLayer({ useContent }: { useContent(): TabContent }) {
  return <PlaceSetLayer hasLabels places={useContent().places} />;
}
