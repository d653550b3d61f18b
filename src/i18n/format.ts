import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { shallow } from 'zustand/shallow';

import { i18n } from '.';
import {
  MAX_CAPTURE_ACCURACY_M,
  MAX_CHECKIN_DISTANCE_M,
  MAX_DUPLICATE_DISTANCE_M,
  MEETUP_RADIUS_M,
  PUBLIC_PLACE_LIMIT_RADIUS_M,
  QUIET_HOURS,
} from '../config/limits';

export type UnitSystem = 'metric' | 'imperial';
type DateOrder = 'dmy' | 'mdy' | 'ymd';

type FormatSettings = {
  unitSystem: UnitSystem;
  dateOrder: DateOrder;
  uses24HourClock: boolean;
};

export const DEFAULT_FORMAT_SETTINGS: FormatSettings = {
  unitSystem: 'metric',
  dateOrder: 'dmy',
  uses24HourClock: true,
};

const UNITS = {
  metric: {
    short: { key: 'common.meters', lengthM: 1 },
    long: { key: 'common.kilometers', lengthM: 1_000 },
  },
  imperial: {
    short: { key: 'common.feet', lengthM: 0.3048 },
    long: { key: 'common.miles', lengthM: 1_609.344 },
  },
} as const;
const MAX_SHORT_UNIT_COUNT = 1_000;

const DATE_PATTERNS = {
  dmy: { withoutYear: 'd MMM', withYear: 'd MMM yyyy' },
  mdy: { withoutYear: 'MMM d', withYear: 'MMM d, yyyy' },
  ymd: { withoutYear: 'MMM d', withYear: 'yyyy MMM d' },
};

let settings = DEFAULT_FORMAT_SETTINGS;

/** Re-renders every component that calls `useTranslation`, if `newSettings` differ. */
export function setFormatSettings(newSettings: FormatSettings): void {
  if (!shallow(settings, newSettings)) {
    settings = newSettings;
    setLimitVariables();
    i18n.changeLanguage(i18n.language);
  }
}

/** Any string may name these limits, which then follow `settings`. */
function setLimitVariables(): void {
  const formatHour = (hour: number) => formatTime(new Date(2000, 0, 1, hour));
  i18n.options.interpolation!.defaultVariables = {
    captureAccuracy: formatDistanceLimit(MAX_CAPTURE_ACCURACY_M),
    checkinRadius: formatDistanceLimit(MAX_CHECKIN_DISTANCE_M),
    duplicateRadius: formatDistanceLimit(MAX_DUPLICATE_DISTANCE_M),
    placeLimitRadius: formatAccuracy(PUBLIC_PLACE_LIMIT_RADIUS_M),
    meetupRadius: formatDistanceLimit(MEETUP_RADIUS_M),
    quietHoursStart: formatHour(QUIET_HOURS.start),
    quietHoursEnd: formatHour(QUIET_HOURS.end),
  };
}
setLimitVariables();

export function getDateOrder(languageTag: string): DateOrder {
  const text = new Intl.DateTimeFormat(
    `${languageTag}-u-ca-gregory-nu-latn`,
  ).format(new Date(2033, 10, 22));
  if (text.indexOf('22') < text.indexOf('11')) {
    return 'dmy';
  }
  return text.indexOf('33') < text.indexOf('11') ? 'ymd' : 'mdy';
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** Short distances round up, so that a position outside a limit never reads as the limit. */
export function formatDistance(distanceM: number): string {
  const { short, long } = UNITS[settings.unitSystem];
  const tenthCount = Math.round((10 * distanceM) / short.lengthM);
  const shortCount = Math.max(1, Math.ceil(tenthCount / 100)) * 10;
  if (shortCount < MAX_SHORT_UNIT_COUNT) {
    return i18n.t(short.key, { value: shortCount });
  }
  const longCount = distanceM / long.lengthM;
  const value =
    longCount < 9.95
      ? longCount.toFixed(1)
      : formatCount(Math.round(longCount));
  return i18n.t(long.key, { value });
}

/** Rounds down, so that a position within the stated distance is within `limitM`. */
export function formatDistanceLimit(limitM: number): string {
  const { short, long } = UNITS[settings.unitSystem];
  return limitM < long.lengthM
    ? i18n.t(short.key, { value: Math.floor(limitM / short.lengthM / 10) * 10 })
    : i18n.t(long.key, { value: Math.floor(limitM / long.lengthM) });
}

export function formatAccuracy(accuracyM: number): string {
  const { key, lengthM } = UNITS[settings.unitSystem].short;
  return i18n.t(key, { value: formatCount(Math.ceil(accuracyM / lengthM)) });
}

export function formatDuration(totalMin: number): string {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) {
    return i18n.t('common.minutes', { minutes });
  }
  return i18n.t(minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', {
    hours,
    minutes,
  });
}

type DateOptions = {
  isMonthShort?: boolean;
  /** The year is shown when it differs from this date's. */
  referenceDate?: Date | number;
};

/** The server sends a date as `YYYY-MM-DD`, or as its midnight in the place's time zone. */
const CALENDAR_DATE_PATTERN = /^(\d{4}-\d\d-\d\d)(T00:00:00(Z|[+-].*))?$/;

/** A calendar date is shown as it is spelled, whatever the device's time zone. */
export function formatDate(
  value: Date | string,
  { isMonthShort, referenceDate = Date.now() }: DateOptions = {},
): string {
  const match = typeof value === 'string' && CALENDAR_DATE_PATTERN.exec(value);
  const date = match ? new Date(`${match[1]}T12:00:00`) : value;
  const { withYear, withoutYear } = DATE_PATTERNS[settings.dateOrder];
  const pattern = isSameYear(date, referenceDate) ? withoutYear : withYear;
  return format(date, isMonthShort ? pattern : pattern.replace('MMM', 'MMMM'));
}

/** Takes `YYYY-MM`. */
export function formatMonth(month: string): string {
  const date = new Date(`${month}-15T12:00:00`);
  return format(date, isSameYear(date, Date.now()) ? 'MMMM' : 'MMMM yyyy');
}

/** Takes `YYYY-MM-DD`. */
export function formatWeekday(date: string): string {
  return format(new Date(`${date}T12:00:00`), 'EEE');
}

export function formatTime(time: Date | string): string {
  return format(time, settings.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** The clock time that `timestamp` spells out, whatever the device's time zone. */
export function formatClockTime(timestamp: string): string {
  // On a fixed date, since the device's zone may skip that hour on the real one.
  return formatTime(new Date(`2000-01-01T${timestamp.slice(11, 16)}:00`));
}

/** "Now", "5 min", "3 h", "2 d", then the date. */
export function formatAge(time: Date | string, nowMs: number): string {
  const minutes = differenceInMinutes(nowMs, time);
  if (minutes < 1) {
    return i18n.t('common.now');
  }
  if (minutes < 24 * 60) {
    return formatDuration(minutes < 60 ? minutes : minutes - (minutes % 60));
  }
  const days = Math.floor(minutes / (24 * 60));
  return days < 7
    ? i18n.t('common.days', { days })
    : formatDate(time, { isMonthShort: true, referenceDate: nowMs });
}

/** "4:12". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1_000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
