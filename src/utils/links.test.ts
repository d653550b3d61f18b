import { buildProfileLink, parseProfileLink, parseShareToken } from './links';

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

test.each([
  'https://hereabouts.example/l/0a1b',
  'https://example.com/api/l/0a1b?fbclid=x',
  'hereabouts://l/0a1b',
  '/l/0a1b/meetup.ics',
  'l/0a1b',
])('%s holds a share token', text => {
  expect(parseShareToken(text)).toBe('0a1b');
});

test.each([
  '',
  'https://hereabouts.example/l/',
  'https://hereabouts.example/l/../me',
  'https://hereabouts.example/l/%E0%A4%A',
  'https://hereabouts.example/url/0a1b',
  'https://hereabouts.example/?next=/l/0a1b',
])('%j holds no share token', text => {
  expect(parseShareToken(text)).toBeNull();
});
