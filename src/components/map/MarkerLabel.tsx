import { memo } from 'react';
import { View } from 'react-native';

import { useNative } from '../../native/NativeCapabilities';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, sizes, typography } from '../../styles/tokens';
import type { Size } from '../../utils/mercator';
import { estimateTextWidth } from '../../utils/textWidth';
import { AppText } from '../common/AppText';
import { getAnnotationFrame, type AnnotationSide } from './annotationFrame';

const LABEL_HEIGHT = 24;
/** Room for the shadow, which Android would clip. */
const MARGIN = 2;
const PADDING = 7;
const BORDER_WIDTH = 1;
/** A label narrower than its estimate stays next to its marker. */
const ALIGNMENTS = {
  below: 'center',
  above: 'center',
  right: 'flex-start',
  left: 'flex-end',
} as const;

export function getMarkerLabelSize(title: string): Size {
  const width =
    estimateTextWidth(title, typography.captionBold.fontSize) +
    2 * (PADDING + BORDER_WIDTH);
  return {
    width: Math.min(sizes.markerLabelWidth, width) + 2 * MARGIN,
    height: LABEL_HEIGHT,
  };
}

type Props = {
  placeId: string;
  lat: number;
  lng: number;
  title: string;
  side: AnnotationSide;
  /** Must be stable, so that an unchanged label never re-renders. */
  onPress(placeId: string): void;
};

/** A place's title. It is a separate marker below all photos, so that it intercepts no press. */
export const MarkerLabel = memo(function MarkerLabelView({
  placeId,
  lat,
  lng,
  title,
  side,
  onPress,
}: Props) {
  const { map } = useNative();
  const { isDark } = useTheme();
  const styles = useStyles();
  const { contentStyle, ...frame } = getAnnotationFrame(
    getMarkerLabelSize(title),
    side,
  );

  return (
    <map.Marker
      position={{ lat, lng }}
      {...frame}
      label={null}
      contentKey={[title, side, isDark].join()}
      zIndex={0}
      onPress={() => onPress(placeId)}
    >
      <View style={frame.size}>
        <View
          style={[styles.label, contentStyle, { alignItems: ALIGNMENTS[side] }]}
        >
          <View style={styles.pill}>
            <AppText
              variant="captionBold"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {title}
            </AppText>
          </View>
        </View>
      </View>
    </map.Marker>
  );
});

const useStyles = createThemedStyles(({ markerSurface }) => ({
  label: { justifyContent: 'center', padding: MARGIN },
  pill: {
    ...markerSurface,
    maxWidth: '100%',
    paddingHorizontal: PADDING,
    paddingVertical: 1,
    borderRadius: radii.full,
  },
}));
