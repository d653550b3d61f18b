import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { useCachedPlaces } from '../../../hooks/queries/places';
import { setMapMode, useMapStore } from '../../../stores/map';
import { MapCard, MapDock } from './MapDock';
import { PlaceSetLayer } from './PlaceSetLayer';

function useSelection() {
  const selection = useMapStore(state => state.selection);
  const places = useCachedPlaces(selection?.places ?? []);
  return { title: selection?.title ?? '', places };
}

export function SelectionLayer() {
  return <PlaceSetLayer places={useSelection().places} />;
}

export function SelectionPanel() {
  const { t } = useTranslation();
  const { title, places } = useSelection();

  return (
    <MapDock>
      <MapCard>
        <ListRow
          title={title}
          subtitle={t('map.selectionHint', { count: places.length })}
          trailing={
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={() => setMapMode('explore')}
            />
          }
        />
      </MapCard>
    </MapDock>
  );
}
