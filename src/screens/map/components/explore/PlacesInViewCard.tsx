import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { MapMarkers } from '../../../../api/generated';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Photo } from '../../../../components/common/Photo';
import { Touchable } from '../../../../components/common/Touchable';
import { MAX_SELECTED_CELL_COUNT } from '../../../../config/limits';
import { formatCount } from '../../../../i18n/format';
import { useMapStore } from '../../../../stores/map';
import { createThemedStyles } from '../../../../styles/theme';
import {
  MAX_MAP_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../../styles/tokens';
import { isInBounds } from '../../../../utils/geo';
import { countPlaces } from './exploreAnnotations';

const THUMBNAIL_SIZE = 36;
const THUMBNAIL_OVERLAP = 22;
const THUMBNAIL_COUNT = 3;
/** The window's width at a font scale of 1 from which the thumbnails fit. */
const MIN_THUMBNAIL_WINDOW_WIDTH = 385;

type Props = { result?: MapMarkers };

/** Counts the places behind the markers in view, and opens them as a list. */
export function PlacesInViewCard({ result }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const bounds = useMapStore(state => state.viewport?.bounds);
  const markers = (result?.markers ?? [])
    .filter(marker => bounds && isInBounds(marker, bounds))
    .slice(0, MAX_SELECTED_CELL_COUNT);
  const count = countPlaces(markers);
  const hasThumbnails =
    count > 0 &&
    count < 1_000 &&
    width / fontScale >= MIN_THUMBNAIL_WINDOW_WIDTH;
  const title = result
    ? t('map.placesInView', { count, countText: formatCount(count) })
    : t('map.loadingPlaces');
  const hint = t(count > 0 ? 'map.listHint' : 'map.moveHint');

  return (
    <Touchable
      label={result ? `${title}, ${hint}` : title}
      disabled={count === 0}
      onPress={() =>
        result &&
        navigation.navigate('StackedPlaces', {
          title,
          level: result.level,
          cells: markers.map(marker => marker.cell),
        })
      }
      style={styles.card}
    >
      {hasThumbnails && (
        <View style={styles.thumbnails}>
          {markers.slice(0, THUMBNAIL_COUNT).map(({ placeId, photoKey }) => (
            <Photo
              key={placeId}
              photoKey={photoKey}
              size="small"
              style={styles.thumbnail}
            />
          ))}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        {result && fontScale < MAX_MAP_FONT_SCALE && (
          <AppText variant="small" tone="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      {count > 0 && <Icon name="chevron-up" size={16} tone="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  card: {
    ...floatingSurface,
    flex: 1,
    minHeight: sizes.control + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  thumbnails: { flexDirection: 'row', paddingLeft: THUMBNAIL_OVERLAP },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginLeft: -THUMBNAIL_OVERLAP,
    borderWidth: 2,
    borderColor: colors.floating,
    borderRadius: radii.thumbnail,
  },
  text: { flex: 1, paddingLeft: 2 },
}));
