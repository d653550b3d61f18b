import { act, screen, userEvent } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { buildFix, buildUser, FLORENCE } from '../../../test/factories';
import { NO_RESPONSE, ProblemResponse } from '../../../test/fakeApi';
import { buildPlaceResponses } from '../../../test/placeFactories';
import { renderScreen } from '../../../test/render';
import { invalidateResource } from '../../data/changes';
import { PlaceDetailScreen } from './PlaceDetailScreen';

const PLACE_ROUTE = 'GET /places/place-bridge';
const FAR_LAT = FLORENCE.lat + 0.003;

function openPlace(options: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(
    <PlaceDetailScreen route={{ params: { placeId: 'place-bridge' } }} />,
    { responses: buildPlaceResponses(), ...options },
  );
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [{ lat: FAR_LAT }, 'Get within 200 m'],
  [{ lat: FAR_LAT + 1, accuracyM: 900 }, 'Get within 200 m'],
  [{ accuracyM: 201 }, 'Location too rough'],
  [{ isMocked: true }, 'Simulated location'],
  [{ timestampMs: 0 }, 'Finding you…'],
])('the fix %j disables the check-in with "%s"', async (fix, label) => {
  openPlace({ fix: buildFix(fix) });

  expect(await findButton(`Check in, ${label}`)).toBeDisabled();
});

test.each([
  [FAR_LAT, ['Directions', 'Check in, Get within 200 m']],
  [FLORENCE.lat, ['Check in', 'Directions']],
])('at latitude %d the buttons are %j', async (lat, expected) => {
  openPlace({ fix: buildFix({ lat }) });

  const buttons = await screen.findAllByRole('button', {
    name: /^Directions|^Check in/,
  });

  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual(
    expected,
  );
});

test('the city, the photo date and the owner are shown', async () => {
  openPlace({
    responses: buildPlaceResponses({ capturedAt: '2025-12-19T12:00:00Z' }),
  });

  expect(await screen.findByText('Taken here · 19 Dec 2025')).toBeOnTheScreen();
  expect(screen.getByText('Florence')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /^Dropped by @/ })).toBeOnTheScreen();
});

test('the check-in is enabled again at the place’s midnight', async () => {
  const nextCheckinAt = new Date(Date.now() + 10_000).toISOString();
  openPlace({
    fix: buildFix(),
    responses: buildPlaceResponses({ nextCheckinAt }),
  });
  expect(await findButton('Checked in')).toBeDisabled();

  await act(() => jest.advanceTimersByTime(11_000));

  expect(await findButton('Check in')).toBeEnabled();
});

test('the sunset is in the time zone of the place', async () => {
  openPlace({
    responses: buildPlaceResponses({ sunsetAt: '2027-01-13T16:47:20+09:00' }),
  });

  expect(await screen.findByText('Sunset 16:47')).toBeOnTheScreen();
});

test('a private place cannot be loved, sent, listed or used for a meetup', async () => {
  const owner = buildUser({ id: 'user-sam' });
  openPlace({
    responses: buildPlaceResponses({ visibility: 'private', owner }),
  });
  await findButton('Directions');

  expect(screen.queryByLabelText(/love|^Send|^Add to list/i)).toBeNull();
});

test('a hidden place shows the reason', async () => {
  openPlace({
    responses: buildPlaceResponses({ status: 'hidden', hiddenReason: 'Spam' }),
  });

  expect(
    await screen.findByText(/Hidden by a moderator. Spam/),
  ).toBeOnTheScreen();
});

test('a place that was deleted while open becomes unavailable', async () => {
  const responses = buildPlaceResponses();
  openPlace({ responses });
  await findButton('Directions');

  responses[PLACE_ROUTE] = new ProblemResponse(404, 'not_found');
  await act(() => invalidateResource({ type: 'place' }));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a refused love rolls back without a refetch', async () => {
  const responses = buildPlaceResponses({ loveCount: 4 });
  openPlace({ responses });
  const love = await screen.findByRole('checkbox', { name: 'Love, 4' });
  await findButton('Directions');
  responses[PLACE_ROUTE] = NO_RESPONSE;
  responses[`PUT /places/place-bridge/love`] = new ProblemResponse(
    403,
    'forbidden',
  );

  await userEvent.press(love);

  expect(
    await screen.findByText('Only the owner can do that.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Love, 4' })).not.toBeChecked();
});

test.each([
  ['photo_location_missing', /no location in it. Screenshots/],
  ['photo_distance_exceeded', /more than 200 m/],
  ['photo_date_missing', /no date/],
  ['photo_age_exceeded', /too old/],
  ['checkin_limit_reached', /already sealed/],
] as const)('a seal refused with %s names its cause', async (code, message) => {
  openPlace({
    responses: {
      ...buildPlaceResponses(),
      'POST /photos': { photoKey: 'photo-gallery' },
      'POST /places/place-bridge/checkins': new ProblemResponse(422, code),
    },
  });

  await pressButton('Seal');
  await pressButton('Choose a photo');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
