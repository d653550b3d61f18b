import { buildPage, buildPlace } from '../../test/factories';
import { TaggedResponse } from '../../test/fakeApi';
import { setUpApp } from '../../test/render';
import { myPlacesQuery } from '../hooks/queries/saves';
import { createPlacePatch } from '../outbox/handlers/patches';
import { patchCache } from './cache';
import { invalidateMemberResources, invalidateResource } from './changes';
import { queryClient } from './queryClient';

const PLACE_ID = 'place-1';

let serverTitle;

beforeEach(() => {
  serverTitle = 'Hotel';
  setUpApp({
    responses: {
      'GET /me/offline/places': () =>
        new TaggedResponse(
          `"${serverTitle}"`,
          buildPage([buildPlace({ id: PLACE_ID, title: serverTitle })]),
        ),
    },
  });
});

async function fetchPlace(section) {
  const query = myPlacesQuery(section);
  await queryClient.fetchInfiniteQuery(query);
  return queryClient.getQueryData(query.queryKey)!.pages[0]!.items[0]!;
}

describe.each(['private', 'saved'] as const)('the %s section', section => {
  test('keeps its cached response after a reconnect without a change', async () => {
    const { queryKey } = myPlacesQuery(section);
    await fetchPlace(section);
    const cachedData = queryClient.getQueryData(queryKey);

    await invalidateMemberResources();
    await fetchPlace(section);

    expect(queryClient.getQueryData(queryKey)).toBe(cachedData);
  });

  test('receives a change that it missed', async () => {
    await fetchPlace(section);
    serverTitle = 'Hostel';

    await invalidateMemberResources();

    expect((await fetchPlace(section)).title).toBe('Hostel');
  });

  test('loses an own edit that another phone has reverted', async () => {
    await fetchPlace(section);
    patchCache(
      createPlacePatch(PLACE_ID, place => ({ ...place, title: 'Hostel' })),
    );

    await invalidateMemberResources();

    expect((await fetchPlace(section)).title).toBe('Hotel');
  });
});

test('a merged change that another phone has reverted is lost', async () => {
  await fetchPlace('private');
  serverTitle = 'Hostel';
  await invalidateResource({ type: 'own_places', id: PLACE_ID });
  await fetchPlace('private');
  serverTitle = 'Hotel';

  await invalidateMemberResources();

  expect((await fetchPlace('private')).title).toBe('Hotel');
});
