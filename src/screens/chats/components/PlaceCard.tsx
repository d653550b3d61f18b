import { useTranslation } from 'react-i18next';

import type { MessagePlace } from '../../../api/generated';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { joinDetails } from '../../../utils/text';
import { CardFrame } from './CardFrame';

type Props = { place: MessagePlace; onLongPress?(): void };

export function PlaceCard({ place, onLongPress }: Props) {
  const { t } = useTranslation();
  const { showPlace } = useMapNavigation();
  const distance = useDistanceLabel(place);

  return (
    <CardFrame
      photoKeys={[place.photoKey]}
      title={place.title}
      details={joinDetails(
        t(`categories.${place.category}`),
        distance ?? place.cityName,
      )}
      actionLabel={t('chats.openOnMap')}
      onPress={() => showPlace(place)}
      onLongPress={onLongPress}
    />
  );
}
