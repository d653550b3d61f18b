import { parseSongLink } from './songLinks';

test.each([
  ['https://cdn.example/a.MP3?token=1', 'cdn.example', true],
  ['https://music.example/track/1', 'music.example', false],
  ['https://music.example/play?file=a.mp3', 'music.example', false],
  ['https://songs.mp3', 'songs.mp3', false],
  ['https://music.example/@artist', 'music.example', false],
])('%s has the host %s and isAudioFile %s', (url, host, isAudioFile) => {
  expect(parseSongLink(url)).toEqual({ url, host, isAudioFile });
});

test.each([
  'http://music.example/a.mp3',
  'music.example',
  'https://',
  'https://music.example@other.example/',
  'https://music.example/two words',
])('%s is refused', url => {
  expect(parseSongLink(url)).toBeNull();
});

test('a link over 2,048 characters is refused', () => {
  expect(
    parseSongLink(`https://music.example/${'a'.repeat(2_048)}`),
  ).toBeNull();
});
