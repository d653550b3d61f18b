import type { InboxEntry } from '../api/generated';
import { i18n } from '../i18n';

function formatTitle(
  { type, actor, hiddenContent }: InboxEntry,
  count: number,
): string {
  const name = actor ? `@${actor.username}` : i18n.t('notifications.someone');
  switch (type) {
    case 'trending':
      return i18n.t('notifications.titles.trending');
    case 'weekend':
      return i18n.t('notifications.titles.weekend');
    case 'saved_your_place':
      return i18n.t('notifications.titles.saved', { count });
    case 'note_reaction':
      return i18n.t('notifications.titles.reaction', { name, count });
    case 'area_taken':
      return actor
        ? i18n.t('notifications.titles.areaTaken', { name })
        : i18n.t('notifications.titles.areaLost');
    case 'profile_view':
      return i18n.t('notifications.titles.profileView', { count });
    case 'content_hidden':
      return i18n.t(
        `notifications.hiddenTitles.${hiddenContent?.contentType ?? 'photo'}`,
      );
    default:
      return i18n.t(`notifications.titles.${type}`, { name });
  }
}

function formatBody({ place, areaCityName }: InboxEntry): string {
  if (place) {
    return place.title;
  }
  return areaCityName
    ? i18n.t('notifications.areaIn', { city: areaCityName })
    : i18n.t('notifications.profileViewBody');
}

/** The text of a push or an inbox row for `eventCount` repeats of `entry`. */
export function formatNotification(entry: InboxEntry, eventCount: number) {
  return { title: formatTitle(entry, eventCount), body: formatBody(entry) };
}
