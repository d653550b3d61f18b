import { useWindowDimensions, View } from 'react-native';

import { Photo } from '../../../components/common/Photo';
import { SceneIllustration } from '../../../components/illustrations/SceneIllustration';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

/** A shorter window needs the space for the offer. */
const MIN_WINDOW_HEIGHT = 640;
const CARD_HEIGHT_FRACTION = 0.2;
const CARD_ASPECT_RATIO = 0.78;
/** Back to front. `offset` is in card widths. */
const CARDS = [
  { photoIndex: 1, scene: 'street', offset: -0.72, rotation: '-9deg' },
  { photoIndex: 2, scene: 'mountains', offset: 0.72, rotation: '9deg' },
  { photoIndex: 0, scene: 'sunset', offset: 0, rotation: '0deg' },
] as const;

type Props = { photoKeys: string[] };

/** Three overlapping photos, the first in front. A drawing replaces a missing one. */
export function PhotoFan({ photoKeys }: Props) {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const height = windowHeight * CARD_HEIGHT_FRACTION;
  const width = height * CARD_ASPECT_RATIO;

  if (windowHeight < MIN_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.fan, { height: height + spacing.xl }]}>
      {CARDS.map(({ photoIndex, scene, offset, rotation }) => {
        const photoKey = photoKeys[photoIndex];
        const transform = [
          { translateX: offset * width },
          { translateY: Math.abs(offset) * spacing.xl },
          { rotate: rotation },
        ];
        return (
          <View key={scene} style={[styles.card, { width, height, transform }]}>
            {photoKey ? (
              <Photo photoKey={photoKey} size="medium" style={styles.picture} />
            ) : (
              <View style={styles.picture}>
                <SceneIllustration scene={scene} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  fan: { alignItems: 'center' },
  card: {
    ...floatingSurface,
    position: 'absolute',
    top: 0,
    padding: 3,
    borderRadius: radii.card + spacing.xs,
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
}));
