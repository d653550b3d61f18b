import { QueryClient } from '@tanstack/react-query';

import { buildPage, buildPlace } from '../../../test/factories';
import { removeCachedPlace, updateCachedPlace } from './placeCache';

const BRIDGE = buildPlace({ id: 'bridge' });
const TOWER = buildPlace({ id: 'tower' });

function createCache(data: object) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  queryClient.setQueryData(['response'], data);
  return queryClient;
}

test('an update reaches a nested place and no other', () => {
  const queryClient = createCache({
    stops: [{ place: BRIDGE }, { place: TOWER }],
  });

  updateCachedPlace(queryClient, 'bridge', { title: 'Old bridge' });

  expect(queryClient.getQueryData(['response'])).toEqual({
    stops: [{ place: { ...BRIDGE, title: 'Old bridge' } }, { place: TOWER }],
  });
});

test('a removal takes the place out of a page', () => {
  const queryClient = createCache({
    pages: [buildPage([BRIDGE, TOWER])],
    pageParams: [null],
  });

  removeCachedPlace(queryClient, 'bridge');

  expect(queryClient.getQueryData(['response'])).toEqual({
    pages: [buildPage([TOWER])],
    pageParams: [null],
  });
});
