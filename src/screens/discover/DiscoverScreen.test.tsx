import { act, screen, waitFor } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import {
  buildFix,
  buildPage,
  buildPlace,
  buildUser,
} from '../../../test/factories';
import { NO_RESPONSE, ProblemResponse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { useLocationStore } from '../../stores/location';
import { DiscoverScreen } from './DiscoverScreen';

beforeEach(() => jest.useFakeTimers());

const FEED = {
  'GET /place-summaries': NO_RESPONSE,
  'GET /discover': buildPage([
    { ...buildPlace(), lovedBy: buildUser({ displayName: 'Marco' }) },
  ]),
};
const SAVE_ROUTE = 'PUT /places/place-bridge/save';

async function pressSave(responses = {}) {
  const result = renderScreen(<DiscoverScreen />, {
    responses: {
      ...FEED,
      'PUT /places/place-bridge/save': NO_RESPONSE,
      ...responses,
    },
  });
  await pressButton('Add to my map');
  return result;
}

test('a card names the city, the distance, the category and a followee who loves it', async () => {
  renderScreen(<DiscoverScreen />, {
    responses: FEED,
    fix: buildFix({ lat: 43.7804 }),
  });

  expect(
    await screen.findByText('Florence · 1.2 km · Viewpoint · Marco loves it'),
  ).toBeOnTheScreen();
});

test('a save shows before the server answers', async () => {
  await pressSave();

  expect(await findButton('On your map')).toBeOnTheScreen();
});

test('a refused save rolls back with a message', async () => {
  await pressSave({ [SAVE_ROUTE]: new ProblemResponse(403, 'forbidden') });

  expect(
    await screen.findByText('Only the owner can do that.'),
  ).toBeOnTheScreen();
  expect(await findButton('Add to my map')).toBeOnTheScreen();
});

test('the save limit opens the Paywall for that place', async () => {
  const { onNavigate } = await pressSave({
    [SAVE_ROUTE]: new ProblemResponse(402, 'save_limit_reached'),
  });

  await waitFor(() =>
    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'Paywall',
      params: { placeId: 'place-bridge' },
    }),
  );
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a place that two pages return is shown once', async () => {
  const [place] = FEED['GET /discover'].items;
  renderScreen(<DiscoverScreen />, {
    responses: { 'GET /discover': buildPage([place, place]) },
  });

  expect(await screen.findAllByText('River bridge')).toHaveLength(1);
});

test.each([
  ['a walk keeps', 43.775, 1],
  ['a journey restarts', 43.9, 2],
])('%s the feed', async (_name, lat, expectedRequestCount) => {
  const { requests } = renderScreen(<DiscoverScreen />, {
    responses: FEED,
    fix: buildFix(),
  });
  await screen.findByText('River bridge');

  await act(async () => useLocationStore.setState({ fix: buildFix({ lat }) }));

  await screen.findByText('River bridge');
  expect(requests).toHaveLength(expectedRequestCount);
});

test('an empty feed suggests creating a place', async () => {
  renderScreen(<DiscoverScreen />, {
    responses: { 'GET /discover': buildPage([]) },
  });

  expect(await findButton('Drop a place')).toBeOnTheScreen();
});

test.each([
  [[true], 'Nothing new near you yet'],
  [[false, true], 'That’s all near you'],
])('with distant places at %j the feed says "%s"', async (flags, title) => {
  const places = flags.map((isDistant, index) => ({
    ...buildPlace({ id: `place-${index}` }),
    isDistant,
  }));
  renderScreen(<DiscoverScreen />, {
    responses: { 'GET /discover': buildPage(places) },
  });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
