import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { fixedColors, radii, sizes } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PlaceImage, type PlaceImageSource } from '../place/PlaceImage';

type Props = {
  /** Null for a place that is no longer available. */
  place: PlaceImageSource | null;
  stopNumber?: number;
  /** Shows a tick in place of `stopNumber`. */
  isVisited?: boolean;
};

export function StopThumbnail({ place, stopNumber, isVisited }: Props) {
  const styles = useStyles();
  return (
    <View>
      {place ? (
        <PlaceImage place={place} size="small" style={styles.photo} />
      ) : (
        <View style={[styles.photo, styles.missing]}>
          <Icon name="eye-off-outline" tone="textTertiary" />
        </View>
      )}
      {stopNumber !== undefined && (
        <View style={[styles.badge, isVisited && styles.visitedBadge]}>
          {isVisited ? (
            <Icon name="checkmark-sharp" size={14} color={fixedColors.white} />
          ) : (
            <AppText
              variant="captionBold"
              color={fixedColors.white}
              allowFontScaling={false}
            >
              {stopNumber}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
  },
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceSecondary,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: sizes.markerBadge + 2,
    height: sizes.markerBadge + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.ink,
  },
  visitedBadge: { backgroundColor: fixedColors.visitedBadge },
}));
