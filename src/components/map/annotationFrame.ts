import type { ViewStyle } from 'react-native';

import { sizes } from '../../styles/tokens';
import type { Point, Size } from '../../utils/mercator';

/** Where a label or tag sits, seen from a place marker. */
export type AnnotationSide = 'below' | 'right' | 'left' | 'above';
export type Rectangle = Point & Size;

const PHOTO_RADIUS = sizes.marker / 2;
/** The height of the photo's center above the marker's position. */
const PHOTO_HEIGHT = PHOTO_RADIUS + 7;
const HALF_WIDTH = PHOTO_RADIUS + 6;

/** A place marker's photo, badges and tail, relative to its position. */
export const PLACE_RECTANGLE: Rectangle = {
  x: -HALF_WIDTH,
  y: -PHOTO_HEIGHT - HALF_WIDTH,
  width: 2 * HALF_WIDTH,
  height: PHOTO_HEIGHT + HALF_WIDTH,
};

/** Relative to the marker's position. */
export function getAnnotationRectangle(
  size: Size,
  side: AnnotationSide,
): Rectangle {
  const sideY = -PHOTO_HEIGHT - size.height / 2;
  const origin = {
    below: { x: -size.width / 2, y: 0 },
    above: { x: -size.width / 2, y: PLACE_RECTANGLE.y - size.height },
    right: { x: HALF_WIDTH, y: sideY },
    left: { x: -HALF_WIDTH - size.width, y: sideY },
  }[side];
  return { ...origin, ...size };
}

/** Google Maps takes an anchor inside the marker only, so the frame reaches back to the position. */
export function getAnnotationFrame(contentSize: Size, side: AnnotationSide) {
  const { x, y, width, height } = getAnnotationRectangle(contentSize, side);
  const [left, top] = [Math.min(0, x), Math.min(0, y)];
  const size = {
    width: Math.max(0, x + width) - left,
    height: Math.max(0, y + height) - top,
  };
  return {
    size,
    anchor: { x: -left / size.width, y: -top / size.height },
    contentStyle: {
      ...contentSize,
      marginLeft: x - left,
      marginTop: y - top,
    } satisfies ViewStyle,
  };
}
