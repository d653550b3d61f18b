import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { fixedColors, radii } from '../../../../styles/tokens';

const PULSE_DURATION_MS = 900;

type Props = { isPulsing: boolean };

/** Fills its parent. */
export function MeetupHalo({ isPulsing }: Props) {
  // Android keeps the first frame as a bitmap, so the pulse starts from the full halo.
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (!isPulsing) {
      return;
    }
    const timing = {
      duration: PULSE_DURATION_MS,
      easing: Easing.inOut(Easing.quad),
    };
    scale.set(withRepeat(withTiming(0.68, timing), -1, true));
    return () => {
      cancelAnimation(scale);
      scale.set(1);
    };
  }, [isPulsing, scale]);

  return <Animated.View style={[styles.halo, animatedStyle]} />;
}

const styles = StyleSheet.create({
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.full,
    backgroundColor: fixedColors.meetupHalo,
  },
});
