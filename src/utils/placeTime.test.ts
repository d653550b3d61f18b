import { parseISO } from 'date-fns/parseISO';

import {
  convertPickerDate,
  getDefaultStart,
  getLocalTimeAt,
} from './placeTime';

test.each([
  ['2027-01-13T12:00:00Z', '2027-01-13T20:30'],
  ['2027-01-13T12:00:00+09:00', '2027-01-14T05:30'],
  ['2027-01-13T12:00:00.999999+05:45', '2027-01-14T02:15'],
  ['2027-01-13T12:00:00-03:30', '2027-01-13T17:00'],
])('20:30 UTC at the offset of %s is %s', (timestamp, expected) => {
  const timeMs = Date.parse('2027-01-13T20:30:00Z');

  expect(getLocalTimeAt(timeMs, timestamp)).toBe(expected);
});

test.each([
  ['2027-01-13T13:05:00+01:00', '2027-01-13T15:00'],
  ['2027-12-31T23:59:59.5+05:45', '2028-01-01T01:00'],
])('the default start at %s is %s', (timestamp, expected) => {
  expect(getDefaultStart(timestamp)).toBe(expected);
});

test('a local time survives the picker unchanged', () => {
  expect(convertPickerDate(parseISO('2027-07-01T18:30'))).toBe(
    '2027-07-01T18:30',
  );
});
