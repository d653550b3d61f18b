import { isInBounds } from './geo';
import { fitCamera, getCameraBounds } from './mercator';

const SIZE = { width: 390, height: 844 };
const INSETS = { top: 40, right: 40, bottom: 40, left: 40 };

test('a fitted camera shows every position', () => {
  const positions = [
    { lat: 43.76, lng: 11.24 },
    { lat: 43.79, lng: 11.28 },
  ];

  const bounds = getCameraBounds(fitCamera(positions, SIZE, INSETS, 18), SIZE);

  expect(positions.filter(position => isInBounds(position, bounds))).toEqual(
    positions,
  );
});

test('one position is centered at the maximum zoom', () => {
  expect(fitCamera([{ lat: -34.9, lng: -56.2 }], SIZE, INSETS, 17)).toEqual({
    lat: expect.closeTo(-34.9),
    lng: expect.closeTo(-56.2),
    zoom: 17,
  });
});

test('positions on both sides of the antimeridian are fitted the short way round', () => {
  const camera = fitCamera(
    [
      { lat: -17, lng: 179.5 },
      { lat: -17, lng: -179.5 },
    ],
    SIZE,
    INSETS,
    18,
  );

  const { west, east } = getCameraBounds(camera, SIZE);

  expect([Math.round(west), Math.round(east)]).toEqual([179, -179]);
});
