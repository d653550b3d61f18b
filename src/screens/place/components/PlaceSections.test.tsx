import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../../../test/factories';
import { NETWORK_FAILURE, NO_RESPONSE } from '../../../../test/fakeApi';
import { buildNote, buildSong } from '../../../../test/placeFactories';
import { renderScreen } from '../../../../test/render';
import { NotesSection, SongsSection } from './PlaceSections';

const findCheckbox = (name: string) => screen.findByRole('checkbox', { name });

beforeEach(() => jest.useFakeTimers());

test('a new reaction replaces the previous one before the server answers', async () => {
  const note = buildNote({
    ownReaction: '👍',
    reactions: [
      { emoji: '👍', count: 1 },
      { emoji: '❤️', count: 2 },
    ],
  });
  renderScreen(<NotesSection placeId="place-bridge" />, {
    responses: {
      'GET /places/place-bridge': NO_RESPONSE,
      'PUT /notes/note-wall/reaction': NO_RESPONSE,
      'GET /places/place-bridge/notes': buildPage([note]),
    },
  });

  await userEvent.press(await findCheckbox('Love it, 2'));

  expect(await findCheckbox('Love it, 3')).toBeChecked();
  expect(screen.queryByLabelText(/^Helpful/)).toBeNull();
});

test('a failed heart rolls back with a message', async () => {
  renderScreen(<SongsSection placeId="place-bridge" />, {
    responses: {
      'GET /places/place-bridge': NO_RESPONSE,
      'GET /places/place-bridge/songs': jest
        .fn()
        .mockReturnValueOnce(buildPage([buildSong()]))
        .mockReturnValue(NETWORK_FAILURE),
      'PUT /songs/song-bells/heart': NETWORK_FAILURE,
    },
  });

  await userEvent.press(await findCheckbox('Heart Evening Bells, 0'));

  expect(await screen.findByText(/couldn’t reach/)).toBeOnTheScreen();
  expect(await findCheckbox('Heart Evening Bells, 0')).not.toBeChecked();
});

test('a section that failed to load can be retried', async () => {
  renderScreen(<NotesSection placeId="place-bridge" />, {
    responses: {
      'GET /places/place-bridge': NO_RESPONSE,
      'GET /places/place-bridge/notes': jest
        .fn()
        .mockReturnValueOnce(NETWORK_FAILURE)
        .mockReturnValue(buildPage([buildNote()])),
    },
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }),
  );

  expect(await screen.findByText('Take the left wall')).toBeOnTheScreen();
});
