import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type {
  PreviewPlace,
  UnlocatedPlaceSummary,
} from '../../../api/generated';
import { ListRow } from '../../../components/common/ListRow';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { formatDate } from '../../../i18n/format';
import { radii, sizes } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

const NOTE_PREVIEW_LENGTH = 200;

type Props = {
  place: (PreviewPlace | UnlocatedPlaceSummary) & Partial<PreviewPlace>;
  trailing?: ReactNode;
  onPress?(): void;
};

export function ImportedPlaceRow({ place, trailing, onPress }: Props) {
  const { t } = useTranslation();
  const noteLines = place.privateNote
    .split('\n')
    .filter(line => !line.startsWith('http'));

  return (
    <ListRow
      title={place.title ?? t('imports.untitled')}
      subtitle={joinDetails(
        place.cityName,
        place.createdAt && formatDate(place.createdAt, { isMonthShort: true }),
        joinDetails(...noteLines).slice(0, NOTE_PREVIEW_LENGTH),
      )}
      leading={
        <PlaceImage
          place={{ photoKey: null, category: place.category }}
          size="small"
          style={styles.thumbnail}
        />
      }
      hasChevron={!!onPress && !trailing}
      trailing={trailing}
      onPress={onPress}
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
