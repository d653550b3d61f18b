import { i18n } from '.';
import {
  DEFAULT_FORMAT_SETTINGS,
  formatAccuracy,
  formatAge,
  formatClockTime,
  formatDate,
  formatDistance,
  getDateOrder,
  setFormatSettings,
} from './format';

function applySettings(changes: Partial<typeof DEFAULT_FORMAT_SETTINGS>) {
  setFormatSettings({ ...DEFAULT_FORMAT_SETTINGS, ...changes });
}

afterEach(() => applySettings({}));

test.each([
  [0, '10 m', '10 ft'],
  [200, '200 m', '660 ft'],
  [204, '210 m', '670 ft'],
  [350, '350 m', '0.2 mi'],
  [995, '1.0 km', '0.6 mi'],
  [16_050, '16 km', '10 mi'],
  [1_700_000, '1,700 km', '1,056 mi'],
])('%d m reads %s or %s', (distanceM, metric, imperial) => {
  expect(formatDistance(distanceM)).toBe(metric);
  applySettings({ unitSystem: 'imperial' });
  expect(formatDistance(distanceM)).toBe(imperial);
});

test('limits in strings follow the settings', () => {
  expect(i18n.t('place.checkin.tooFar')).toBe('Get within 200 m');

  applySettings({ unitSystem: 'imperial', uses24HourClock: false });

  expect(i18n.t('place.checkin.tooFar')).toBe('Get within 650 ft');
  expect(i18n.t('meetups.radius')).toContain('62 mi');
  expect(i18n.t('notifications.limits')).toContain('10:00 PM and 8:00 AM');
  expect(formatAccuracy(8)).toBe('27 ft');
});

test.each([
  ['en-GB', '19 December 2025'],
  ['de-DE', '19 December 2025'],
  ['ar-SA', '19 December 2025'],
  ['en-US', 'December 19, 2025'],
  ['ja-JP', '2025 December 19'],
  ['fa-IR', '2025 December 19'],
])('in %s a date of another year reads %s', (languageTag, expected) => {
  applySettings({ dateOrder: getDateOrder(languageTag) });

  expect(formatDate(new Date(2025, 11, 19))).toBe(expected);
});

test('an age in another year shows the year', () => {
  const nowMs = new Date(2027, 0, 20).getTime();

  expect(formatAge(new Date(2027, 0, 2), nowMs)).toBe('2 Jan');
  expect(formatAge(new Date(2026, 0, 2), nowMs)).toBe('2 Jan 2026');
});

test('a clock time ignores the offset and follows the 12-hour setting', () => {
  applySettings({ uses24HourClock: false });

  expect(formatClockTime('2027-03-28T00:05:00+09:00')).toBe('12:05 AM');
});

test('plural rules exist on an engine without Intl.PluralRules', () => {
  expect(new Intl.PluralRules('en', { type: 'ordinal' }).select(22)).toBe(
    'two',
  );
  expect(i18n.t('common.placeCount', { count: 1 })).toBe('1 place');
});

test.each([
  '2025-12-19',
  '2025-12-19T00:00:00+14:00',
  '2025-12-19T00:00:00-12:00',
  '2025-12-19T00:00:00Z',
])('the calendar date %s does not depend on the device’s zone', value => {
  expect(formatDate(value)).toBe('19 December 2025');
});
