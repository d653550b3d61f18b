import { act, screen } from '@testing-library/react-native';

import { buildFix } from '../../../test/factories';
import { NO_RESPONSE, ProblemResponse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { useLocationStore } from '../../stores/location';
import { FollowPeopleScreen } from './FollowPeopleScreen';
import { FIX_TIMEOUT_MS } from './useFirstPosition';

beforeEach(() => jest.useFakeTimers());

const passFixTimeout = () =>
  act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));

test('suggestions use the first fix, rounded, and ignore later ones', async () => {
  const { requests } = renderScreen(<FollowPeopleScreen />, {
    responses: { 'GET /me/suggested-users': NO_RESPONSE },
  });
  await act(() => jest.advanceTimersByTimeAsync(10));

  await act(async () => useLocationStore.setState({ fix: buildFix() }));
  await act(async () =>
    useLocationStore.setState({ fix: buildFix({ lat: 44 }) }),
  );

  expect(requests.map(({ query }) => query.toString())).toEqual([
    'lat=43.77&lng=11.26',
  ]);
});

test('with nobody to follow, the step shows the own QR code', async () => {
  renderScreen(<FollowPeopleScreen />, {
    responses: {
      'GET /me/suggested-users': [],
      'POST /share-links': NO_RESPONSE,
    },
  });

  await passFixTimeout();

  expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
});

test('a failure to load does not block onboarding', async () => {
  renderScreen(<FollowPeopleScreen />, {
    responses: {
      'GET /me/suggested-users': new ProblemResponse(500, 'internal_error'),
    },
  });

  await passFixTimeout();

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});
