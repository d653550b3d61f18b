export type Contact = { id: string; name: string; emails: string[] };

export type AddressBook = {
  /** Requires the contacts permission. */
  listContacts(): Promise<Contact[]>;
};
