import axios from 'axios';

import { createAudioPlayer } from './audio';

const mockSource = { connect: jest.fn(), start: jest.fn(), stop: jest.fn() };
const mockContext = { resume: jest.fn(), suspend: jest.fn() };

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(() => ({
    ...mockContext,
    decodeAudioData: async () => 'buffer',
    createBufferSource: () => mockSource,
  })),
}));

function serveAudio(byteCount) {
  jest.clearAllMocks();
  jest
    .spyOn(axios, 'get')
    .mockResolvedValue({ data: new ArrayBuffer(byteCount) });
}

test('a downloaded file is played', async () => {
  serveAudio(100);

  await createAudioPlayer().play('https://example.com/a.mp3', () => {});

  expect(mockSource.start).toHaveBeenCalled();
});

test('a track that is stopped while it loads never starts', async () => {
  serveAudio(100);
  const player = createAudioPlayer();

  const playback = player.play('https://example.com/a.mp3', () => {});
  player.stop();
  await playback;

  expect(mockSource.start).not.toHaveBeenCalled();
});

test('the context is suspended between tracks', async () => {
  serveAudio(100);
  const player = createAudioPlayer();
  await player.play('https://example.com/a.mp3', () => {});

  player.stop();

  expect(mockContext.suspend).toHaveBeenCalledTimes(1);
});

test('each track resumes the context', async () => {
  serveAudio(100);
  const player = createAudioPlayer();

  await player.play('https://example.com/a.mp3', () => {});
  await player.play('https://example.com/b.mp3', () => {});

  expect(mockContext.resume).toHaveBeenCalledTimes(2);
});

test('an oversized file is refused before it is decoded', async () => {
  serveAudio(8 * 1024 * 1024 + 1);

  await expect(
    createAudioPlayer().play('https://example.com/a.mp3', () => {}),
  ).rejects.toThrow('exceeds');
});
