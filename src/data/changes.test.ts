import { buildPlace } from '../../test/factories';
import { setUpApp } from '../../test/render';
import { AppError } from '../api/errors';
import { getQuery, writeQuery } from './cache';
import { invalidateMemberResources, invalidateResource } from './changes';
import { queryClient } from './queryClient';
import { defineQuery, DETAIL } from './resources';

beforeEach(() => {
  setUpApp();
});

function cacheQuery(definition, data = 'cached') {
  const target = defineQuery({
    name: 'test',
    refresh: 'event',
    request: async () => ({ data }),
    ...definition,
  });
  writeQuery(target, data);
  return getQuery(target);
}

test.each([
  ['the resource', { type: 'list', id: 'dinner' }, true],
  ['a collection of its type', { type: 'list' }, true],
  ['another resource of its type', { type: 'list', id: 'lunch' }, false],
  ['another type', { type: 'chat' }, false],
  ['a manually refreshed query', { type: 'list', refresh: 'manual' }, false],
])('a change of a list and %s', async (_name, definition, isInvalidated) => {
  const query = cacheQuery(definition);

  await invalidateResource({ type: 'list', id: 'dinner' });

  expect(query.state.isInvalidated).toBe(isInvalidated);
});

test('a block invalidates every type', async () => {
  const query = cacheQuery({ type: 'ranking' });

  await invalidateResource({ type: 'blocks' });

  expect(query.state.isInvalidated).toBe(true);
});

test('a reconnect invalidates what events would have announced', async () => {
  const queries = [
    cacheQuery({ type: 'list' }),
    cacheQuery({ type: 'map', refresh: 'poll' }),
  ];

  await invalidateMemberResources();

  expect(queries.map(({ state }) => state.isInvalidated)).toEqual([
    true,
    false,
  ]);
});

test('a 404 for a resource removes it from the other responses', async () => {
  const feed = cacheQuery({ type: 'map' }, [buildPlace({ id: 'bridge' })]);

  await queryClient.prefetchQuery(
    defineQuery({
      type: 'place',
      id: 'bridge',
      name: DETAIL,
      refresh: 'poll',
      request: () => Promise.reject(new AppError('not_found')),
    }),
  );

  expect(feed.state.data).toEqual([]);
});
