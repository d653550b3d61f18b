import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../test/buttons';
import { buildFix, FLORENCE } from '../../../test/factories';
import { addDefaultResponses } from '../../../test/fakeApi';
import { PENDING_PLACE_FORM_RESPONSES } from '../../../test/placeFactories';
import { renderScreen } from '../../../test/render';
import { useOutbox } from '../../outbox/store';
import { savePrivateZone, usePrivateZones } from '../../stores/privateZones';
import { CreatePlaceScreen } from './CreatePlaceScreen';

addDefaultResponses(PENDING_PLACE_FORM_RESPONSES);

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 13, 16, 20) }));

const getTab = (name: string) => screen.getByRole('tab', { name });
const listWrites = () => useOutbox.getState().entries.map(({ write }) => write);

async function fillForm(options = {}) {
  const result = renderScreen(
    <CreatePlaceScreen route={{ params: undefined }} />,
    {
      fix: buildFix(),
      ...options,
    },
  );
  await pressButton('Take photo');
  await userEvent.paste(
    await screen.findByLabelText('Name this place'),
    'Bench',
  );
  await userEvent.press(screen.getByRole('radio', { name: 'Cafe' }));
  return result;
}

test('the form says who sees the name, the spot and the time', async () => {
  await fillForm();

  expect(getTab('Publish now')).toBeSelected();
  expect(
    screen.getByText(
      'Everyone will see your name, this exact spot and that you are here now.',
    ),
  ).toBeOnTheScreen();
});

test('a delay is queued with the place, and remembered', async () => {
  usePrivateZones.setState({ hasAnsweredHomeQuestion: true });
  await fillForm();

  await userEvent.press(getTab('In 2 hours'));
  expect(screen.getByText(/^From 18:20, everyone will see/)).toBeOnTheScreen();
  await pressButton(/^Drop it/);

  expect(listWrites()).toMatchObject([{ publishDelayMin: 120 }]);
  screen.unmount();
  await fillForm();
  expect(getTab('In 2 hours')).toBeSelected();
});

test.each([
  [0.0017, 'Only me'],
  [0.0019, 'Everyone'],
])(
  '%d degrees from a 200 m zone, the form starts at %s',
  async (offset, expectedTab) => {
    savePrivateZone({
      ...FLORENCE,
      lat: FLORENCE.lat + offset,
      name: 'Home',
      radiusM: 200,
    });

    await fillForm();

    expect(getTab(expectedTab)).toBeSelected();
  },
);

test('home becomes a private zone that no request holds', async () => {
  const { requests } = await fillForm();
  await pressButton(/^Drop it/);
  const requestCount = requests.length;

  await pressButton('Yes, keep it private');

  expect(getTab('Only me')).toBeSelected();
  expect(usePrivateZones.getState().zones).toMatchObject([
    { ...FLORENCE, name: 'Home' },
  ]);
  expect([listWrites(), requests.length]).toEqual([[], requestCount]);
});

test('the home question is asked once', async () => {
  await fillForm();
  await pressButton(/^Drop it/);
  await pressButton('No, drop it');
  screen.unmount();

  await fillForm();
  await pressButton(/^Drop it/);

  expect(listWrites()).toHaveLength(2);
});

test('an inaccurate fix gives a private place', async () => {
  await fillForm({ fix: buildFix({ accuracyM: 300 }) });

  await pressButton('Add to my map');

  expect(listWrites()).toMatchObject([{ visibility: 'private' }]);
});

test('an inaccurate fix cannot be public', async () => {
  await fillForm({ fix: buildFix({ accuracyM: 51 }) });

  await userEvent.press(getTab('Everyone'));

  expect(screen.getByText(/needs your location to 50 m/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Drop it/ })).toBeNull();
});

test('an approximate permission is enough for a private place', async () => {
  const permissions = {
    check: async name =>
      name === 'preciseLocation' ? 'requestable' : 'granted',
  };
  renderScreen(<CreatePlaceScreen route={{ params: undefined }} />, {
    fix: buildFix({ accuracyM: 3_000 }),
    native: { permissions },
  });

  await pressButton('Add a private place instead');

  expect(await screen.findByLabelText('Take photo')).toBeEnabled();
});

test('the limit at one spot is stated before the upload', async () => {
  await fillForm({
    responses: { 'GET /places/allowance': { remainingCount: 0 } },
  });

  expect(
    await screen.findByText(/3 public places within 25 m/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Drop it/ })).toBeNull();
});
