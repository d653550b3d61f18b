import { act, screen, userEvent } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { buildFix, buildPlace } from '../../../test/factories';
import { addDefaultResponses } from '../../../test/fakeApi';
import { createFakeNative } from '../../../test/fakeNative';
import { PENDING_PLACE_FORM_RESPONSES } from '../../../test/placeFactories';
import { renderScreen } from '../../../test/render';
import { useOutbox } from '../../outbox/store';
import { CreatePlaceScreen } from './CreatePlaceScreen';

addDefaultResponses(PENDING_PLACE_FORM_RESPONSES);

beforeEach(() => jest.useFakeTimers());

async function openForm(responses = {}) {
  renderScreen(<CreatePlaceScreen route={{ params: undefined }} />, {
    fix: buildFix(),
    responses,
  });
  await pressButton('Take photo');
  await userEvent.paste(
    await screen.findByLabelText('Name this place'),
    'Scooter lane',
  );
}

test.each([
  ['mocked', { isMocked: true }, 'Simulated location'],
  ['stale', { timestampMs: 0 }, 'Finding your location…'],
])(
  'the shutter is disabled, with the reason, when the fix is %s',
  async (_name, fix, reason) => {
    renderScreen(<CreatePlaceScreen route={{ params: undefined }} />, {
      fix: buildFix(fix),
    });

    expect(await findButton('Take photo')).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  },
);

test('a blocked camera permission leads to the settings', async () => {
  const permissions = {
    ...createFakeNative().permissions,
    check: async () => 'blocked' as const,
  };
  renderScreen(<CreatePlaceScreen route={{ params: undefined }} />, {
    native: { permissions },
  });

  await pressButton('Open Settings');

  expect(permissions.openSettings).toHaveBeenCalled();
});

test('a complete form is queued', async () => {
  await openForm();

  await userEvent.press(screen.getByRole('radio', { name: 'Cafe' }));
  await pressButton(/^Drop it/);
  await pressButton('No, drop it');

  expect(useOutbox.getState().entries).toMatchObject([
    {
      write: { title: 'Scooter lane', category: 'cafe', visibility: 'public' },
    },
  ]);
});

test('a missing category is explained and nothing is queued', async () => {
  await openForm();

  await pressButton(/^Drop it/);

  expect(screen.getByText('Pick what kind of place it is.')).toBeOnTheScreen();
  expect(useOutbox.getState().entries).toEqual([]);
});

test('after five minutes a public photo must be retaken', async () => {
  await openForm();

  await act(() => jest.advanceTimersByTime(5 * 60_000));

  expect(await findButton('Retake the photo')).toBeOnTheScreen();
});

test('a retake keeps the text', async () => {
  await openForm();

  await pressButton('Retake');
  await pressButton('Take photo');

  expect(await screen.findByDisplayValue('Scooter lane')).toBeOnTheScreen();
});

test('a place within 50 m is offered as a possible duplicate', async () => {
  await openForm({
    'GET /places/duplicates': [buildPlace({ title: 'Old lane' })],
  });

  expect(await findButton(/^Old lane/)).toBeOnTheScreen();
});
