import { buildPlace, FLORENCE } from '../../../../../test/factories';
import { EMPTY_FILTER } from '../../../../stores/placeFilter';
import { groupByCity, sortPlaces } from './cityGroups';
import { createPlaceMatcher } from './placeMatching';

const place = buildPlace({
  title: 'Nonna’s Café',
  category: 'cafe',
  cityName: 'Łódź',
  privateNote: 'Große Terrasse, 寿司 #date_night #Été https://a.example/#menu',
});

test.each([
  [{ text: "nonna's CAFE" }, true],
  [{ text: 'lodz nonnas' }, true],
  [{ text: 'grosse' }, true],
  [{ text: '寿司' }, true],
  [{ text: 'cafe rome' }, false],
  [{ text: '#date #ete' }, true],
  [{ text: '#menu' }, false],
  [{ text: '.*' }, false],
  [{ tags: ['#date_night', '#été'] }, true],
  [{ tags: ['#date'] }, false],
  [{ categories: ['food', 'cafe'] }, true],
  [{ categories: ['food'], text: 'nonna' }, false],
])('the filter %j gives %s', (filter, expected) => {
  expect(createPlaceMatcher({ ...EMPTY_FILTER, ...filter })(place)).toBe(
    expected,
  );
});

test.each([
  ['name', FLORENCE, ['arch', 'Église', 'Zoo']],
  ['distance', FLORENCE, ['Église', 'Zoo', 'arch']],
  ['date', FLORENCE, ['Zoo', 'arch', 'Église']],
  ['distance', null, ['Zoo', 'arch', 'Église']],
])('sorting by %s from %j', (order, origin, expected) => {
  const places = [
    buildPlace({ title: 'Zoo', lat: 44 }),
    buildPlace({ title: 'arch', lat: 45 }),
    buildPlace({ title: 'Église' }),
  ];

  expect(sortPlaces(places, order, origin).map(({ title }) => title)).toEqual(
    expected,
  );
});

test('two distant cities of one name are two groups', () => {
  const places = [
    buildPlace(),
    buildPlace({ lat: 34.2, lng: -79.8 }),
    buildPlace(),
  ];

  expect(groupByCity(places).map(group => group.places.length)).toEqual([2, 1]);
});
