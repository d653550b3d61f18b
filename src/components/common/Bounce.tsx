import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

type Props = { isActive: boolean; children: ReactNode };

/** Animates the scale when `isActive` turns true. Reanimated skips it with reduced motion. */
export function Bounce({ isActive, children }: Props) {
  const scale = useSharedValue(1);
  const wasActive = useRef(isActive);

  useEffect(() => {
    if (isActive && !wasActive.current) {
      scale.set(
        withSequence(withTiming(1.45, { duration: 120 }), withSpring(1)),
      );
    }
    wasActive.current = isActive;
  }, [isActive, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
