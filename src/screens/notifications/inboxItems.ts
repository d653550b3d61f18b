import { startOfDay } from 'date-fns/startOfDay';

import type { InboxEntry } from '../../api/generated';

type EntryGroup = { key: string; entry: InboxEntry; eventCount: number };
export type InboxItem = EntryGroup | 'new' | 'earlier';

/** Anonymous entries of one day and place would read the same, so they share a row. */
function getGroupKey({ id, type, place, createdAt }: InboxEntry): string {
  return type === 'saved_your_place' || type === 'profile_view'
    ? [type, place?.id, startOfDay(createdAt).getTime()].join()
    : id;
}

function groupEntries(entries: InboxEntry[]): EntryGroup[] {
  const groups = new Map<string, EntryGroup>();
  for (const entry of entries) {
    const groupKey = getGroupKey(entry);
    const group = groups.get(groupKey) ?? {
      key: entry.id,
      entry,
      eventCount: 0,
    };
    group.eventCount += 1;
    groups.set(groupKey, group);
  }
  return [...groups.values()];
}

/** `entries` are newest first. Section names appear only when something is unread. */
export function buildInboxItems(entries: InboxEntry[]): InboxItem[] {
  const unread = groupEntries(entries.filter(entry => !entry.isRead));
  const read = groupEntries(entries.filter(entry => entry.isRead));
  if (unread.length === 0) {
    return read;
  }
  return read.length === 0
    ? ['new', ...unread]
    : ['new', ...unread, 'earlier', ...read];
}
