import { act, screen } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { buildPage, buildPlace } from '../../../test/factories';
import {
  NETWORK_FAILURE,
  NO_RESPONSE,
  ProblemResponse,
} from '../../../test/fakeApi';
import { buildProfile } from '../../../test/peopleFactories';
import { renderScreen } from '../../../test/render';
import { invalidateResource } from '../../data/changes';
import { useMapStore } from '../../stores/map';
import { ProfileScreen } from './ProfileScreen';

beforeEach(() => jest.useFakeTimers());

function renderProfile(responses: object, userId = 'user-giulia') {
  return renderScreen(<ProfileScreen route={{ params: { userId } }} />, {
    responses: {
      [`GET /users/${userId}/badges`]: NO_RESPONSE,
      [`GET /users/${userId}/places`]: NO_RESPONSE,
      [`POST /users/${userId}/views`]: NO_RESPONSE,
      'GET /me/offline/places': NO_RESPONSE,
      ...responses,
    },
  });
}

test.each([
  ['Follow', false, false],
  ['Follow back', false, true],
  ['Following', true, false],
  ['Friends', true, true],
])('the button reads %s', async (label, isFollowee, isFollower) => {
  renderProfile({
    'GET /users/user-giulia': buildProfile({ isFollowee, isFollower }),
  });

  expect(await findButton(`${label}, @giulia`)).toBeOnTheScreen();
});

test('a follow shows before the server answers', async () => {
  renderProfile({
    'GET /users/user-giulia': buildProfile(),
    'PUT /users/user-giulia/follow': NO_RESPONSE,
  });

  await pressButton('Follow, @giulia');

  expect(await findButton('Following, @giulia')).toBeOnTheScreen();
});

test('a failed follow rolls back with a message', async () => {
  renderProfile({
    'GET /users/user-giulia': jest
      .fn()
      .mockReturnValueOnce(buildProfile())
      .mockReturnValue(NETWORK_FAILURE),
    'PUT /users/user-giulia/follow': NETWORK_FAILURE,
  });

  await pressButton('Follow, @giulia');

  expect(await screen.findByText(/couldn’t reach/)).toBeOnTheScreen();
  expect(await findButton('Follow, @giulia')).toBeOnTheScreen();
});

test('one view is logged, however often the profile reloads', async () => {
  const { requests } = renderProfile({
    'GET /users/user-giulia': buildProfile(),
  });
  await screen.findByText('Giulia');

  await act(async () => {
    invalidateResource({ type: 'user' });
  });

  expect(requests.filter(({ route }) => route.endsWith('/views'))).toHaveLength(
    1,
  );
});

test('the own profile offers editing instead of following', async () => {
  const ownDetails = { recentViewerCount: 2, photoHiddenReason: null };
  renderProfile(
    { 'GET /users/user-sam': buildProfile({ id: 'user-sam', ownDetails }) },
    'user-sam',
  );

  expect(await findButton('Edit profile')).toBeOnTheScreen();
  expect(screen.getByText('2 people')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Follow/ })).toBeNull();
});

test('a cached profile disappears once the server answers 404', async () => {
  renderProfile({
    'GET /users/user-giulia': jest
      .fn()
      .mockReturnValueOnce(buildProfile())
      .mockReturnValue(new ProblemResponse(404, 'not_found')),
  });
  await screen.findByText('Giulia');

  await act(async () => {
    invalidateResource({ type: 'user' });
  });

  expect(await screen.findByText(/isn’t available/)).toBeOnTheScreen();
  expect(screen.queryByText('Giulia')).toBeNull();
});

test('On the map shows the user’s places on the map', async () => {
  renderProfile({
    'GET /users/user-giulia': buildProfile({ placeCount: 1 }),
    'GET /users/user-giulia/places': buildPage([buildPlace()]),
  });

  await pressButton('On the map');

  expect(useMapStore.getState().mode).toEqual({
    type: 'userPlaces',
    userId: 'user-giulia',
  });
});
