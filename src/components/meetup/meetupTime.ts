import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { MeetupDetail } from '../../api/generated';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../i18n';
import { formatClockTime, formatDate } from '../../i18n/format';
import {
  countDaysBetween,
  getLocalTime,
  getLocalTimeAt,
  hasPhoneOffset,
} from '../../utils/placeTime';

export const MEETUP_CLOCK_INTERVAL_MS = 30_000;

const RELATIVE_DAY_KEYS = [
  'meetups.yesterday',
  'meetups.today',
  'meetups.tomorrow',
] as const;

/** "Today 16:30", "Sun 12:00" or "Sun 7 Feb 12:00". Both arguments are local times. */
export function formatLocalTime(localTime: string, localNow: string): string {
  const dayCount = countDaysBetween(localNow, localTime);
  const relativeKey = RELATIVE_DAY_KEYS[dayCount + 1];
  const date = parseISO(localTime);
  const weekday = format(date, 'EEE');
  const dateOptions = { isMonthShort: true, referenceDate: parseISO(localNow) };
  const day =
    dayCount > 0 && dayCount < 7
      ? weekday
      : `${weekday} ${formatDate(date, dateOptions)}`;
  return i18n.t('meetups.dayAndTime', {
    day: relativeKey ? i18n.t(relativeKey) : day,
    time: formatClockTime(localTime),
  });
}

/** Names the zone only when the phone's clock would show another time. */
export function formatMeetupStart(startsAt: string, nowMs: number): string {
  const time = formatLocalTime(
    getLocalTime(startsAt),
    getLocalTimeAt(nowMs, startsAt),
  );
  return hasPhoneOffset(startsAt)
    ? time
    : i18n.t('meetups.localTime', { time });
}

/** "Now", "16:30" today, "Sun" within a week, else "7 Feb". */
export function formatShortStart(startsAt: string, nowMs: number): string {
  if (Date.parse(startsAt) <= nowMs) {
    return i18n.t('common.now');
  }
  const localTime = getLocalTime(startsAt);
  const dayCount = countDaysBetween(getLocalTimeAt(nowMs, startsAt), localTime);
  if (dayCount === 0) {
    return formatClockTime(localTime);
  }
  const date = parseISO(localTime);
  return dayCount < 7
    ? format(date, 'EEE')
    : formatDate(date, { isMonthShort: true });
}

/** The server's status, advanced by the time that has passed since it was fetched. */
export function getMeetupStatus(
  { status, startsAt, endsAt }: MeetupDetail,
  nowMs: number,
): MeetupDetail['status'] {
  if (status === 'cancelled') {
    return status;
  }
  if (status === 'ended' || Date.parse(endsAt) <= nowMs) {
    return 'ended';
  }
  return Date.parse(startsAt) <= nowMs ? 'ongoing' : status;
}

export function getDurationMin({ startsAt, endsAt }: MeetupDetail): number {
  return Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / 60_000);
}

export function useMeetupTime(meetup: MeetupDetail) {
  const nowMs = useNow(MEETUP_CLOCK_INTERVAL_MS);
  const status = getMeetupStatus(meetup, nowMs);
  return {
    isActive: status === 'upcoming' || status === 'ongoing',
    startLabel: formatMeetupStart(meetup.startsAt, nowMs),
    statusLabel:
      status === 'upcoming' ? null : i18n.t(`meetups.status.${status}`),
  };
}
