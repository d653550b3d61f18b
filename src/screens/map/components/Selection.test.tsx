import { screen } from '@testing-library/react-native';

import { buildPage, buildPlace } from '../../../../test/factories';
import { NO_RESPONSE } from '../../../../test/fakeApi';
import { buildEntry } from '../../../../test/meetupFactories';
import { renderScreen } from '../../../../test/render';
import { setMapMode } from '../../../stores/map';
import { SelectionPanel } from './Selection';

beforeEach(() => jest.useFakeTimers());

const respondInTwoPages =
  (first, second) =>
  ({ query }) =>
    query.has('cursor')
      ? buildPage([second])
      : { items: [first], nextCursor: 'next' };

test('a list’s map has the places of every page', async () => {
  setMapMode({ type: 'list', listId: 'dinner' });

  renderScreen(<SelectionPanel />, {
    responses: {
      'GET /lists/dinner': NO_RESPONSE,
      'GET /lists/dinner/places': respondInTwoPages(
        buildEntry('Pizza', 0),
        buildEntry('Gelato', 0),
      ),
    },
  });

  expect(await screen.findByText(/^2 places/)).toBeOnTheScreen();
});

test('a user’s map has the places of every page', async () => {
  setMapMode({ type: 'userPlaces', userId: 'giulia' });

  renderScreen(<SelectionPanel />, {
    responses: {
      'GET /users/giulia': NO_RESPONSE,
      'GET /users/giulia/places': respondInTwoPages(
        buildPlace({ id: 'first' }),
        buildPlace({ id: 'second' }),
      ),
    },
  });

  expect(await screen.findByText(/^2 places/)).toBeOnTheScreen();
});
