import { buildFix } from '../../test/factories';
import { createFakeNative } from '../../test/fakeNative';
import { OUTBOX_STORAGE_KEY } from './store';
import { upgradeStorage } from './upgrade';

// The shapes that version 0.1.0 stored.
const UPLOAD = {
  placeId: 'place-lane',
  photoId: 'photo-lane',
  fileName: 'photo-lane.jpg',
  title: 'Scooter lane',
  category: 'hidden',
  note: 'Left of the bakery',
  visibility: 'public',
  fix: buildFix(),
  capturedAtMs: 1_000,
  submittedAtMs: 2_000,
  status: 'waiting',
  hasBeenSent: true,
};
const MESSAGE = {
  clientMessageId: 'client-1',
  chatId: 'chat-1',
  text: 'Meet at nine',
  place: null,
  status: 'failed',
  attemptedAtMs: 3_000,
};

async function createStorage({ uploads = [], messages = [] }) {
  const { storage } = createFakeNative();
  await storage.setItem(
    'uploadQueue',
    JSON.stringify({ state: { uploads }, version: 0 }),
  );
  await storage.setItem(
    'outbox',
    JSON.stringify({ state: { messages }, version: 0 }),
  );
  return storage;
}

async function readUpgradedEntries(storage) {
  await upgradeStorage(storage);
  return JSON.parse(await storage.getItem(OUTBOX_STORAGE_KEY)).state.entries;
}

test('a queued place keeps its text, photo and times', async () => {
  const storage = await createStorage({ uploads: [UPLOAD] });

  expect(await readUpgradedEntries(storage)).toMatchObject([
    {
      status: 'waiting',
      submittedAtMs: 2_000,
      wasAttempted: true,
      write: {
        placeId: 'place-lane',
        title: 'Scooter lane',
        note: 'Left of the bakery',
        photo: {
          uploadId: 'photo-lane',
          fileName: 'photo-lane.jpg',
          fix: UPLOAD.fix,
          capturedAtMs: 1_000,
        },
      },
    },
  ]);
});

test('an expired place stays, as refused', async () => {
  const storage = await createStorage({
    uploads: [{ ...UPLOAD, status: 'expired' }],
  });

  expect(await readUpgradedEntries(storage)).toMatchObject([
    { status: 'refused', errorCode: 'send_expired' },
  ]);
});

test('only unsent messages are queued', async () => {
  const sentMessage = {
    ...MESSAGE,
    clientMessageId: 'client-0',
    status: 'sent',
  };
  const storage = await createStorage({ messages: [sentMessage, MESSAGE] });

  expect(await readUpgradedEntries(storage)).toMatchObject([
    {
      status: 'waiting',
      write: { clientMessageId: 'client-1', text: 'Meet at nine' },
    },
  ]);
});

test('a second launch keeps the upgraded entries', async () => {
  const storage = await createStorage({ uploads: [UPLOAD] });
  await upgradeStorage(storage);

  expect(await readUpgradedEntries(storage)).toHaveLength(1);
});
