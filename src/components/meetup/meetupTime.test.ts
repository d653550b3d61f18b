import { formatISO } from 'date-fns/formatISO';

import { buildMeetup } from '../../../test/meetupFactories';
import {
  formatLocalTime,
  formatMeetupStart,
  getMeetupStatus,
} from './meetupTime';

test.each([
  ['2027-01-11T09:00', 'Mon 11 Jan 09:00'],
  ['2027-01-12T09:00', 'Yesterday 09:00'],
  ['2027-01-13T23:59', 'Today 23:59'],
  ['2027-01-14T00:00', 'Tomorrow 00:00'],
  ['2027-01-19T12:00', 'Tue 12:00'],
  ['2027-01-20T12:00', 'Wed 20 Jan 12:00'],
  ['2026-12-20T12:00', 'Sun 20 Dec 2026 12:00'],
])('on Wednesday 13 January, %s reads %s', (localTime, expected) => {
  expect(formatLocalTime(localTime, '2027-01-13T13:00')).toBe(expected);
});

test('the day and time are the place’s, and say so in another zone', () => {
  const nowMs = Date.parse('2027-01-13T20:00:00Z');

  expect(formatMeetupStart('2027-01-14T09:00:00+05:45', nowMs)).toBe(
    'Today 09:00 local time',
  );
});

test('the phone’s own zone goes unnamed', () => {
  const startsAt = new Date(2027, 0, 13, 18);

  expect(formatMeetupStart(formatISO(startsAt), startsAt.getTime())).toBe(
    'Today 18:00',
  );
});

test.each([
  ['upcoming', '17:59', 'upcoming'],
  ['upcoming', '18:00', 'ongoing'],
  ['ongoing', '20:00', 'ended'],
  ['ended', '17:00', 'ended'],
  ['cancelled', '21:00', 'cancelled'],
] as const)(
  'a meetup fetched as %s is, at %s, %s',
  (status, time, expected) => {
    const nowMs = Date.parse(`2027-01-13T${time}:00+01:00`);

    expect(getMeetupStatus(buildMeetup({ status }), nowMs)).toBe(expected);
  },
);
