import { AREA_BOUNDS } from '../../test/areaFactories';
import { buildOverlayPolygons, getCorners, isAreaInView } from './areaGeometry';

const FLORENCE_VIEWPORT = { west: 11.2, south: 43.7, east: 11.3, north: 43.8 };
const REGION = { outline: getCorners(AREA_BOUNDS), holes: [] };
const FIJI_VIEWPORT = { west: 179, south: -17, east: -179, north: -16 };

test('the overlay has a hole for an area inside it', () => {
  expect(buildOverlayPolygons(FLORENCE_VIEWPORT, [REGION])[0].holes).toEqual([
    getCorners(AREA_BOUNDS),
  ]);
});

test('the overlay has no hole for an area outside it', () => {
  const tokyoViewport = { west: 139.6, south: 35.6, east: 139.7, north: 35.7 };

  expect(buildOverlayPolygons(tokyoViewport, [REGION])[0].holes).toEqual([]);
});

test('across the antimeridian the overlay covers the world with edges under 180°', () => {
  const lngs = buildOverlayPolygons(FIJI_VIEWPORT, [])[0].outline.map(
    ({ lng }) => lng,
  );

  expect(lngs).toEqual([-179.999, 0, 179.999, 179.999, 0, -179.999]);
});

test.each([
  [179.5, true],
  [-179.5, true],
  [0, false],
])(
  'across the antimeridian, an area at %d is in view: %s',
  (west, expected) => {
    const area = { west, south: -16.5, east: west + 0.01, north: -16.49 };

    expect(isAreaInView(area, FIJI_VIEWPORT)).toBe(expected);
  },
);

test('an area that contains the whole viewport is in view', () => {
  expect(isAreaInView(FLORENCE_VIEWPORT, AREA_BOUNDS)).toBe(true);
});
