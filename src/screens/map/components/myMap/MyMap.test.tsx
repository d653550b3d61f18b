import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildAccount,
  buildFix,
  buildPage,
  buildPlace,
  FLORENCE,
} from '../../../../../test/factories';
import { NETWORK_FAILURE, type FakeRequest } from '../../../../../test/fakeApi';
import { renderScreen } from '../../../../../test/render';
import type { PlaceSummary } from '../../../../api/generated';
import { setMapViewport, useMapStore } from '../../../../stores/map';
import { getCameraBounds } from '../../../../utils/mercator';
import { MyMapLayer } from './MyMapLayer';
import { SectionList } from './SectionList';

beforeEach(() => jest.useFakeTimers());

const buildSave = (title: string, overrides: Partial<PlaceSummary> = {}) =>
  buildPlace({ id: title, title, saveKind: 'saved', ...overrides });

const respondWith = (places: PlaceSummary[]) => ({
  'GET /me/offline/places': buildPage(places),
});

const savedList = <SectionList section="saved" shouldFitMap />;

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
      buildSave('Tokyo', { lat: 35.7, lng: 139.8 }),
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
  renderScreen(<SectionList section="private" shouldFitMap />, {
    responses: respondWith([buildPlace({ visibility: 'public' })]),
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
  const listPage = ({ query }: FakeRequest) =>
    buildPage(query.get('section') === 'saved' ? saves : []);

  renderScreen(<MyMapLayer />, {
    responses: { 'GET /me/offline/places': listPage },
  });

  const markers = await waitFor(() => screen.getAllByLabelText(/Save \d/));
  const placeCounts = markers.map(
    ({ props }) => parseInt(props.accessibilityLabel, 10) || 1,
  );
  expect(markers.length).toBeLessThanOrEqual(100);
  expect(placeCounts.reduce((sum, count) => sum + count)).toBe(1_000);
});
