import type { MeetupDetail } from '../../api/generated';

/** An `excludedOwner` owns the place, and was blocked or removed by the host. */
export type ViewerRole = 'host' | 'attendee' | 'excludedOwner' | 'visitor';

export function getViewerRole(
  { host, chatId, place, status, isJoinable }: MeetupDetail,
  accountId: string,
): ViewerRole {
  if (host?.id === accountId) {
    return 'host';
  }
  if (chatId) {
    return 'attendee';
  }
  const isOpen = status === 'upcoming' || status === 'ongoing';
  return isOpen && !isJoinable && place?.owner.id === accountId
    ? 'excludedOwner'
    : 'visitor';
}
