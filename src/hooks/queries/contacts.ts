import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { matchContacts, type UserListItem } from '../../api/generated';
import { readData } from '../../api/httpClient';
import { MAX_CONTACT_HASHES_PER_REQUEST } from '../../config/limits';
import { defineQuery } from '../../data/resources';
import type { Contact } from '../../native/contacts';
import { useNative } from '../../native/NativeCapabilities';
import { useResource } from '../useResource';
import { useUserRefresh } from './summaries';

/** The server limits hashes per day, so a result is reused until the user pulls to refresh. */
const RESULT_LIFETIME_MS = 60 * 60_000;

export type AddressBookMatches = {
  matches: { contactName: string; user: UserListItem }[];
  otherContacts: Pick<Contact, 'id' | 'name'>[];
};

function listEmailHashes({ emails }: Contact): string[] {
  return emails
    .map(email => email.replace(/\s/g, '').toLowerCase())
    .filter(email => email.includes('@'))
    .map(email => bytesToHex(sha256(utf8ToBytes(email))));
}

async function findUsersByHash(
  hashes: string[],
): Promise<Map<string, UserListItem>> {
  const usersByHash = new Map<string, UserListItem>();
  const batchSize = MAX_CONTACT_HASHES_PER_REQUEST;
  for (let start = 0; start < hashes.length; start += batchSize) {
    const emailHashes = hashes.slice(start, start + batchSize);
    const matches = await readData(matchContacts({ body: { emailHashes } }));
    matches.forEach(({ emailHash, user }) => usersByHash.set(emailHash, user));
  }
  return usersByHash;
}

/** Only hashes leave the phone. A user with several contact entries is matched once. */
export async function matchAddressBook(
  contacts: Contact[],
): Promise<AddressBookMatches> {
  const entries = contacts.map(contact => ({
    id: contact.id,
    name: contact.name.trim() || (contact.emails[0] ?? ''),
    hashes: listEmailHashes(contact),
  }));
  const usersByHash = await findUsersByHash([
    ...new Set(entries.flatMap(entry => entry.hashes)),
  ]);

  const matchesByUserId = new Map<string, AddressBookMatches['matches'][0]>();
  const otherContacts: AddressBookMatches['otherContacts'] = [];
  for (const { id, name, hashes } of entries) {
    const users = hashes.flatMap(hash => usersByHash.get(hash) ?? []);
    users.forEach(user =>
      matchesByUserId.set(user.id, { contactName: name, user }),
    );
    if (users.length === 0 && name) {
      otherContacts.push({ id, name });
    }
  }

  // One collator: `localeCompare` builds its own per comparison, which is slow in Hermes.
  const { compare } = new Intl.Collator();
  return {
    matches: [...matchesByUserId.values()].sort((a, b) =>
      compare(a.contactName, b.contactName),
    ),
    otherContacts: otherContacts.sort((a, b) => compare(a.name, b.name)),
  };
}

/** Requires the contacts permission. The result is held in memory only. */
export function useContactMatches() {
  const { contacts } = useNative();
  const query = useResource({
    ...defineQuery({
      type: 'search',
      name: 'contacts',
      refresh: 'manual',
      gcTimeMs: RESULT_LIFETIME_MS,
      request: async () => ({
        data: await matchAddressBook(await contacts.listContacts()),
      }),
    }),
    retry: false,
  });
  useUserRefresh(
    query.data?.matches.map(match => match.user),
    query.dataUpdatedAt,
  );
  return query;
}
