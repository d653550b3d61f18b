/** Converts what version 0.1.0 stored: its two queues become the outbox, and its cache is deleted. */
import type { ErrorCode } from '../api/errors';
import type { LocationFix } from '../native/location';
import type { KeyValueStorage } from '../native/storage';
import { OUTBOX_STORAGE_KEY } from './store';
import type { CreatePlaceWrite, MessageWrite, OutboxEntry } from './writes';

const UPLOADS_KEY = 'uploadQueue';
const MESSAGES_KEY = 'outbox';
const CACHE_KEY = 'REACT_QUERY_OFFLINE_CACHE';

type ReleasedUpload = Omit<CreatePlaceWrite, 'type' | 'photo'> & {
  photoId: string;
  fileName: string;
  fix: LocationFix;
  capturedAtMs: number;
  submittedAtMs: number;
  status: 'waiting' | 'failed' | 'expired' | 'refused';
  hasBeenSent: boolean;
  errorCode?: ErrorCode;
};

type ReleasedMessage = Omit<MessageWrite, 'type'> & {
  status: 'sending' | 'sent' | 'failed';
  attemptedAtMs: number;
};

function convertUpload(upload: ReleasedUpload): OutboxEntry {
  const { placeId, title, category, note, visibility, status } = upload;
  const { photoId: uploadId, fileName, fix, capturedAtMs } = upload;
  const photo = { uploadId, fileName, fix, capturedAtMs };
  return {
    id: placeId,
    write: {
      type: 'createPlace',
      placeId,
      title,
      category,
      note,
      visibility,
      photo,
    },
    status: status === 'expired' ? 'refused' : status,
    errorCode: status === 'expired' ? 'send_expired' : upload.errorCode,
    submittedAtMs: upload.submittedAtMs,
    wasAttempted: upload.hasBeenSent,
    isReported: true,
  };
}

function convertMessage(message: ReleasedMessage): OutboxEntry {
  const { chatId, clientMessageId, text, place } = message;
  return {
    id: clientMessageId,
    write: { type: 'message', chatId, clientMessageId, text, place },
    status: 'waiting',
    submittedAtMs: message.attemptedAtMs,
    wasAttempted: true,
  };
}

async function readState(storage: KeyValueStorage, key: string) {
  return JSON.parse((await storage.getItem(key)) ?? '{}').state;
}

export async function upgradeStorage(storage: KeyValueStorage): Promise<void> {
  if (await storage.getItem(OUTBOX_STORAGE_KEY)) {
    return;
  }
  const uploads: ReleasedUpload[] =
    (await readState(storage, UPLOADS_KEY))?.uploads ?? [];
  const messages: ReleasedMessage[] =
    (await readState(storage, MESSAGES_KEY))?.messages ?? [];
  const entries = [
    ...uploads.map(convertUpload),
    ...messages.filter(({ status }) => status !== 'sent').map(convertMessage),
  ];
  await storage.removeItem(CACHE_KEY);
  await storage.setItem(
    OUTBOX_STORAGE_KEY,
    JSON.stringify({ state: { entries }, version: 0 }),
  );
  await Promise.all([
    storage.removeItem(UPLOADS_KEY),
    storage.removeItem(MESSAGES_KEY),
  ]);
}
