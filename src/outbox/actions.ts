import { v4 as createUuid } from 'uuid';

import type { FileStore } from '../native/files';
import { getHandler, type WriteResult } from './handlers';
import { getQueuedPhoto, renewUpload } from './handlers/queuedPhoto';
import { subscribeToSentEntries } from './sender';
import { findEntry, removeEntry, updateEntry, useOutbox } from './store';
import type { CreatePlaceWrite, OutboxEntry, OutboxWrite } from './writes';

function isSameToggle(first: OutboxWrite, second: OutboxWrite): boolean {
  const { getToggleKey } = getHandler(first);
  return (
    !!getToggleKey &&
    first.type === second.type &&
    getToggleKey(first) === getToggleKey(second)
  );
}

/** `onSent` is not stored, so it runs only if the write is sent before the app restarts. */
export function enqueueWrite<Write extends OutboxWrite>(
  write: Write,
  onSent?: (result: WriteResult<Write>) => void,
): void {
  const entry: OutboxEntry = {
    id: createUuid(),
    write,
    status: 'waiting',
    submittedAtMs: Date.now(),
    wasAttempted: false,
  };
  if (onSent) {
    const unsubscribe = subscribeToSentEntries(({ id }, result) => {
      if (id === entry.id) {
        unsubscribe();
        onSent(result as WriteResult<Write>);
      }
    });
  }
  useOutbox.setState(({ entries }) => ({
    entries: [
      ...entries.filter(other => !isSameToggle(write, other.write)),
      entry,
    ],
  }));
}

/** `write` replaces the entry's own, for a refused one that the user has corrected. */
export function retryEntry(id: string, write?: OutboxWrite): void {
  updateEntry(id, { status: 'waiting', ...(write && { write }) });
}

export function keepPlaceAsPrivate({
  id,
  write,
}: OutboxEntry<CreatePlaceWrite>): void {
  const photo = renewUpload(write.photo);
  retryEntry(id, { ...write, visibility: 'private', photo });
}

/** Drops the place's unsent writes. A place whose creation was never attempted needs no request. */
export function enqueuePrivatePlaceDeletion(
  placeId: string,
  title: string,
): void {
  const entries = useOutbox
    .getState()
    .entries.filter(
      ({ write }) => getHandler(write).getQueueKey(write) === placeId,
    );
  const isUnknownToServer = entries.some(
    ({ write, wasAttempted }) =>
      write.type === 'createPrivatePlace' && !wasAttempted,
  );
  useOutbox.setState(state => ({
    entries: state.entries.filter(entry => !entries.includes(entry)),
  }));
  if (!isUnknownToServer) {
    enqueueWrite({ type: 'deletePlace', placeId, title, isExplicit: true });
  }
}

/** A place that may have arrived is deleted from the server too. */
export function discardEntry(id: string, files: FileStore): void {
  const entry = findEntry(id);
  if (!entry) {
    return;
  }
  const { write, wasAttempted } = entry;
  if (write.type === 'createPrivatePlace') {
    enqueuePrivatePlaceDeletion(write.placeId, write.values.title);
  } else if (write.type === 'createPlace' && wasAttempted) {
    const { placeId, title } = write;
    enqueueWrite({ type: 'deletePlace', placeId, title });
  }
  removeEntry(id);
  const photo = getQueuedPhoto(write);
  if (photo) {
    files.deleteFile(photo.fileName);
  }
}
