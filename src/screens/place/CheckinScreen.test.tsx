import { pressButton } from '../../../test/buttons';
import { buildFix } from '../../../test/factories';
import { NO_RESPONSE } from '../../../test/fakeApi';
import { buildPlaceResponses } from '../../../test/placeFactories';
import { renderScreen } from '../../../test/render';
import { useOutbox } from '../../outbox/store';
import { CheckinScreen } from './CheckinScreen';

const CHECKIN_ROUTE = 'POST /places/place-bridge/checkins';

function openSheet() {
  return renderScreen(
    <CheckinScreen route={{ params: { placeId: 'place-bridge' } }} />,
    {
      fix: buildFix(),
      responses: { ...buildPlaceResponses(), [CHECKIN_ROUTE]: NO_RESPONSE },
    },
  );
}

beforeEach(() => jest.useFakeTimers());

test('a check-in is not shared by default', async () => {
  const { requests } = openSheet();

  await pressButton('Check in now');

  expect(
    requests.find(({ route }) => route === CHECKIN_ROUTE)?.body,
  ).toMatchObject({
    source: 'live',
    isSharedWithFriends: false,
  });
});

test('a check-in’s photo is queued with it', async () => {
  openSheet();
  await pressButton(/^Add a photo/);
  await pressButton('Take photo');

  await pressButton('Check in now');

  expect(useOutbox.getState().entries).toMatchObject([
    { write: { type: 'checkin', photo: { fileName: expect.any(String) } } },
  ]);
});
