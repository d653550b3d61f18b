import type { InboxEntry } from '../../api/generated';
import { formatMeetupStart } from '../../components/meetup/meetupTime';
import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/text';

/** The second line of an entry that is never pushed. Undefined for the pushed types. */
export function describeSubject(
  entry: InboxEntry,
  nowMs: number,
): string | undefined {
  const { type, actor, meetup, sharedList, hiddenContent } = entry;
  if (hiddenContent) {
    const { excerpt, reason } = hiddenContent;
    return joinDetails(
      i18n.t('notifications.hiddenReason', { reason }),
      excerpt !== '' && i18n.t('notifications.hiddenExcerpt', { excerpt }),
    );
  }
  if (meetup) {
    return joinDetails(meetup.title, formatMeetupStart(meetup.startsAt, nowMs));
  }
  if (type === 'meetup_cancelled') {
    return i18n.t('notifications.meetupUnavailable');
  }
  return type === 'new_follower' ? actor?.displayName : sharedList?.name;
}
