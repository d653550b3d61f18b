import { buildPage, buildPlace } from '../../test/factories';
import { NETWORK_FAILURE } from '../../test/fakeApi';
import { setUpApp } from '../../test/render';
import { myPlacesQuery } from '../hooks/queries/saves';
import { invalidateMemberResources, invalidateResource } from './changes';
import { queryClient } from './queryClient';

const buildDatedPlace = (id, day, title = id) =>
  buildPlace({ id, title, createdAt: `2027-01-${day}T12:00:00Z` });

let serverPlaces;
let requests;

async function fetchTitles() {
  const { pages } = await queryClient.fetchInfiniteQuery(
    myPlacesQuery('private'),
  );
  return pages[0].items.map(place => place.title);
}

const getRequestedIds = () => requests.at(-1).query.getAll('id');
const announceChange = id => invalidateResource({ type: 'own_places', id });

beforeEach(async () => {
  serverPlaces = [buildDatedPlace('new', 20), buildDatedPlace('old', 10)];
  ({ requests } = setUpApp({
    responses: {
      'GET /me/offline/places': ({ query }) =>
        serverPlaces
          ? buildPage(
              serverPlaces.filter(
                ({ id }) => !query.has('id') || query.getAll('id').includes(id),
              ),
            )
          : NETWORK_FAILURE,
    },
  }));
  await fetchTitles();
});

test('a changed record is requested alone, and replaces its predecessor', async () => {
  serverPlaces[1] = buildDatedPlace('old', 10, 'Renamed');

  await announceChange('old');

  expect(await fetchTitles()).toEqual(['new', 'Renamed']);
  expect(getRequestedIds()).toEqual(['old']);
});

test('an added record is inserted in the order of the server', async () => {
  serverPlaces.splice(1, 0, buildDatedPlace('middle', 15));

  await announceChange('middle');

  expect(await fetchTitles()).toEqual(['new', 'middle', 'old']);
});

test('a record that the response lacks is removed', async () => {
  serverPlaces.shift();

  await announceChange('new');

  expect(await fetchTitles()).toEqual(['old']);
});

test('a change is requested until a request succeeds, and not after that', async () => {
  const places = serverPlaces;
  serverPlaces = null;
  await announceChange('new');
  await expect(fetchTitles()).rejects.toThrow();
  serverPlaces = places;

  await announceChange('old');
  await fetchTitles();
  expect(getRequestedIds()).toEqual(['new', 'old']);

  await announceChange('old');
  await fetchTitles();
  expect(getRequestedIds()).toEqual(['old']);
});

test.each([
  ['a change without an id', () => announceChange(undefined)],
  ['a block', () => invalidateResource({ type: 'blocks', id: 'bob' })],
  ['a reconnect', invalidateMemberResources],
])('%s requests the whole collection', async (_name, invalidate) => {
  await invalidate();
  await announceChange('old');

  await fetchTitles();

  expect([requests.length, getRequestedIds()]).toEqual([2, []]);
});
