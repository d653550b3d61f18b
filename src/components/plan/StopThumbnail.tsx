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
};

export function StopThumbnail({ place, stopNumber }: Props) {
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
        <View style={styles.badge}>
          <AppText
            variant="captionBold"
            color={fixedColors.white}
            allowFontScaling={false}
          >
            {stopNumber}
          </AppText>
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
    top: -6,
    left: -6,
    width: sizes.markerBadge + 2,
    height: sizes.markerBadge + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.ink,
  },
}));
