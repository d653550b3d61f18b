import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii } from '../../styles/tokens';

const PARTICLE_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

type Props = { isActive: boolean; color: string; children: ReactNode };

/** Dots fly out from `children` when `isActive` turns true. Reanimated skips it under reduce-motion. */
export function ParticleBurst({ isActive, color, children }: Props) {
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
    <View>
      <Animated.View style={[styles.particles, animatedStyle]}>
        {PARTICLE_ANGLES.map(angle => (
          <View
            key={angle}
            style={[
              styles.particle,
              {
                backgroundColor: color,
                transform: [{ rotate: `${angle}deg` }, { translateY: -18 }],
              },
            ]}
          />
        ))}
      </Animated.View>
      {children}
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
