import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { useDistanceLabel } from '../../hooks/useLocation';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { formatTime } from '../../i18n/format';
import { radii, sizes } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { PlaceImage } from './PlaceImage';

type Props = {
  place: PlaceSummary;
  /** The category and the distance by default. */
  subtitle?: string;
  trailing?: ReactNode;
  /** Opens Place Detail by default. Null is for a row inside another control. */
  onPress?: (() => void) | null;
};

export function PlaceRow({ place, subtitle, trailing, onPress }: Props) {
  const { t } = useTranslation();
  const { openPlace } = useOpenScreen();
  const distance = useDistanceLabel(place);

  return (
    <ListRow
      title={place.title}
      subtitle={
        subtitle ??
        joinDetails(
          place.publishAt
            ? t('place.publicFrom', { time: formatTime(place.publishAt) })
            : t(`categories.${place.category}`),
          distance ?? place.cityName,
        )
      }
      leading={
        <PlaceImage place={place} size="small" style={styles.thumbnail} />
      }
      trailing={trailing}
      onPress={
        onPress === null ? undefined : (onPress ?? (() => openPlace(place.id)))
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
  },
});
