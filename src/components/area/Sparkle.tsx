import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../common/Icon';

const PULSE_DURATION_MS = 700;
/** Even, so that the icon ends at its own size. */
const HALF_PULSE_COUNT = 6;

/** Marks first place. Reanimated skips the pulse under reduce-motion. */
export function Sparkle({ size = 20 }: { size?: number }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withRepeat(
        withTiming(1, { duration: PULSE_DURATION_MS }),
        HALF_PULSE_COUNT,
        true,
      ),
    );
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + 0.25 * progress.get() },
      { rotate: `${12 * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={animatedStyle}>
      <Icon name="sparkles" size={size} tone="first" />
    </Animated.View>
  );
}
