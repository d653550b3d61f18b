import type {
  CreatePlaceWrite,
  MessageWrite,
  OutboxEntry,
  OutboxWrite,
  QueuedPhoto,
} from '../src/outbox/writes';
import { CHAT_ID } from './chatFactories';
import { buildFix } from './factories';

export function buildQueuedPhoto(
  overrides: Partial<QueuedPhoto> = {},
): QueuedPhoto {
  return {
    uploadId: 'photo-lane',
    fileName: 'photo-lane.jpg',
    fix: buildFix(),
    capturedAtMs: Date.now(),
    ...overrides,
  };
}

export function buildPlaceWrite(
  overrides: Partial<CreatePlaceWrite> = {},
): CreatePlaceWrite {
  return {
    type: 'createPlace',
    placeId: 'place-lane',
    title: 'Scooter lane',
    category: 'hidden',
    note: '',
    visibility: 'public',
    photo: buildQueuedPhoto(),
    ...overrides,
  };
}

export function buildMessageWrite(
  overrides: Partial<MessageWrite> = {},
): MessageWrite {
  return {
    type: 'message',
    chatId: CHAT_ID,
    clientMessageId: 'client-outgoing',
    text: 'Outgoing',
    place: null,
    ...overrides,
  };
}

export function buildEntry<Write extends OutboxWrite>(
  write: Write,
  overrides: Partial<OutboxEntry<Write>> = {},
): OutboxEntry<Write> {
  return {
    id: 'entry-1',
    write,
    status: 'waiting',
    submittedAtMs: Date.now(),
    wasAttempted: false,
    ...overrides,
  };
}
