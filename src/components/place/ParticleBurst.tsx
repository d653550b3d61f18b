import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii } from '../../styles/tokens';

const PARTICLE_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

type Props = {
  isActive: boolean;
  color: string;
  /** The radius of the ring of dots halfway through the animation, in points. */
  radius?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Dots fly out from `children` when `isActive` turns true. Reanimated skips it under reduce-motion. */
export function ParticleBurst({
  isActive,
  color,
  radius = 18,
  style,
  children,
}: Props) {
  const progress = useSharedValue(1);
  const wasActive = useRef(isActive);

  useEffect(() => {
    if (isActive && !wasActive.current) {
      progress.set(
        withSequence(
          withTiming(0, { duration: 0 }),
          withTiming(1, { duration: 2 * MOTION_DURATION_MS }),
        ),
      );
    }
    wasActive.current = isActive;
  }, [isActive, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 2,
    transform: [{ scale: 0.5 + progress.get() }],
  }));

  return (
    <View style={style}>
      {children}
      <Animated.View style={[styles.particles, animatedStyle]}>
        {PARTICLE_ANGLES.map(angle => (
          <View
            key={angle}
            style={[
              styles.particle,
              {
                backgroundColor: color,
                transform: [{ rotate: `${angle}deg` }, { translateY: -radius }],
              },
            ]}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  particles: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: {
    position: 'absolute',
    width: 4,
    height: 4,
    borderRadius: radii.full,
  },
});
