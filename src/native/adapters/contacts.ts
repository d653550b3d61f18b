import Contacts from 'react-native-contacts';

import type { AddressBook } from '../contacts';

export const nativeContacts: AddressBook = {
  async listContacts() {
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts.map(contact => ({
      id: contact.recordID,
      // iOS has no display name.
      name:
        contact.displayName ||
        [contact.givenName, contact.familyName].filter(Boolean).join(' '),
      emails: contact.emailAddresses.map(address => address.email),
    }));
  },
};
