/**
 * The server sends a meetup's times with the place's UTC offset, so no zone data is needed here.
 * A local time is the place's clock time, `YYYY-MM-DDTHH:mm`, with no offset.
 */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export function getLocalTime(timestamp: string): string {
  return timestamp.slice(0, 16);
}

/** Reads the clock time that a picker shows as the place's, whatever the phone's zone. */
export function convertPickerDate(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

function getOffsetMs(timestamp: string): number {
  return Date.parse(`${timestamp.slice(0, 19)}Z`) - parseSeconds(timestamp);
}

function parseSeconds(timestamp: string): number {
  return Math.floor(parseISO(timestamp).getTime() / 1_000) * 1_000;
}

/** The local time at `timeMs`, at the offset of `timestamp`. */
export function getLocalTimeAt(timeMs: number, timestamp: string): string {
  return getLocalTime(new Date(timeMs + getOffsetMs(timestamp)).toISOString());
}

export function hasPhoneOffset(timestamp: string): boolean {
  const phoneOffsetMs = -parseISO(timestamp).getTimezoneOffset() * MINUTE_MS;
  return getOffsetMs(timestamp) === phoneOffsetMs;
}

export function countDaysBetween(localFrom: string, localTo: string): number {
  return differenceInCalendarDays(parseISO(localTo), parseISO(localFrom));
}

/** The place's first whole hour that is more than an hour after `timestamp`. */
export function getDefaultStart(timestamp: string): string {
  const localTime = getLocalTimeAt(
    parseSeconds(timestamp) + 2 * HOUR_MS,
    timestamp,
  );
  return `${localTime.slice(0, 13)}:00`;
}
