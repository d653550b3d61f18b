import { screen, userEvent } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { NETWORK_FAILURE, NO_RESPONSE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { EditProfileScreen } from './EditProfileScreen';

beforeEach(() => jest.useFakeTimers());

test('only the changed fields are sent', async () => {
  const { requests } = renderScreen(<EditProfileScreen />, {
    responses: {
      'POST /photos': { photoKey: 'photo-new' },
      'PATCH /me': NO_RESPONSE,
    },
  });

  await userEvent.press(screen.getByRole('radio', { name: 'Teal' }));
  await pressButton('Add a photo');
  await findButton('Change photo');
  await pressButton('Save changes');

  expect(requests.at(-1)?.body).toEqual({
    color: '#0B7A7C',
    photoKey: 'photo-new',
  });
});

test('a blank name is explained and cannot be saved', async () => {
  renderScreen(<EditProfileScreen />);

  await userEvent.clear(screen.getByLabelText('Name'));

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(await findButton('Save changes')).toBeDisabled();
});

test('a failed save keeps the draft', async () => {
  renderScreen(<EditProfileScreen />, {
    responses: { 'PATCH /me': NETWORK_FAILURE },
  });
  await userEvent.paste(screen.getByLabelText('Name'), 'Samuel');

  await pressButton('Save changes');

  expect(await screen.findByText(/couldn’t reach/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Samuel')).toBeOnTheScreen();
});
