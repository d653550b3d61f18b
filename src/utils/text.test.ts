import { getInitial } from './text';

test.each([
  ['giulia', 'G'],
  ['🇮🇹🇵🇹 Giulia', '🇮🇹'],
  ['👩🏽‍💻 Noor', '👩🏽‍💻'],
  ['🏴󠁧󠁢󠁳󠁣󠁴󠁿 Ailsa', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ['e\u0301lise', 'E\u0301'],
  ['किरण', 'कि'],
  ['', ''],
])('the initial of %s is %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
