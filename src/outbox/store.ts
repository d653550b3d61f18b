import {
  createAccountStore,
  createPersistedAccountStore,
} from '../stores/accountStores';
import type { OutboxEntry, OutboxWrite } from './writes';

export const OUTBOX_STORAGE_KEY = 'outboxEntries';

/** Oldest first. */
export const useOutbox = createPersistedAccountStore<{
  entries: OutboxEntry[];
}>(OUTBOX_STORAGE_KEY, { entries: [] });

/** By entry id: the fraction uploaded, for the entries being sent. Not written to storage. */
export const useSendProgress = createAccountStore<
  Record<string, number | undefined>
>({});

export function isEntryOfType<Type extends OutboxWrite['type']>(
  entry: OutboxEntry,
  type: Type,
): entry is OutboxEntry<Extract<OutboxWrite, { type: Type }>> {
  return entry.write.type === type;
}

/** Whether the entry is not yet stored by the server and will be retried automatically. */
export function isPending({ status }: OutboxEntry): boolean {
  return status === 'waiting' || status === 'failed';
}

export function hasProblem({ status }: OutboxEntry): boolean {
  return status === 'failed' || status === 'refused';
}

export function findEntry(id: string): OutboxEntry | undefined {
  return useOutbox.getState().entries.find(entry => entry.id === id);
}

export function updateEntry(id: string, changes: Partial<OutboxEntry>): void {
  useOutbox.setState(({ entries }) => ({
    entries: entries.map(entry =>
      entry.id === id ? { ...entry, ...changes } : entry,
    ),
  }));
}

export function removeEntry(id: string): void {
  useOutbox.setState(({ entries }) => ({
    entries: entries.filter(entry => entry.id !== id),
  }));
}
