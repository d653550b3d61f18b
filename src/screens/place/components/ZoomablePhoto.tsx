import { StyleSheet, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { Photo } from '../../../components/common/Photo';
import { fixedColors } from '../../../styles/tokens';
import { usePhotoGestures } from '../hooks/usePhotoGestures';

type Props = {
  photoKey: string;
  index: number;
  /** The index in view; fractional while the pager moves. */
  position: SharedValue<number>;
  layout: LayoutRectangle;
  onSwipe(step: number): void;
  onDismiss(): void;
};

export function ZoomablePhoto({
  photoKey,
  index,
  position,
  layout: { width, height },
  ...handlers
}: Props) {
  const { gesture, animatedStyle } = usePhotoGestures({
    width,
    height,
    ...handlers,
  });
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.page, pageStyle]}>
        <Animated.View style={[styles.photo, animatedStyle]}>
          <Photo
            photoKey={photoKey}
            size="large"
            resizeMode="contain"
            style={styles.photo}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: fixedColors.black },
});
