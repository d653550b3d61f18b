import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../test/buttons';
import { NO_RESPONSE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { AddNoteScreen } from './AddNoteScreen';
import { AddSongScreen } from './AddSongScreen';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Your note', 'Post note', 'Write something first.', AddNoteScreen],
  ['Song title', 'Add song', 'Enter the song’s title.', AddSongScreen],
  ['Artist', 'Add song', 'Enter the artist.', AddSongScreen],
])(
  'zero-width text in "%s" is reported as missing',
  async (label, submitLabel, message, FormScreen) => {
    renderScreen(
      <FormScreen route={{ params: { placeId: 'place-bridge' } }} />,
      {
        responses: { 'GET /places/place-bridge': NO_RESPONSE },
      },
    );

    await userEvent.type(await screen.findByLabelText(label), '\u200b');
    await pressButton(submitLabel);

    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);
