import { useEffect, useEffectEvent, useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../../api/generated';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { useList, useListEntries } from '../../../hooks/queries/lists';
import { useProfile, useUserPlaces } from '../../../hooks/queries/profiles';
import { usePlaces } from '../../../hooks/queries/summaries';
import { useAllPages } from '../../../hooks/useResource';
import { focusMap, setMapMode, useMapStore } from '../../../stores/map';
import { MapCard, MapDock } from './MapDock';
import { PlaceSetLayer } from './PlaceSetLayer';

const MAX_USER_PLACE_COUNT = 1_000;

type Selection = {
  title: string;
  places: readonly PlaceSummary[];
  isComplete: boolean;
};

type ContentProps = { Content: ComponentType<Selection> };

function ListSelection({ listId, Content }: ContentProps & { listId: string }) {
  const title = useList(listId).data?.name ?? '';
  const query = useListEntries(listId);
  const { isComplete } = useAllPages(query);
  const places = useMemo(
    () => query.data?.map(entry => entry.place) ?? [],
    [query.data],
  );
  return <Content title={title} places={places} isComplete={isComplete} />;
}

function UserSelection({ userId, Content }: ContentProps & { userId: string }) {
  const { t } = useTranslation();
  const username = useProfile(userId).data?.username ?? '';
  const query = useUserPlaces(userId);
  const { isComplete } = useAllPages(query, MAX_USER_PLACE_COUNT);
  return (
    <Content
      title={t('people.userPlaces', { username })}
      places={query.data ?? []}
      isComplete={isComplete}
    />
  );
}

function PlacesSelection({
  title,
  placeIds,
  Content,
}: ContentProps & { title: string; placeIds: string[] }) {
  return <Content title={title} places={usePlaces(placeIds)} isComplete />;
}

/** Loads the places of the current mode, and renders them with `Content`. */
function SelectionSource(props: ContentProps) {
  const mode = useMapStore(state => state.mode);
  switch (mode.type) {
    case 'list':
      return <ListSelection key={mode.listId} {...mode} {...props} />;
    case 'userPlaces':
      return <UserSelection key={mode.userId} {...mode} {...props} />;
    case 'places':
      return (
        <PlacesSelection key={mode.placeIds.join()} {...mode} {...props} />
      );
    default:
      return null;
  }
}

function SelectionCard({ title, places, isComplete }: Selection) {
  const { t } = useTranslation();
  const focusPlaces = useEffectEvent(() =>
    focusMap({ positions: [...places] }),
  );

  useEffect(() => {
    if (isComplete) {
      focusPlaces();
    }
  }, [isComplete]);

  return (
    <MapCard>
      <ListRow
        title={title}
        subtitle={t('map.selectionHint', { count: places.length })}
        trailing={
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => setMapMode({ type: 'explore' })}
          />
        }
      />
    </MapCard>
  );
}

export function SelectionLayer() {
  return <SelectionSource Content={PlaceSetLayer} />;
}

export function SelectionPanel() {
  return (
    <MapDock>
      <SelectionSource Content={SelectionCard} />
    </MapDock>
  );
}
