import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { setMapMode, useMapStore } from '../../../stores/map';
import { MapCard, MapDock } from './MapDock';
import { PlaceSetLayer } from './PlaceSetLayer';

export function SelectionLayer() {
  const selection = useMapStore(state => state.selection);
  return selection && <PlaceSetLayer places={selection.places} />;
}

export function SelectionPanel() {
  const { t } = useTranslation();
  const selection = useMapStore(state => state.selection);

  return (
    <MapDock>
      {selection && (
        <MapCard>
          <ListRow
            title={selection.title}
            subtitle={t('map.selectionHint', {
              count: selection.places.length,
            })}
            trailing={
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={() => setMapMode('explore')}
              />
            }
          />
        </MapCard>
      )}
    </MapDock>
  );
}
