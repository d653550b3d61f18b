import {
  getAnnotationRectangle,
  PLACE_RECTANGLE,
} from '../../../../components/map/annotationFrame';
import {
  isOverlapping,
  layOutAnnotations,
  moveRectangle,
} from './annotationLayout';

const ORIGIN = { x: 0, y: 0 };
const TAG = {
  point: ORIGIN,
  size: { width: 84, height: 40 },
  sides: ['right', 'left', 'below'],
};

test.each([
  [[], 'right'],
  [[{ x: 80, y: 0 }], 'left'],
  [
    [
      { x: 80, y: 0 },
      { x: -80, y: 0 },
    ],
    'below',
  ],
  [
    [
      { x: 80, y: 0 },
      { x: -80, y: 0 },
      { x: 0, y: 80 },
    ],
    null,
  ],
])('with places at %j a tag goes %s', (neighbors, expected) => {
  expect(layOutAnnotations([ORIGIN, ...neighbors], [TAG])).toEqual([expected]);
});

test('no annotation overlaps a place or another annotation', () => {
  const points = Array.from({ length: 60 }, (_, index) => ({
    x: (index * 7_919) % 800,
    y: (index * index * 613) % 900,
  }));
  const annotations = points.map(point => ({ ...TAG, point }));

  const rectangles = layOutAnnotations(points, annotations).flatMap(
    (side, index) =>
      side
        ? moveRectangle(getAnnotationRectangle(TAG.size, side), points[index])
        : [],
  );

  const obstacles = [
    ...points.map(point => moveRectangle(PLACE_RECTANGLE, point)),
    ...rectangles,
  ];
  expect(rectangles.length).toBeGreaterThan(10);
  for (const rectangle of rectangles) {
    expect(obstacles.filter(other => isOverlapping(rectangle, other))).toEqual([
      rectangle,
    ]);
  }
});
