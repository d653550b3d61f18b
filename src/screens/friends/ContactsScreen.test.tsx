import { userEvent, waitFor } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { createFakeNative } from '../../../test/fakeNative';
import { renderScreen } from '../../../test/render';
import type { PermissionStatus } from '../../native/permissions';
import { ContactsScreen } from './ContactsScreen';

beforeEach(() => jest.useFakeTimers());

function renderContacts(status: PermissionStatus) {
  const permissions = {
    ...createFakeNative().permissions,
    check: jest.fn().mockResolvedValueOnce(status).mockResolvedValue('granted'),
  };
  const listContacts = jest.fn(async () => [
    { id: '1', name: 'Olga', emails: [] },
  ]);
  return renderScreen(<ContactsScreen />, {
    native: { permissions, contacts: { listContacts } },
    responses: { 'POST /share-links': { url: 'https://h.test/l/0a' } },
  });
}

test('contacts are read only after the explanation is accepted', async () => {
  const { native } = renderContacts('requestable');
  const continueButton = await findButton('Continue');
  expect(native.contacts.listContacts).not.toHaveBeenCalled();

  await userEvent.press(continueButton);

  expect(await findButton('Invite Olga')).toBeOnTheScreen();
});

test('a blocked permission leads to the settings', async () => {
  const { native } = renderContacts('blocked');

  await pressButton('Open Settings');

  expect(native.permissions.openSettings).toHaveBeenCalled();
});

test('an invitation shares the link to the own profile', async () => {
  const { native } = renderContacts('granted');

  await pressButton('Invite Olga');

  await waitFor(() =>
    expect(native.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Be my friend .* https:\/\/h\.test\/l\/0a$/),
    ),
  );
});
