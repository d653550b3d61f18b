import type { ContactHashes } from '../../api/generated';
import type { FakeRequest } from '../../../test/fakeApi';
import { buildUserListItem } from '../../../test/peopleFactories';
import { setUpApp } from '../../../test/render';
import { matchAddressBook } from './contacts';

// SHA-256 of "giulia@example.com", as the server stores it.
const GIULIA_HASH =
  '45efae9df7808b7988c84435fd40f1f8a548de12b6b6f0044c2d15718e21254b';
const giulia = buildUserListItem();

const readHashes = (request: FakeRequest) =>
  (request.body as ContactHashes).emailHashes;

function setUpMatching() {
  return setUpApp({
    responses: {
      'POST /contacts/match': (request: FakeRequest) =>
        readHashes(request).includes(GIULIA_HASH)
          ? [{ emailHash: GIULIA_HASH, user: giulia }]
          : [],
    },
  });
}

test.each([
  'giulia@example.com',
  'Giulia@EXAMPLE.com',
  '  giulia@example.com\n',
  'giulia @\u00a0example.com',
])('%j matches whatever its case or spacing', async email => {
  setUpMatching();

  const result = await matchAddressBook([
    { id: '1', name: 'Giuli', emails: [email] },
  ]);

  expect(result).toEqual({
    matches: [{ contactName: 'Giuli', user: giulia }],
    otherContacts: [],
  });
});

test('a user with two entries is sent and matched once, as a hash only', async () => {
  const { requests } = setUpMatching();
  const contact = { name: 'Giulia', emails: ['giulia@example.com'] };

  const { matches } = await matchAddressBook([
    { id: '1', ...contact },
    { id: '2', ...contact },
  ]);

  expect(matches).toHaveLength(1);
  expect(requests.map(request => request.body)).toEqual([
    { emailHashes: [GIULIA_HASH] },
  ]);
});

test('a large address book is sent in batches of 5,000', async () => {
  const { requests } = setUpMatching();
  const strangers = Array.from({ length: 5_000 }, (_, index) => ({
    id: String(index),
    name: 'Stranger',
    emails: [`stranger${index}@example.com`],
  }));

  const { matches } = await matchAddressBook([
    ...strangers,
    { id: 'last', name: 'Giulia', emails: ['giulia@example.com'] },
  ]);

  expect(requests.map(request => readHashes(request).length)).toEqual([
    5_000, 1,
  ]);
  expect(matches).toHaveLength(1);
});

test('other contacts are sorted by name, and blank entries are dropped', async () => {
  setUpMatching();

  const { otherContacts } = await matchAddressBook([
    { id: '1', name: 'Zoe', emails: [] },
    { id: '2', name: ' ', emails: [] },
    { id: '3', name: '', emails: ['olga@example.com'] },
    { id: '4', name: 'Émile', emails: [] },
  ]);

  expect(otherContacts.map(contact => contact.name)).toEqual([
    'Émile',
    'olga@example.com',
    'Zoe',
  ]);
});

test('a request holds hashes only', async () => {
  const { requests } = setUpMatching();

  await matchAddressBook([
    { id: '1', name: 'Giuli', emails: ['giulia@example.com'] },
  ]);

  expect(requests.map(({ body }) => body)).toEqual([
    { emailHashes: [GIULIA_HASH] },
  ]);
});
