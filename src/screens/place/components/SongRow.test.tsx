import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/buttons';
import { buildSong } from '../../../../test/placeFactories';
import { renderScreen } from '../../../../test/render';
import { SongRow } from './SongRow';

const AUDIO_URL = 'https://cdn.example/bells.mp3';

async function listenTo(previewUrl: string | null, native = {}) {
  const result = renderScreen(
    <SongRow placeId="place-bridge" song={buildSong({ previewUrl })} />,
    { native },
  );
  await pressButton('Listen to Evening Bells');
  return result.native;
}

beforeEach(() => jest.useFakeTimers());

test('a song without a link goes to the share sheet', async () => {
  const { sharing } = await listenTo(null);

  expect(sharing.shareText).toHaveBeenCalledWith('Evening Bells River Trio');
});

test('a host is named before it is contacted', async () => {
  const { audio } = await listenTo(AUDIO_URL);

  expect(await screen.findByText('Listen on cdn.example?')).toBeOnTheScreen();
  expect(audio.play).not.toHaveBeenCalled();
});

test('an accepted host opens without another question', async () => {
  const { sharing } = await listenTo('https://music.example/track/1');
  await pressButton('Listen');

  await pressButton('Listen to Evening Bells');

  expect(sharing.openUrl).toHaveBeenCalledTimes(2);
});

test('an audio file plays in the app until it is stopped', async () => {
  const { audio } = await listenTo(AUDIO_URL);
  await pressButton('Listen');
  expect(audio.play).toHaveBeenCalledWith(AUDIO_URL, expect.any(Function));

  await pressButton('Stop Evening Bells');

  expect(audio.stop).toHaveBeenCalled();
});

test('an unplayable file resets the button, with a message', async () => {
  const play = () => Promise.reject(new Error('status 404'));
  await listenTo(AUDIO_URL, { audio: { play, stop: jest.fn() } });

  await pressButton('Listen');

  expect(await screen.findByText(/couldn’t be played/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Listen to Evening Bells')).toBeOnTheScreen();
});
