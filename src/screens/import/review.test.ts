import { buildPreviewPlace } from '../../../test/importFactories';
import { buildReview, splitIntoBatches } from './review';

const UNLOCATED = { lat: null, lng: null };

test('a place in two files counts once, with its exact position', () => {
  const listed = buildPreviewPlace({ isApproximate: true });
  const starred = buildPreviewPlace();

  expect(buildReview([listed, starred], {})).toEqual({
    ready: [starred],
    unlocated: [],
    duplicates: [],
    recordGroups: [[listed, starred]],
  });
});

test('a duplicate is not sent', () => {
  const review = buildReview([buildPreviewPlace({ isDuplicate: true })], {});

  expect([review.duplicates.length, review.recordGroups]).toEqual([1, []]);
});

test('a placed row becomes ready and keeps its fingerprint', () => {
  const place = buildPreviewPlace(UNLOCATED);
  const location = {
    lat: 1,
    lng: 2,
    title: 'Gilli',
    category: 'cafe' as const,
    privateNote: '',
  };

  expect(buildReview([place], { [place.fingerprint]: location }).ready).toEqual(
    [{ ...place, ...location }],
  );
});

test('batches keep the records of one place together', () => {
  const place = buildPreviewPlace();
  const groups = Array.from({ length: 400 }, () => [place, place, place]);

  expect(
    splitIntoBatches(groups).map(batch => [
      batch.placeCount,
      batch.places.length,
    ]),
  ).toEqual([
    [167, 501],
    [167, 501],
    [66, 198],
  ]);
});

test('batches keep the places of one city together', () => {
  const groups = ['Rome', 'Pisa', 'Rome'].map(cityName => [
    buildPreviewPlace({ cityName }),
  ]);

  expect(splitIntoBatches(groups)[0]?.places).toMatchObject(
    ['Pisa', 'Rome', 'Rome'].map(cityName => ({ cityName })),
  );
});

test('batches of long notes stay under the body limit', () => {
  const place = buildPreviewPlace({ privateNote: '語'.repeat(5_000) });

  const batches = splitIntoBatches(Array.from({ length: 200 }, () => [place]));

  for (const { places } of batches) {
    expect(Buffer.byteLength(JSON.stringify({ places }))).toBeLessThan(2 ** 20);
  }
  expect(batches.flatMap(batch => batch.places)).toHaveLength(200);
});
