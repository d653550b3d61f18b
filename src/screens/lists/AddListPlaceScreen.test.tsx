import { screen, userEvent } from '@testing-library/react-native';

import { buildPage, buildPlace } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { buildEntry } from '../../../test/meetupFactories';
import { renderScreen } from '../../../test/render';
import { AddListPlaceScreen } from './AddListPlaceScreen';

beforeEach(() => jest.useFakeTimers());

function renderPicker(addPlaces = jest.fn()) {
  const places = ['Pizza', 'Gelato', 'Tower'].map(title =>
    buildPlace({ id: title, title }),
  );
  const route = { params: { listId: 'list-dinner' } };
  renderScreen(<AddListPlaceScreen route={route} />, {
    responses: {
      'GET /lists/list-dinner/places': buildPage([buildEntry('Pizza', 0)]),
      'GET /discover': buildPage(places),
      'POST /lists/list-dinner/places': addPlaces,
    },
  });
}

const findPlace = (name: string) => screen.findByRole('checkbox', { name });

test('a place that the list has cannot be selected', async () => {
  renderPicker();

  expect(await findPlace('Pizza, Already in this list')).toBeDisabled();
});

test('the selection is sent in its order, and outlasts a failure', async () => {
  const addPlaces = jest.fn().mockReturnValue(NETWORK_FAILURE);
  renderPicker(addPlaces);

  await userEvent.press(await findPlace('Tower'));
  await userEvent.press(await findPlace('Gelato'));
  await userEvent.press(screen.getByRole('button', { name: 'Add 2 places' }));

  await screen.findByText(/couldn’t reach/);
  expect(addPlaces.mock.lastCall[0].body.placeIds).toEqual(['Tower', 'Gelato']);
  expect(await findPlace('Tower')).toBeChecked();
});
