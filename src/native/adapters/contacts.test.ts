import Contacts from 'react-native-contacts';

import { nativeContacts } from './contacts';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

test.each([
  [{ displayName: 'Dr Ada King', givenName: 'Ada' }, 'Dr Ada King'],
  [{ givenName: 'Ada', familyName: 'King' }, 'Ada King'],
  [{ givenName: null, familyName: 'King' }, 'King'],
])('the contact %j is named %s', async (names, expectedName) => {
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    { recordID: '1', emailAddresses: [{ email: 'a@example.com' }], ...names },
  ]);

  expect(await nativeContacts.listContacts()).toEqual([
    { id: '1', name: expectedName, emails: ['a@example.com'] },
  ]);
});
