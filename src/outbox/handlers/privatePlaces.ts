import {
  createPlace,
  setPrivateNote,
  updatePlace,
  type PlaceSummary,
} from '../../api/generated';
import { combinePatches } from '../../data/records';
import { i18n } from '../../i18n';
import type {
  CreatePrivatePlaceWrite,
  OutboxEntry,
  PrivateNoteWrite,
  PrivatePlaceValues,
  UpdatePrivatePlaceWrite,
} from '../writes';
import {
  buildPendingPlace,
  createPlacePatch,
  createSectionPatch,
} from './patches';
import type { WriteHandler } from './WriteHandler';

function getRequestValues({ title, category, lat, lng }: PrivatePlaceValues) {
  return { title, category, lat, lng };
}

export function buildPendingPrivatePlace({
  write: { placeId: id, values, privateNote },
  submittedAtMs,
}: OutboxEntry<CreatePrivatePlaceWrite>): PlaceSummary | undefined {
  return buildPendingPlace(
    {
      ...values,
      id,
      visibility: 'private',
      photoKey: null,
      privateNote: privateNote || null,
    },
    submittedAtMs,
  );
}

/** Every write to a place has its id as the queue key, so none overtakes the creation. */
export const createPrivatePlaceHandler: WriteHandler<CreatePrivatePlaceWrite> =
  {
    getQueueKey: ({ placeId }) => placeId,

    send: ({ write: { placeId: id, values, privateNote } }) =>
      createPlace({
        body: {
          ...getRequestValues(values),
          id,
          visibility: 'private',
          privateNote,
        },
      }),

    getPatch(entry) {
      const place = buildPendingPrivatePlace(entry);
      return place ? createSectionPatch('private', place, true) : null;
    },

    listChanges: ({ placeId: id }) => [{ type: 'own_places', id }],

    describe: ({ values: { title } }) =>
      i18n.t('outbox.writes.createPrivatePlace', { title }),
  };

export const updatePrivatePlaceHandler: WriteHandler<UpdatePrivatePlaceWrite> =
  {
    getQueueKey: ({ placeId }) => placeId,
    getToggleKey: ({ placeId }) => placeId,

    send: ({ write: { placeId, values } }) =>
      updatePlace({
        path: { place_id: placeId },
        body: getRequestValues(values),
      }),

    getPatch: ({ write: { placeId, values } }) =>
      createPlacePatch(placeId, place => ({ ...place, ...values })),

    listChanges: ({ placeId: id }) => [
      { type: 'place', id },
      { type: 'own_places', id },
    ],

    describe: ({ values: { title } }) =>
      i18n.t('outbox.writes.updatePrivatePlace', { title }),
  };

export const privateNoteHandler: WriteHandler<PrivateNoteWrite> = {
  getQueueKey: ({ place }) => place.id,
  getToggleKey: ({ place }) => place.id,

  send: ({ write: { place, text } }) =>
    setPrivateNote({ path: { place_id: place.id }, body: { text } }),

  getPatch: ({ write: { place, text } }) =>
    combinePatches([
      createPlacePatch(place.id, record => ({
        ...record,
        privateNote: text || null,
      })),
      createSectionPatch(
        'noted',
        place,
        text !== '' && place.visibility === 'public',
      ),
    ]),

  listChanges: ({ place: { id, visibility } }) => [
    { type: 'place', id },
    visibility === 'private' ? { type: 'own_places', id } : { type: 'saves' },
  ],

  describe: ({ place: { title } }) =>
    i18n.t('outbox.writes.privateNote', { title }),
};
