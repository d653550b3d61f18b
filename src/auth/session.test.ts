import { buildAccount } from '../../test/factories';
import { buildMessageWrite } from '../../test/outboxFactories';
import { setUpApp } from '../../test/render';
import { listQueries, writeQuery } from '../data/cache';
import { startStoringQueries } from '../data/queryStorage';
import { defineQuery } from '../data/resources';
import { useThumbnailUris } from '../data/thumbnails';
import { enqueueWrite } from '../outbox/actions';
import { useOutbox } from '../outbox/store';
import {
  endSession,
  handleRejectedToken,
  recordDeletionRequest,
  restoreSession,
  startSession,
} from './session';
import { useSessionStore } from './sessionStore';

const ACCOUNT = buildAccount();
const STORED_QUERY = defineQuery({
  type: 'list',
  name: 'test',
  refresh: 'event',
  isStored: true,
  request: async () => ({ data: '' }),
});

beforeEach(() => jest.useFakeTimers());

function setUpStorage() {
  const items = new Map([['draft', 'Meet at nine']]);
  const storage = {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      items.set(key, value);
    },
    removeItem: async (key: string) => {
      items.delete(key);
    },
    clear: async () => items.clear(),
  };
  return { items, ...setUpApp({ account: ACCOUNT, native: { storage } }) };
}

test('a delayed cache write is dropped after sign-out', async () => {
  const { items, native } = setUpStorage();
  const stopStoring = startStoringQueries(
    native.storage,
    () => useSessionStore.getState().session !== null,
  );
  writeQuery(STORED_QUERY, 'A private list');

  await endSession(native);
  await jest.advanceTimersByTimeAsync(5_000);
  stopStoring();

  expect(items.size).toBe(0);
});

describe.each([
  ['sign-out', endSession],
  ['an expired session', handleRejectedToken],
])('%s', (_name, closeSession) => {
  test('deletes the cached photo files', async () => {
    const { native } = setUpStorage();

    await closeSession(native);

    expect(native.images.clearCache).toHaveBeenCalled();
  });

  test('clears the thumbnail URIs', async () => {
    const { native } = setUpStorage();
    useThumbnailUris.setState({ bridge: 'file:///bridge.webp' });

    await closeSession(native);

    expect(useThumbnailUris.getState()).toEqual({});
  });
});

test('the outbox outlives an expired session, for the same account', async () => {
  const { native } = setUpStorage();
  enqueueWrite(buildMessageWrite());

  await handleRejectedToken(native);
  await startSession(native, { token: 'new-token', account: ACCOUNT });

  expect(useOutbox.getState().entries).toHaveLength(1);
});

test('another account does not inherit the outbox of an expired session', async () => {
  const { native } = setUpStorage();
  enqueueWrite(buildMessageWrite());

  await handleRejectedToken(native);
  await startSession(native, {
    token: 'new-token',
    account: buildAccount({ id: 'other-user' }),
  });

  expect(useOutbox.getState().entries).toEqual([]);
});

test('an expired session leaves no response readable', async () => {
  const { native } = setUpStorage();
  writeQuery(STORED_QUERY, 'A private list');

  await handleRejectedToken(native);

  expect(listQueries()).toEqual([]);
});

test('a rejected token after a deletion request clears the phone', async () => {
  const { items, native } = setUpStorage();
  await recordDeletionRequest(native);

  await handleRejectedToken(native);

  expect(items.size).toBe(0);
  expect(useSessionStore.getState().hasExpired).toBe(false);
});

test('a launch completes an interrupted sign-out', async () => {
  const { items, native } = setUpStorage();
  native.keychain.getSecret = async () => null;

  await restoreSession(native);

  expect(items.size).toBe(0);
});

test('a launch with an unreadable keychain deletes nothing', async () => {
  const { items, native } = setUpStorage();
  native.keychain.getSecret = () => Promise.reject(new Error('locked'));

  await restoreSession(native);

  expect(items.size).toBe(1);
});

test('sign-out clears the storage even if the keychain fails', async () => {
  const { items, native } = setUpStorage();
  native.keychain.deleteSecret = () => Promise.reject(new Error('locked'));

  await expect(endSession(native)).rejects.toThrow('locked');

  expect(items.size).toBe(0);
});
