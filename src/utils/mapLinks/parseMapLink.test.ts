import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { calculateDistanceM } from '../geo';
import { parseMapLink } from './parseMapLink';

function matchPosition(lat: number, lng: number, digitCount = 5) {
  return {
    lat: expect.closeTo(lat, digitCount),
    lng: expect.closeTo(lng, digitCount),
  };
}

test.each([
  ['43.7731, 11.2560', 43.7731, 11.256],
  ['43.7731,11.2560', 43.7731, 11.256],
  ['(43.7731 11.2560)', 43.7731, 11.256],
  ['43,7731; 11,2560', 43.7731, 11.256],
  ['43,7731, 11,2560', 43.7731, 11.256],
  ['−34.6037, −58.3816', -34.6037, -58.3816],
  ['34.6037° S, 58.3816° W', -34.6037, -58.3816],
  ['11.256E 43.7731N', 43.7731, 11.256],
  ['43°46′30″N\u00a011°15′00″E', 43.775, 11.25],
  ['43°46\'30"N11°15\'00"E', 43.775, 11.25],
  ['S 34° 36.000 W 058° 22.500', -34.6, -58.375],
  // From the Open Location Code specification's test data.
  ['8FVC2222+22', 47.0000625, 8.0000625],
  ['7fg49qcj+2vx', 20.3701125, 2.782234375],
  ['https://plus.codes/8FVC2222+22', 47.0000625, 8.0000625],
  ['geo:43.7731,11.256;u=20', 43.7731, 11.256],
  ['maps.google.com/?q=loc:43.7731+11.256', 43.7731, 11.256],
  [
    'https://www.google.it/maps/search/?api=1&query=43.7731%2C11.256',
    43.7731,
    11.256,
  ],
  [
    'https://www.google.com/maps/dir/?api=1&destination=43.7731,11.256',
    43.7731,
    11.256,
  ],
  [
    "https://www.google.com/maps/place/43%C2%B046'30.0%22N+11%C2%B015'00.0%22E/@43.1,11.1,17z",
    43.775,
    11.25,
  ],
  ['https://maps.apple.com/?daddr=43.7731,11.256&sll=1.5,2.5', 43.7731, 11.256],
  [
    'Meet here: https://osm.org/?mlon=11.256&mlat=43.7731 at six',
    43.7731,
    11.256,
  ],
])('%s is an exact, untitled position', (text, lat, lng) => {
  expect(parseMapLink(text)).toEqual({
    title: null,
    position: matchPosition(lat, lng),
    isApproximate: false,
  });
});

test.each([
  'https://www.google.com/maps/place/Caff%C3%A8+Gilli/@43.7,11.2,15z/data=!3d40.1!4d9.1!8m2!3d43.772!4d11.254',
  'https://maps.apple.com/?q=Caff%C3%A8%20Gilli&ll=43.772,11.254',
  'geo:0,0?q=43.772,11.254(Caff%C3%A8+Gilli)',
  'geo:43.772,11.254?q=Caff%C3%A8+Gilli',
])('%s has a title', text => {
  expect(parseMapLink(text)).toEqual({
    title: 'Caffè Gilli',
    position: matchPosition(43.772, 11.254),
    isApproximate: false,
  });
});

test.each([
  ['https://www.google.com/maps/@43.7731,11.256,17z', 43.7731, 11.256],
  ['https://www.openstreetmap.org/#map=17/43.7731/11.256', 43.7731, 11.256],
  // The example of the OpenStreetMap wiki's Shortlink page.
  ['https://osm.org/go/0EEQjE--', 51.511, 0.055],
  ['https://maps.google.com/?ftid=0x47e66e2964e34e2d:0x1', 48.858, 2.294],
  ['https://maps.google.com/?ftid=0x6b12ae665e892fdd:0x1', -33.857, 151.215],
])('%s is approximate', (text, lat, lng) => {
  const link = parseMapLink(text);

  expect(link?.isApproximate).toBe(true);
  expect(calculateDistanceM(link!.position!, { lat, lng })).toBeLessThan(5000);
});

test.each([
  'https://maps.app.goo.gl/abc123',
  'https://maps.google.com/?cid=123456789',
  'https://maps.google.com/?ftid=0x47e66e2965:0x1',
  'https://www.openstreetmap.org/node/240109189',
  'https://maps.apple.com/?sll=43.7,11.2&q=100%',
  'geo:0,0?q=Via+Roma+1',
  'Q7F4+67 Florence',
])('%s is a link without a position', text => {
  expect(parseMapLink(text)).toMatchObject({ position: null });
});

test.each([
  '',
  'Via Roma 12',
  '12 34',
  '43,7731',
  '95.1, 11.2',
  '43.7 N, 11.2 S',
  '43°61′N 11°15′E',
  'https://example.com/?q=43.7,11.2',
])('%j is not a map link', text => {
  expect(parseMapLink(text)).toBeNull();
});

const sampleDirectory = process.env.IMPORT_SAMPLE_DIRECTORY;

(sampleDirectory ? test : test.skip)('reads the sample links', () => {
  const samples: { text: string; title: string; lat: number; lng: number }[] =
    JSON.parse(readFileSync(join(sampleDirectory!, 'links.json'), 'utf8'));

  expect(samples.map(({ text }) => parseMapLink(text))).toMatchObject(
    samples.map(({ title, lat, lng }) => ({
      title,
      position: lat === null ? null : matchPosition(lat, lng, 6),
    })),
  );
});
