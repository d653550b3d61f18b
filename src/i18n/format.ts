import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import { i18n } from '.';

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1_000) {
    return i18n.t('common.meters', { value: Math.max(10, roundedM) });
  }
  const distanceKm = distanceM / 1_000;
  const value =
    distanceKm < 9.95
      ? distanceKm.toFixed(1)
      : formatCount(Math.round(distanceKm));
  return i18n.t('common.kilometers', { value });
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

/** For a `YYYY-MM-DD` string pass `parseISO(date)`, which reads it as a local date. */
export function formatDate(date: Date | string): string {
  return format(date, isThisYear(date) ? 'd MMMM' : 'd MMMM yyyy');
}

export function formatTime(time: Date | string): string {
  return format(time, 'HH:mm');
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
  return days < 7 ? i18n.t('common.days', { days }) : format(time, 'd MMM');
}

/** "4:12". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1_000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
