import { v4 as createUuid } from 'uuid';

import type { PlaceSummary } from '../../api/generated';
import { listCachedRecords, listQueries } from '../../data/cache';
import { createRecordGuard, listRecords } from '../../data/records';
import { DETAIL } from '../../data/resources';
import { enqueueWrite } from '../../outbox/actions';
import type { PrivatePlaceValues } from '../../outbox/writes';
import { calculateDistanceM, type Position } from '../../utils/geo';

const MAX_CITY_ESTIMATE_DISTANCE_M = 5_000;

export type PrivatePlaceInput = Omit<PrivatePlaceValues, 'cityName'> & {
  privateNote: string;
};

/** The city of the nearest cached place, or an empty string. */
function estimateCityName(position: Position): string {
  const places = listCachedRecords(
    (value): value is PlaceSummary => 'saveKind' in value && 'lat' in value,
  );
  let nearest = { cityName: '', distanceM: MAX_CITY_ESTIMATE_DISTANCE_M };
  for (const place of places) {
    const distanceM = calculateDistanceM(position, place);
    if (place.cityName && distanceM < nearest.distanceM) {
      nearest = { cityName: place.cityName, distanceM };
    }
  }
  return nearest.cityName;
}

export function createPrivatePlace({
  privateNote,
  ...fields
}: PrivatePlaceInput): void {
  enqueueWrite({
    type: 'createPrivatePlace',
    placeId: createUuid(),
    values: { ...fields, cityName: estimateCityName(fields) },
    privateNote,
  });
}

export function updatePrivatePlace(
  place: PlaceSummary,
  { privateNote, ...fields }: PrivatePlaceInput,
): void {
  const values = { ...fields, cityName: estimateCityName(fields) };
  enqueueWrite({ type: 'updatePrivatePlace', placeId: place.id, values });
  savePrivateNote(place, privateNote);
}

/** An empty `text` deletes the note. */
export function savePrivateNote(place: PlaceSummary, text: string): void {
  if (text !== (place.privateNote ?? '')) {
    enqueueWrite({ type: 'privateNote', place, text });
  }
}

/** Whether deleting `place` would take a visit or a stop of a stored plan with it. */
export function hasDependentRecords({
  id,
  checkinCount,
  saveKind,
}: PlaceSummary): boolean {
  const plans = listQueries()
    .filter(
      ({ queryKey: [type, , name] }) => type === 'plan' && name === DETAIL,
    )
    .map(query => query.state.data);
  return (
    checkinCount > 0 ||
    saveKind === 'been' ||
    listRecords(plans, createRecordGuard<PlaceSummary>(id, 'saveKind')).length >
      0
  );
}
