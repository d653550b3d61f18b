import { onlineManager } from '@tanstack/react-query';

import { getErrorCode, isRetryableError } from '../api/errors';
import { useSessionStore } from '../auth/sessionStore';
import { patchCache } from '../data/cache';
import { invalidateResource } from '../data/changes';
import { reportRequestError } from '../data/connectivity';
import type { FileStore } from '../native/files';
import { createAccountStore } from '../stores/accountStores';
import { getHandler } from './handlers';
import { getQueuedPhoto } from './handlers/queuedPhoto';
import {
  findEntry,
  isPending,
  removeEntry,
  updateEntry,
  useOutbox,
  useSendProgress,
} from './store';
import type { OutboxEntry, OutboxWrite } from './writes';

const RETRY_DELAYS_MS = [1_000, 2_000, 4_000];
const SENT_ENTRY_LIFETIME_MS = 10 * 60_000;
/** Photos are sent one at a time, so that the first arrives early on a weak network. */
const UPLOAD_QUEUE_KEY = 'uploads';

type Task = { queueKeys: string[]; completion: Promise<void> };
type SentListener = (entry: OutboxEntry, result: unknown) => void;

const sentListeners = new Set<SentListener>();
/** The entries being sent, each holding its queue keys. */
const useRunningTasks = createAccountStore<{ tasks: Task[] }>({ tasks: [] });
const listRunningTasks = () => useRunningTasks.getState().tasks;

class EntryDiscardedError extends Error {}

/** Returns the function that unsubscribes. */
export function subscribeToSentEntries(listener: SentListener): () => void {
  sentListeners.add(listener);
  return () => {
    sentListeners.delete(listener);
  };
}

/** Null for a write that has no time limit. */
export function getRemainingTimeMs(
  { write, submittedAtMs }: OutboxEntry,
  nowMs: number,
): number | null {
  const limit = getHandler(write).getTimeLimit?.(write);
  // `nowMs` may be older than the entry.
  return limit ? limit.durationMs - Math.max(0, nowMs - submittedAtMs) : null;
}

/** An attempted entry may have been stored, so only the server can report its expiry. */
export function expireEntries(nowMs: number): void {
  for (const entry of useOutbox.getState().entries) {
    const { id, write, status, submittedAtMs, wasAttempted } = entry;
    const isOverdue = (getRemainingTimeMs(entry, nowMs) ?? Infinity) <= 0;
    if (status === 'waiting' && !wasAttempted && isOverdue) {
      const errorCode = getHandler(write).getTimeLimit?.(write)?.code;
      updateEntry(id, { status: 'refused', errorCode, isReported: false });
    } else if (
      status === 'sent' &&
      nowMs > submittedAtMs + SENT_ENTRY_LIFETIME_MS
    ) {
      removeEntry(id);
    }
  }
}

const canSend = () =>
  onlineManager.isOnline() && useSessionStore.getState().session !== null;

function getCurrentEntry(id: string): OutboxEntry {
  const entry = findEntry(id);
  if (!entry) {
    throw new EntryDiscardedError(`The outbox has no entry with the id ${id}`);
  }
  return entry;
}

async function attemptEntry(id: string, files: FileStore): Promise<void> {
  const entry = getCurrentEntry(id);
  const handler = getHandler(entry.write);
  updateEntry(id, { wasAttempted: true });
  const result = await handler.send(entry, {
    files,
    onProgress: fraction => useSendProgress.setState({ [id]: fraction }),
    updateWrite(changes) {
      const write = { ...getCurrentEntry(id).write, ...changes } as OutboxWrite;
      updateEntry(id, { write });
    },
  });

  const sentEntry = getCurrentEntry(id);
  const patch = handler.getPatch?.(sentEntry);
  if (patch) {
    patchCache(patch);
  }
  if (handler.isKeptWhenSent) {
    updateEntry(id, { status: 'sent' });
  } else {
    removeEntry(id);
  }
  const photo = getQueuedPhoto(entry.write);
  if (photo) {
    files.deleteFile(photo.fileName);
  }
  sentListeners.forEach(notify => notify(sentEntry, result));
}

/** Retries three times. The entry stays `waiting` if the network or the session is lost. */
async function sendEntry(id: string, files: FileStore): Promise<void> {
  for (let retryIndex = 0; canSend(); retryIndex += 1) {
    try {
      return await attemptEntry(id, files);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (
        error instanceof EntryDiscardedError ||
        errorCode === 'unauthorized'
      ) {
        return;
      }
      reportRequestError(error);
      const delayMs = RETRY_DELAYS_MS[retryIndex];
      if (!isRetryableError(error) || (delayMs === undefined && canSend())) {
        const status = isRetryableError(error) ? 'failed' : 'refused';
        return updateEntry(id, { status, errorCode, isReported: false });
      }
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
}

function listQueueKeys(write: OutboxWrite): string[] {
  const queueKey = getHandler(write).getQueueKey(write);
  return getQueuedPhoto(write) ? [queueKey, UPLOAD_QUEUE_KEY] : [queueKey];
}

function startEntry({ id, write }: OutboxEntry, files: FileStore): void {
  const queueKeys = listQueueKeys(write);
  // Deferred, so that the keys are held before `sendEntry` changes the store.
  const completion = Promise.resolve().then(async () => {
    useSendProgress.setState({ [id]: 0 });
    await sendEntry(id, files);
    useRunningTasks.setState({
      tasks: listRunningTasks().filter(task => task.completion !== completion),
    });
    useSendProgress.setState({ [id]: undefined });
    if (canSend()) {
      invalidateResource(...getHandler(write).listChanges(write));
    }
    startWaitingEntries(files);
  });
  useRunningTasks.setState({
    tasks: [...listRunningTasks(), { queueKeys, completion }],
  });
}

/** Starts the oldest pending entry of each idle queue. A `failed` entry blocks its queue. */
export function startWaitingEntries(files: FileStore): void {
  const occupiedKeys = new Set<string>();
  for (const entry of useOutbox.getState().entries.filter(isPending)) {
    const queueKey = getHandler(entry.write).getQueueKey(entry.write);
    const isIdle = !listQueueKeys(entry.write).some(key =>
      listRunningTasks().some(task => task.queueKeys.includes(key)),
    );
    if (
      canSend() &&
      entry.status === 'waiting' &&
      isIdle &&
      !occupiedKeys.has(queueKey)
    ) {
      startEntry(entry, files);
    }
    occupiedKeys.add(queueKey);
  }
}

/** Sends every pending entry, the `failed` ones included. Resolves when none is being sent. */
export async function sendOutbox(files: FileStore): Promise<void> {
  expireEntries(Date.now());
  for (const { id, status } of useOutbox.getState().entries) {
    if (status === 'failed') {
      updateEntry(id, { status: 'waiting' });
    }
  }
  startWaitingEntries(files);
  while (listRunningTasks().length > 0) {
    await Promise.all(listRunningTasks().map(task => task.completion));
  }
}
