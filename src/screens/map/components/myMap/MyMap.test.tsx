import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildAccount,
  buildFix,
  buildPage,
  buildPlace,
  FLORENCE,
} from '../../../../../test/factories';
import {
  addDefaultResponses,
  NETWORK_FAILURE,
  NO_RESPONSE,
  type FakeRequest,
} from '../../../../../test/fakeApi';
import { renderScreen } from '../../../../../test/render';
import type { PlaceSummary } from '../../../../api/generated';
import { setMapViewport, useMapStore } from '../../../../stores/map';
import { getCameraBounds } from '../../../../utils/mercator';
import { MyMapLayer } from './MyMapLayer';
import { NearbyPlaceBanner } from './NearbyPlaceBanner';
import { PrivateTab, SavedTab } from './PlaceTabs';

addDefaultResponses({
  'DELETE /places/Bridge/save': NO_RESPONSE,
  'GET /unlocated-places': NO_RESPONSE,
});

beforeEach(() => jest.useFakeTimers());

const buildSave = (title: string, overrides: Partial<PlaceSummary> = {}) =>
  buildPlace({ id: title, title, saveKind: 'saved', ...overrides });

const respondWith = (places: PlaceSummary[], section = 'saved') => ({
  'GET /me/offline/places': ({ query }: FakeRequest) =>
    buildPage(query.get('section') === section ? places : []),
});

const savedList = <SavedTab />;

test('saves are listed nearest first, with the free saves used', async () => {
  renderScreen(savedList, {
    fix: buildFix(),
    responses: respondWith([
      buildSave('Far', { lat: 43.8 }),
      buildSave('Near'),
    ]),
  });

  expect(await screen.findByText('2 of 10')).toBeOnTheScreen();
  const titles = screen.getAllByText(/^(Near|Far)$/);
  expect(titles.map(title => title.props.children)).toEqual(['Near', 'Far']);
});

test('a premium account sees a count without a limit', async () => {
  renderScreen(savedList, {
    account: buildAccount({ isPremium: true }),
    responses: respondWith([buildSave('Bridge')]),
  });

  expect(await screen.findByText('1 place')).toBeOnTheScreen();
});

test('the map fits the nearest saves, not those on another continent', async () => {
  renderScreen(savedList, {
    fix: buildFix(),
    responses: respondWith([
      buildSave('Tower', { lat: 35.7, lng: 139.8 }),
      buildSave('Bridge'),
    ]),
  });

  await screen.findByText('Bridge');

  expect(useMapStore.getState().pendingFocus?.positions).toMatchObject([
    FLORENCE,
  ]);
});

test('a removed save leaves the list before the server answers', async () => {
  renderScreen(savedList, { responses: respondWith([buildSave('Bridge')]) });

  await userEvent.press(
    await screen.findByLabelText('Remove Bridge from your map'),
  );

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a hidden place is marked in the private section', async () => {
  renderScreen(<PrivateTab />, {
    responses: respondWith([buildPlace({ visibility: 'public' })], 'private'),
  });

  expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
});

test('a failed load offers to try again', async () => {
  renderScreen(savedList, {
    responses: { 'GET /me/offline/places': NETWORK_FAILURE },
  });

  expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
});

test('1,000 saves in view are all counted by at most 100 markers', async () => {
  const camera = { ...FLORENCE, zoom: 14 };
  const bounds = getCameraBounds(camera, { width: 430, height: 932 });
  setMapViewport({ camera, bounds });
  const saves = Array.from({ length: 1_000 }, (_, index) =>
    buildSave(`Save ${index}`, {
      lat:
        bounds.south +
        ((bounds.north - bounds.south) * (Math.floor(index / 25) + 0.5)) / 40,
      lng:
        bounds.west + ((bounds.east - bounds.west) * ((index % 25) + 0.5)) / 25,
    }),
  );

  renderScreen(<MyMapLayer />, {
    responses: respondWith(saves),
  });

  const markers = await waitFor(() => screen.getAllByLabelText(/Save \d/));
  const placeCounts = markers.map(
    ({ props }) => parseInt(props.accessibilityLabel, 10) || 1,
  );
  expect(markers.length).toBeLessThanOrEqual(100);
  expect(placeCounts.reduce((sum, count) => sum + count)).toBe(1_000);
});

test('a noted place that is not saved is listed in the private section', async () => {
  const places = [
    buildSave('Saved', { privateNote: 'Go early' }),
    buildSave('Noted', { privateNote: 'Closed on Mondays', saveKind: null }),
  ];
  renderScreen(<PrivateTab />, { responses: respondWith(places, 'noted') });

  expect(await screen.findByText('Closed on Mondays')).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved$|moderator/)).toBeNull();
});

test('a tag chip filters the list and the markers', async () => {
  const camera = { ...FLORENCE, zoom: 14 };
  setMapViewport({
    camera,
    bounds: getCameraBounds(camera, { width: 430, height: 932 }),
  });
  renderScreen(
    <>
      <MyMapLayer />
      <SavedTab />
    </>,
    {
      responses: respondWith([
        buildSave('Bistro', { privateNote: 'By the window #date' }),
        buildSave('Library', { lat: 43.78 }),
      ]),
    },
  );
  await waitFor(() =>
    expect(screen.getAllByLabelText(/^Library/)).toHaveLength(2),
  );

  await userEvent.press(screen.getByRole('checkbox', { name: '#date' }));

  expect(screen.getAllByLabelText(/^Bistro/)).toHaveLength(2);
  expect(screen.queryByLabelText(/^Library/)).toBeNull();
});

test('a collapsed city shows the places that match the filter', async () => {
  const saves = Array.from({ length: 12 }, (_, index) =>
    buildSave(`Save ${index}`),
  );
  const romePlace = buildSave('Arches', {
    cityName: 'Rome',
    lat: 41.9,
    lng: 12.5,
  });
  renderScreen(savedList, {
    fix: buildFix(),
    responses: respondWith([romePlace, ...saves]),
  });
  await screen.findByText('Save 0');
  expect(screen.queryByText('Arches')).toBeNull();

  await userEvent.paste(screen.getByLabelText(/^Filter by/), 'rome');

  expect(await screen.findByText('Arches')).toBeOnTheScreen();
});

test('a pasted coordinate opens the editor there', async () => {
  const { onNavigate } = renderScreen(savedList, {
    responses: respondWith([buildSave('Bridge')]),
  });

  await userEvent.paste(
    await screen.findByLabelText(/^Filter by/),
    '41.8902, 12.4922',
  );
  await userEvent.press(screen.getByLabelText(/^Pin this spot/));

  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'PrivatePlace',
    params: { position: { lat: 41.8902, lng: 12.4922 } },
  });
});

test.each([
  [49, 1],
  [51, 0],
])(
  '%d m from a private place without a photo there are %d offers',
  async (distanceM, expectedCount) => {
    const place = buildPlace({
      visibility: 'private',
      photoKey: null,
      lat: FLORENCE.lat + distanceM / 111_195,
    });
    renderScreen(
      <>
        <NearbyPlaceBanner />
        <PrivateTab />
      </>,
      { fix: buildFix(), responses: respondWith([place], 'private') },
    );

    await screen.findByText('River bridge');

    expect(screen.queryAllByText('Drop it for real')).toHaveLength(
      expectedCount,
    );
  },
);
