import { screen, userEvent } from '@testing-library/react-native';

import { buildFix, buildPlace } from '../../../test/factories';
import { ProblemResponse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { CheckinScreen } from './CheckinScreen';

const CHECKIN_ROUTE = 'POST /places/place-bridge/checkins';

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function openSheet(responses = {}) {
  return renderScreen(
    <CheckinScreen route={{ params: { place: buildPlace() } }} />,
    {
      fix: buildFix(),
      responses,
    },
  );
}

beforeEach(() => jest.useFakeTimers());

test('a check-in is not shared by default', async () => {
  const { requests } = openSheet();

  await pressButton('Check in now');

  expect(requests).toMatchObject([
    {
      route: CHECKIN_ROUTE,
      body: { source: 'live', isSharedWithFriends: false },
    },
  ]);
});

test('an expired photo is kept, with the way to go on', async () => {
  openSheet({
    'POST /photos': new ProblemResponse(422, 'photo_capture_expired'),
  });
  await pressButton(/^Add a photo/);
  await pressButton('Take photo');

  await pressButton('Check in now');

  expect(await screen.findByText(/Retake or remove it/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeEnabled();
});
