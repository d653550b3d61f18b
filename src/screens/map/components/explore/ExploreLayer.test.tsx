import { act, screen, waitFor } from '@testing-library/react-native';

import { FLORENCE } from '../../../../../test/factories';
import { NO_RESPONSE } from '../../../../../test/fakeApi';
import { renderScreen } from '../../../../../test/render';
import type { MapMarker } from '../../../../api/generated';
import { setMapViewport } from '../../../../stores/map';
import {
  getCameraBounds,
  projectPosition,
  unprojectPoint,
} from '../../../../utils/mercator';
import { ExploreLayer } from './ExploreLayer';

const SIZE = { width: 390, height: 844 };
const ZOOM = 15;

let meetups = [];

afterEach(() => {
  meetups = [];
});

/** A marker `x` and `y` points from the center of Florence. */
function buildMarker(title: string, x = 0, y = 0): MapMarker {
  const center = projectPosition(FLORENCE, ZOOM);
  return {
    ...unprojectPoint({ x: center.x + x, y: center.y + y }, ZOOM),
    cell: 0,
    placeCount: 1,
    placeId: title,
    title,
    photoKey: title,
    createdAt: '2020-01-01T00:00:00Z',
    ringColor: null,
    saveKind: null,
  };
}

async function panMap(lngOffset: number) {
  const camera = {
    lat: FLORENCE.lat,
    lng: FLORENCE.lng + lngOffset,
    zoom: ZOOM,
  };
  await act(async () =>
    setMapViewport({ camera, bounds: getCameraBounds(camera, SIZE) }),
  );
}

/** Each request gets the next list of markers; once they run out, requests stay pending. */
async function renderLayer(...results: MapMarker[][]) {
  const respond = () =>
    results.length ? { level: 17, markers: results.shift() } : NO_RESPONSE;
  const context = renderScreen(<ExploreLayer />, {
    responses: {
      'GET /places': respond,
      'GET /thumbnails': ({ query }) =>
        query.getAll('key').map(key => ({ key, format: 'webp', content: '' })),
      'GET /meetups/markers': () => meetups,
    },
  });
  await panMap(0);
  return context;
}

const findMarker = (name: string | RegExp) =>
  screen.findByRole('button', { name });

test('the old markers stay while the next request is pending', async () => {
  await renderLayer([buildMarker('Bench')]);
  await findMarker('Bench');

  await panMap(0.001);

  expect(await findMarker('Bench')).toBeOnTheScreen();
});

test('a pan cancels the request that it makes stale', async () => {
  const { requests } = await renderLayer();

  await panMap(0.001);

  const markerRequests = requests.filter(
    request => request.route === 'GET /places',
  );
  expect(markerRequests.map(request => request.signal.aborted)).toEqual([
    true,
    false,
  ]);
});

test('a pan re-renders no unchanged marker', async () => {
  const { native } = await renderLayer(
    [buildMarker('Bench')],
    [buildMarker('Bench'), buildMarker('Tower', 150)],
  );
  await findMarker('Bench');
  native.map.Marker.mockClear();

  await panMap(0.001);
  await findMarker('Tower');

  expect(native.map.Marker.mock.calls.map(([props]) => props.label)).toEqual([
    'Tower',
    null,
  ]);
});

test('markers that would overlap merge into one cluster', async () => {
  await renderLayer([buildMarker('Bench'), buildMarker('Tower', 30)]);

  expect(await findMarker('2 places, including Bench')).toBeOnTheScreen();
});

test('a screen full of places mounts at most about a hundred markers', async () => {
  const markers = Array.from({ length: 13 * 28 }, (_, index) =>
    buildMarker(
      `Place ${index}`,
      (index % 13) * 32 - 192,
      Math.floor(index / 13) * 32 - 432,
    ),
  );
  await renderLayer(markers);

  expect((await screen.findAllByRole('button')).length).toBeLessThanOrEqual(
    100,
  );
});

test('markers show the thumbnail', async () => {
  const { native } = await renderLayer([buildMarker('Bench')]);
  await findMarker('Bench');

  await waitFor(() =>
    expect(native.images.Image.mock.lastCall[0].uri).toMatch(/^file:.*webp$/),
  );
});

test('a single place has a title label, and a cluster has none', async () => {
  await renderLayer([
    buildMarker('Bench'),
    { ...buildMarker('Tower', 0, 200), placeCount: 2 },
  ]);
  await findMarker('Bench');

  expect(
    screen.getAllByText(/Bench|Tower/, { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('a marker says that its place is saved or visited', async () => {
  await renderLayer([
    { ...buildMarker('Bench'), saveKind: 'saved' },
    { ...buildMarker('Tower', 150), saveKind: 'been' },
  ]);

  expect(await findMarker('Bench, saved')).toBeOnTheScreen();
  expect(await findMarker('Tower, been there')).toBeOnTheScreen();
});

test.each([
  [[], 'Meetup: Walk'],
  [
    [
      [80, 0],
      [-80, 0],
      [0, 80],
    ],
    'Bench, has a meetup',
  ],
])('with neighbors at %j a meetup shows as "%s"', async (neighbors, name) => {
  const bench = buildMarker('Bench');
  meetups = [
    {
      ...bench,
      meetupId: 'walk',
      title: 'Walk',
      meetupCount: 1,
      startsAt: bench.createdAt,
    },
  ];

  await renderLayer([
    bench,
    ...neighbors.map(([x, y]) => buildMarker(`At ${x} ${y}`, x, y)),
  ]);

  expect(await findMarker(name)).toBeOnTheScreen();
});
