/** Positions meetup tags and title labels so that they overlap no marker or annotation. */
import {
  getAnnotationRectangle,
  PLACE_RECTANGLE,
  type AnnotationSide,
  type Rectangle,
} from '../../../../components/map/annotationFrame';
import type { Point, Size } from '../../../../utils/mercator';

/** Rectangles that only touch do not overlap, whatever the rounding of their coordinates. */
const TOLERANCE = 0.01;

export function moveRectangle(
  rectangle: Rectangle,
  { x, y }: Point,
): Rectangle {
  return { ...rectangle, x: rectangle.x + x, y: rectangle.y + y };
}

export function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x + TOLERANCE < second.x + second.width &&
    second.x + TOLERANCE < first.x + first.width &&
    first.y + TOLERANCE < second.y + second.height &&
    second.y + TOLERANCE < first.y + first.height
  );
}

export type Annotation = { point: Point; size: Size; sides: AnnotationSide[] };

/** Gives each annotation, in order, the first of its `sides` that is free, or null if none is. */
export function layOutAnnotations(
  placePoints: Point[],
  annotations: Annotation[],
): (AnnotationSide | null)[] {
  const occupied = placePoints.map(point =>
    moveRectangle(PLACE_RECTANGLE, point),
  );
  return annotations.map(({ point, size, sides }) => {
    for (const side of sides) {
      const rectangle = moveRectangle(
        getAnnotationRectangle(size, side),
        point,
      );
      if (!occupied.some(other => isOverlapping(rectangle, other))) {
        occupied.push(rectangle);
        return side;
      }
    }
    return null;
  });
}
