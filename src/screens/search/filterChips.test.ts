import { buildAnswer } from '../../../test/planFactories';
import { listFilterChips } from './filterChips';

test.each([
  ['Positano', null, 'Italy', 'Positano, Italy'],
  ['Paris', 'Texas', 'United States', 'Paris, Texas, United States'],
  ['Singapore', null, 'Singapore', 'Singapore'],
])(
  'the chip of %s names its country once',
  (name, regionName, countryName, label) => {
    const city = {
      id: 1,
      name,
      regionName,
      countryCode: '',
      countryName,
      lat: 0,
      lng: 0,
      timeZone: 'UTC',
    };

    expect(
      listFilterChips(buildAnswer({ city }).interpretation, false),
    ).toContainEqual({ label, removal: { filter: 'city' } });
  },
);
