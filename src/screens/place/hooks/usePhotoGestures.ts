import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../../styles/tokens';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;
/** A swipe's distance is projected by its velocity over this duration. */
const SWIPE_PROJECTION_S = 0.1;
const TIMING = { duration: MOTION_DURATION_MS };

type Options = {
  width: number;
  height: number;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe(step: number): void;
  onDismiss(): void;
};

/** Pinch and double tap zoom. A drag pans a zoomed photo; otherwise it pages or dismisses. */
export function usePhotoGestures({
  width,
  height,
  onSwipe,
  onDismiss,
}: Options) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, size: number, atScale: number) {
    'worklet';
    const maxOffset = (size * (atScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  /** The offsets that keep the point (x, y) of the screen still while the scale changes. */
  function getZoomOffsets(newScale: number, x: number, y: number) {
    'worklet';
    const ratio = newScale / scale.get();
    const newX = (x - width / 2) * (1 - ratio) + offsetX.get() * ratio;
    const newY = (y - height / 2) * (1 - ratio) + offsetY.get() * ratio;
    return {
      x: clampOffset(newX, width, newScale),
      y: clampOffset(newY, height, newScale),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const { x, y } = getZoomOffsets(newScale, focalX, focalY);
    scale.set(newScale);
    offsetX.set(x);
    offsetY.set(y);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 4)
    .onStart(event => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = getZoomOffsets(newScale, event.x, event.y);
      scale.set(withTiming(newScale, TIMING));
      offsetX.set(withTiming(x, TIMING));
      offsetY.set(withTiming(y, TIMING));
    });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (scale.get() > 1) {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      } else {
        const isHorizontal = Math.abs(translationX) > Math.abs(translationY);
        offsetX.set(isHorizontal ? translationX : 0);
        offsetY.set(isHorizontal ? 0 : translationY);
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isDone) => {
      if (scale.get() > 1) {
        return;
      }
      const x = translationX + velocityX * SWIPE_PROJECTION_S;
      const y = translationY + velocityY * SWIPE_PROJECTION_S;
      if (isDone && Math.abs(x) > Math.max(SWIPE_DISTANCE, Math.abs(y))) {
        scheduleOnRN(onSwipe, -Math.sign(x));
      } else if (isDone && y > SWIPE_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      offsetX.set(withTiming(0, TIMING));
      offsetY.set(withTiming(0, TIMING));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, doubleTap, pan),
    animatedStyle,
  };
}
