import { buildPlace } from '../../../../../../test/factories';
import { buildHistoryRows, calculateTotals } from './historyRows';

function buildVisit(id, overrides = {}) {
  return {
    id,
    source: 'live',
    photoKey: null,
    localDate: '2027-01-10',
    cityName: 'Florence',
    place: buildPlace({ id }),
    ...overrides,
  };
}

const listRowIds = visits =>
  buildHistoryRows(visits).map(row => row.visits.map(({ id }) => id));

test('visits are grouped by day, latest first, and then by city', () => {
  const rows = buildHistoryRows([
    buildVisit('a', { localDate: '2026-12-31' }),
    buildVisit('b'),
    buildVisit('c', { cityName: 'Pisa' }),
    buildVisit('d'),
  ]);

  expect(
    rows.map(row => [row.localDate, row.isFirstOfDay, row.heading]),
  ).toEqual([
    ['2027-01-10', true, { cityName: 'Florence', placeCount: 2 }],
    ['2027-01-10', false, { cityName: 'Pisa', placeCount: 1 }],
    ['2026-12-31', true, { cityName: 'Florence', placeCount: 1 }],
  ]);
});

test('no row is left with a single photo', () => {
  const rows = listRowIds([...'abcdefg'].map(id => buildVisit(id)));

  expect(rows.map(row => row.join(''))).toEqual(['abc', 'de', 'fg']);
});

test('a visit without a photo is merged into one with a photo', () => {
  const place = buildPlace();

  expect(
    listRowIds([
      buildVisit('a', { place }),
      buildVisit('b', { place, photoKey: 'photo' }),
    ]),
  ).toEqual([['b']]);
});

test('a note appears at the latest visit to its place', () => {
  const place = buildPlace({ privateNote: 'Worth it' });

  const rows = buildHistoryRows([
    buildVisit('a', { place }),
    buildVisit('b', { place, localDate: '2027-01-01' }),
  ]);

  expect(rows.map(row => row.notedVisits.length)).toEqual([1, 0]);
});

test('totals count a place once, and include deleted places', () => {
  const place = buildPlace();
  const visits = [
    buildVisit('a', { place }),
    buildVisit('b', { place }),
    buildVisit('c', { place: null }),
    buildVisit('d', { place: null, cityName: 'Pisa' }),
  ];

  expect(calculateTotals(visits)).toEqual({ placeCount: 3, cityCount: 2 });
});
