import { setUpApp } from '../../test/render';
import { writeQuery } from './cache';
import { queryClient } from './queryClient';
import { restoreQueries, startStoringQueries } from './queryStorage';
import { defineQuery } from './resources';

beforeEach(() => jest.useFakeTimers());

const defineTestQuery = (type, isStored, refresh = 'event') =>
  defineQuery({
    type,
    name: 'test',
    refresh,
    isStored,
    request: async () => ({ data: '' }),
  });

async function storeResponses(...targets) {
  const { storage } = setUpApp().native;
  const stopStoring = startStoringQueries(storage, () => true);
  targets.forEach(target => writeQuery(target, 'response'));
  await jest.advanceTimersByTimeAsync(1_000);
  stopStoring();
  queryClient.clear();
  return storage;
}

test.each([
  [true, 'response'],
  [false, undefined],
])(
  'a query with isStored %s has %s after a restart',
  async (isStored, expected) => {
    const target = defineTestQuery('list', isStored);
    const storage = await storeResponses(target);

    await restoreQueries(storage);

    expect(queryClient.getQueryData(target.queryKey)).toBe(expected);
  },
);

test.each([
  ['poll', true],
  ['event', false],
])(
  'a stored %s query is restored with isInvalidated %s',
  async (refresh, expected) => {
    const target = defineTestQuery('place', true, refresh);
    const storage = await storeResponses(target);

    await restoreQueries(storage);

    expect(queryClient.getQueryState(target.queryKey).isInvalidated).toBe(
      expected,
    );
  },
);

test('an unreadable item does not lose the other types', async () => {
  const target = defineTestQuery('list', true);
  const storage = await storeResponses(defineTestQuery('chat', true), target);
  await storage.setItem('queries:chat', '{"version":');

  await restoreQueries(storage);

  expect(queryClient.getQueryData(target.queryKey)).toBe('response');
});

test('a restored response is not written again while it is unchanged', async () => {
  const storage = await storeResponses(defineTestQuery('list', true));
  await restoreQueries(storage);
  const setItem = jest.spyOn(storage, 'setItem').mockClear();
  const stopStoring = startStoringQueries(storage, () => true);

  await queryClient.invalidateQueries();
  await jest.advanceTimersByTimeAsync(1_000);
  stopStoring();

  expect(setItem).not.toHaveBeenCalled();
});
