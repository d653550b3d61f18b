import type { MyMapSection } from '../api/generated';
import { createAccountStore } from './accountStores';

export type MyMapTab = MyMapSection | 'lists';

export const useMyMapStore = createAccountStore<{ tab: MyMapTab }>({
  tab: 'saved',
});

export function setMyMapTab(tab: MyMapTab): void {
  useMyMapStore.setState({ tab });
}
