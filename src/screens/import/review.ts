import type { PlaceLocation, PreviewPlace } from '../../api/generated';
import type { ImportBatch } from '../../hooks/queries/imports';
import type { Position } from '../../utils/geo';

const MAX_BATCH_PLACE_COUNT = 500;
/** In UTF-16 units of at most 3 bytes each, which keeps a batch under the 1 MiB body limit. */
const MAX_BATCH_LENGTH = 300_000;

export type ReviewGroup = 'ready' | 'unlocated' | 'duplicates';

export type Review = {
  ready: (PreviewPlace & Position)[];
  unlocated: PreviewPlace[];
  duplicates: PreviewPlace[];
  /** Per place to import, its record from each file. The server merges those of one batch. */
  recordGroups: PreviewPlace[][];
};

export function isLocated(
  place: PreviewPlace,
): place is PreviewPlace & Position {
  return place.lat !== null && !place.isApproximate;
}

/** Counts a place once, however many files hold it. */
export function buildReview(
  places: readonly PreviewPlace[],
  locations: Record<string, PlaceLocation>,
): Review {
  const recordsByFingerprint = new Map<string, PreviewPlace[]>();
  for (const place of places) {
    const records = recordsByFingerprint.get(place.fingerprint) ?? [];
    // Only the first record was shown in the editor; the others still add their notes.
    const location = records.length === 0 && locations[place.fingerprint];
    records.push(
      location ? { ...place, ...location, isApproximate: false } : place,
    );
    recordsByFingerprint.set(place.fingerprint, records);
  }

  const review: Review = {
    ready: [],
    unlocated: [],
    duplicates: [],
    recordGroups: [],
  };
  for (const records of recordsByFingerprint.values()) {
    const place = records.find(isLocated) ?? records[0]!;
    if (place.isDuplicate) {
      review.duplicates.push(place);
      continue;
    }
    review.recordGroups.push(records);
    if (isLocated(place)) {
      review.ready.push(place);
    } else {
      review.unlocated.push(place);
    }
  }
  return review;
}

export function splitIntoBatches(
  recordGroups: readonly PreviewPlace[][],
): ImportBatch[] {
  const batches: ImportBatch[] = [];
  let length = 0;
  // The server looks up each city once per batch.
  const sortedGroups = [...recordGroups].sort((first, second) => {
    const [a, b] = [first[0]?.cityName ?? '', second[0]?.cityName ?? ''];
    return a < b ? -1 : Number(a > b);
  });
  for (const records of sortedGroups) {
    const recordsLength = JSON.stringify(records).length;
    let batch = batches.at(-1);
    if (
      !batch ||
      batch.places.length >= MAX_BATCH_PLACE_COUNT ||
      length + recordsLength > MAX_BATCH_LENGTH
    ) {
      batch = { places: [], placeCount: 0 };
      batches.push(batch);
      length = 0;
    }
    batch.places.push(...records);
    batch.placeCount += 1;
    length += recordsLength;
  }
  return batches;
}
