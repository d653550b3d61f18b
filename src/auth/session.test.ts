import { buildAccount } from '../../test/factories';
import { setUpApp } from '../../test/render';
import { createAccountPersister } from './persister';
import { endSession, restoreSession, startSession } from './session';

const ACCOUNT = buildAccount();
const CACHE = {
  timestamp: 0,
  buster: ACCOUNT.id,
  clientState: { queries: [], mutations: [] },
};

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

test.each([
  ['sign-out', null],
  ['another account’s sign-in', buildAccount({ id: 'other-user' })],
])('a throttled cache write is dropped after %s', async (_name, account) => {
  const { items, native } = setUpStorage();
  const persister = createAccountPersister(native.storage, ACCOUNT.id);
  await persister.persistClient(CACHE);
  expect(items.size).toBe(2);

  persister.persistClient(CACHE);
  await endSession(native);
  if (account) {
    await startSession(native, { token: 'other-token', account });
  }
  await jest.advanceTimersByTimeAsync(5_000);

  expect(items.size).toBe(0);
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
