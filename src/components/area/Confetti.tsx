import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { userColors } from '../../styles/tokens';

const PARTICLE_COUNT = 24;
const DURATION_MS = 1_400;
const MAX_RADIUS = 180;
const FALL_DISTANCE = 90;

/** Animates once from its parent's center. With reduced motion it renders the invisible end state. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);

  return (
    <View style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

type ParticleProps = { index: number; progress: SharedValue<number> };

function Particle({ index, progress }: ParticleProps) {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const radius = MAX_RADIUS * (1 - (index % 3) * 0.2);
  const backgroundColor = userColors[index % userColors.length];

  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: 1 - fraction ** 6,
      transform: [
        { translateX: Math.cos(angle) * radius * fraction },
        {
          translateY:
            Math.sin(angle) * radius * fraction + FALL_DISTANCE * fraction ** 3,
        },
        { rotate: `${angle + 6 * fraction}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.particle, { backgroundColor }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%' },
  particle: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
