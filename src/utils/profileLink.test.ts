import { buildProfileLink, parseProfileLink } from './profileLink';

const USER_ID = '0b9f6a52-6c1e-4f0a-9d3b-2a7c5e8d1f44';

test('a built link parses to its user', () => {
  expect(parseProfileLink(buildProfileLink(USER_ID))).toBe(USER_ID);
});

test.each([
  '',
  USER_ID,
  `https://example.com/users/${USER_ID}`,
  `hereabouts://places/${USER_ID}`,
  `hereabouts://users/${USER_ID}/block`,
  'hereabouts://users/../me',
])('%j is not a profile link', text => {
  expect(parseProfileLink(text)).toBeNull();
});
