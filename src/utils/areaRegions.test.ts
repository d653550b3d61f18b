import { createSeededRandom } from '../../test/seededRandom';
import { buildOverlayPolygons, getCenter } from './areaGeometry';
import { buildRegions, isInRing } from './areaRegions';

const CELL_SIZE = 0.01;
const VIEWPORT = { west: 0, south: 0, east: 0.1, north: 0.1 };

function buildCell(row, column, owner = 'A') {
  const [south, north] = [row * CELL_SIZE, (row + 1) * CELL_SIZE];
  const [west, east] = [column * CELL_SIZE, (column + 1) * CELL_SIZE];
  return { owner, bounds: { west, south, east, north } };
}

function parseCells(...rows) {
  return rows.flatMap((text, row) =>
    [...text].flatMap((owner, column) =>
      owner === '.' ? [] : buildCell(row, column, owner),
    ),
  );
}

function countCovering(polygons, position) {
  return polygons.filter(
    ({ outline, holes }) =>
      isInRing(position, outline) &&
      !holes.some(hole => isInRing(position, hole)),
  ).length;
}

test.each([
  [['AA', 'A.'], [3]],
  [
    ['A.', '.A'],
    [1, 1],
  ],
  [['AAA', 'A.A', 'AA.'], [7]],
])('%j forms regions of %j cells', (rows, expected) => {
  const regions = buildRegions(parseCells(...rows));

  expect(regions.map(region => region.cells.length)).toEqual(expected);
});

test('a ring of cells has a hole', () => {
  const [region] = buildRegions(parseCells('AAA', 'A.A', 'AAA'));

  expect(region.holes).toHaveLength(1);
});

test('the outline is inset and its corners are rounded', () => {
  const [{ outline }] = buildRegions(parseCells('A'));

  expect(Math.min(...outline.map(({ lng }) => lng))).toBeCloseTo(0.0003, 8);
  expect(isInRing({ lat: 0.0005, lng: 0.005 }, outline)).toBe(true);
  expect(isInRing({ lat: 0.0005, lng: 0.0005 }, outline)).toBe(false);
});

test.each([
  [0.4, 1],
  [0.9, 2],
])('rows shifted by %d of a cell form %d regions', (shift, expected) => {
  const cells = [buildCell(0, 0), buildCell(1, shift)];

  expect(buildRegions(cells)).toHaveLength(expected);
});

test('regions and the overlay cover every point exactly once', () => {
  const getRandom = createSeededRandom(1);
  const grids = [parseCells('AAAAA', 'ABBBA', 'ABCBA', 'ABBBA', 'AAAAA')];
  for (let gridIndex = 0; gridIndex < 40; gridIndex++) {
    // The upper rows are shifted, as they are past a whole degree of latitude.
    const shift = getRandom();
    grids.push(
      Array.from({ length: 36 }, (_, index) => {
        const row = Math.floor(index / 6);
        const owner = 'AAAAAB.'[Math.floor(getRandom() * 7)];
        return buildCell(row, (index % 6) + (row > 2 ? shift : 0), owner);
      }).filter(cell => cell.owner !== '.'),
    );
  }

  for (const cells of grids) {
    const regions = [...'ABC'].flatMap(owner =>
      buildRegions(cells.filter(cell => cell.owner === owner)),
    );
    const polygons = [...regions, ...buildOverlayPolygons(VIEWPORT, regions)];
    for (const region of regions) {
      const centers = region.cells.map(cell => getCenter(cell.bounds));
      expect(centers.every(center => countCovering([region], center))).toBe(
        true,
      );
    }
    const counts = Array.from({ length: 50 }, () =>
      countCovering(polygons, {
        lat: getRandom() * 0.07,
        lng: getRandom() * 0.07,
      }),
    );
    expect(new Set(counts)).toEqual(new Set([1]));
  }
});
