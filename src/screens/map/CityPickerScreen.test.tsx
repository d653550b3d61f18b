import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { useLastCameraStore } from '../../stores/map';
import { CityPickerScreen } from './CityPickerScreen';

beforeEach(() => jest.useFakeTimers());

const SANTA_CROCE = {
  id: 1,
  name: 'Santa Croce',
  regionName: null,
  countryCode: 'IT',
  countryName: 'Italy',
  nearbyCityName: 'Trieste',
  lat: 45.73,
  lng: 13.69,
  timeZone: 'Europe/Rome',
};

async function searchCities(cities: object[]) {
  const rendered = renderScreen(<CityPickerScreen />, {
    responses: { 'GET /cities': cities },
  });
  await userEvent.type(screen.getByLabelText('Search for a city'), 'santa');
  return rendered;
}

test('a namesake shows the city that it is near', async () => {
  await searchCities([SANTA_CROCE]);

  expect(await screen.findByText('Near Trieste · Italy')).toBeOnTheScreen();
});

test('the search sends the rounded map center', async () => {
  useLastCameraStore.setState({
    camera: { lat: 43.7696, lng: 11.2558, zoom: 13 },
  });
  const { requests } = await searchCities([]);

  await screen.findByText('No town by that name');

  expect(String(requests.at(-1)?.query)).toBe('text=santa&lat=43.8&lng=11.3');
});
