import { act, screen, userEvent } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { buildFix } from '../../../test/factories';
import { addDefaultResponses } from '../../../test/fakeApi';
import { PENDING_PLACE_FORM_RESPONSES } from '../../../test/placeFactories';
import { renderScreen } from '../../../test/render';
import { useOutbox } from '../../outbox/store';
import { useLocationStore } from '../../stores/location';
import { CreatePlaceScreen } from './CreatePlaceScreen';

addDefaultResponses(PENDING_PLACE_FORM_RESPONSES);

beforeEach(() => jest.useFakeTimers());

test('a photo gets the fresh fix, not a cached one from 2 km away', async () => {
  const freshFix = buildFix();
  const cachedFix = buildFix({
    lat: freshFix.lat + 0.018,
    timestampMs: freshFix.timestampMs - 60_000,
  });
  renderScreen(<CreatePlaceScreen route={{ params: undefined }} />, {
    fix: cachedFix,
  });
  expect(await findButton('Take photo')).toBeDisabled();

  act(() => useLocationStore.setState({ fix: freshFix }));
  await pressButton('Take photo');
  await userEvent.paste(
    await screen.findByLabelText('Name this place'),
    'Bench',
  );
  await userEvent.press(screen.getByRole('radio', { name: 'Cafe' }));
  await pressButton(/^Drop it/);
  await pressButton('No, drop it');

  expect(useOutbox.getState().entries).toMatchObject([
    { write: { photo: { fix: freshFix } } },
  ]);
});
