import { format } from 'date-fns/format';

import { AppError, ignoreNotFound } from '../../api/errors';
import {
  createPlace,
  deletePlace,
  getPlace,
  type PlaceSummary,
} from '../../api/generated';
import { MAX_SEND_DELAY_MS } from '../../config/limits';
import { removeResource } from '../../data/changes';
import { combinePatches } from '../../data/records';
import { i18n } from '../../i18n';
import type {
  CreatePlaceWrite,
  DeletePlaceWrite,
  OutboxEntry,
} from '../writes';
import {
  buildPendingPlace,
  createPlaceRemovalPatch,
  createSectionPatch,
} from './patches';
import { sendQueuedPhoto } from './queuedPhoto';
import type { SendContext, WriteHandler } from './WriteHandler';

/** Until the photo is uploaded, its `uploadId` serves as `photoKey`, which `Photo` resolves. */
function buildCapturedPlace({
  write,
  submittedAtMs,
}: OutboxEntry<CreatePlaceWrite>): PlaceSummary | undefined {
  const { placeId: id, title, category, visibility, photo } = write;
  const { lat, lng } = photo.fix;
  return buildPendingPlace(
    {
      id,
      title,
      category,
      visibility,
      lat,
      lng,
      photoKey: photo.photoKey ?? photo.uploadId,
      cityName: '',
      privateNote: write.privateNote ?? null,
    },
    submittedAtMs,
  );
}

async function sendPlace(
  { write, submittedAtMs, wasAttempted }: OutboxEntry<CreatePlaceWrite>,
  context: SendContext<CreatePlaceWrite>,
): Promise<void> {
  const { placeId: id, title, category, note, visibility, photo } = write;
  const path = { place_id: id };
  if (wasAttempted && (await getPlace({ path }).catch(ignoreNotFound))) {
    return;
  }
  if (
    visibility === 'public' &&
    Date.now() > submittedAtMs + MAX_SEND_DELAY_MS
  ) {
    throw new AppError('send_expired');
  }
  const { lat, lng } = photo.fix;
  const body = { id, title, category, note, visibility, lat, lng };
  const { publishDelayMin, privateNote } = write;
  await sendQueuedPhoto(
    {
      photo,
      purpose: visibility,
      submittedAtMs,
      attachPhoto: photoKey =>
        createPlace({
          body: { ...body, publishDelayMin, privateNote, photoKey },
        }),
    },
    context,
  );
}

/** Resolves to whether the server held the place. */
async function sendDeletion(placeId: string): Promise<boolean> {
  const path = { place_id: placeId };
  const response = await deletePlace({ path }).catch(ignoreNotFound);
  removeResource(placeId);
  return !!response;
}

export const createPlaceHandler: WriteHandler<CreatePlaceWrite, void> = {
  getQueueKey: ({ placeId }) => placeId,

  async send(entry, context) {
    await sendPlace(entry, context);
    // Throws if the entry was discarded meanwhile, in which case the replaced place stays.
    context.updateWrite({});
    if (entry.write.replacedPlaceId) {
      await sendDeletion(entry.write.replacedPlaceId);
    }
  },

  getPatch(entry) {
    const { replacedPlaceId, photo } = entry.write;
    const place = buildCapturedPlace(entry);
    if (!place) {
      return null;
    }
    const { id, photoKey, cityName } = place;
    const localDate = format(photo.capturedAtMs, 'yyyy-MM-dd');
    return combinePatches([
      createSectionPatch(
        'visits',
        { id, source: 'place', photoKey, localDate, cityName, place },
        true,
      ),
      ...(place.visibility === 'private'
        ? [createSectionPatch('private', place, true)]
        : []),
      ...(replacedPlaceId ? [createPlaceRemovalPatch(replacedPlaceId)] : []),
    ]);
  },

  listChanges: ({ placeId: id }) => [{ type: 'own_places', id }],

  getTimeLimit: ({ visibility }) =>
    visibility === 'public'
      ? { durationMs: MAX_SEND_DELAY_MS, code: 'send_expired' }
      : null,

  describe: ({ title }) => title,
};

/** The result is whether the server held the place. */
export const deletePlaceHandler: WriteHandler<DeletePlaceWrite, boolean> = {
  getQueueKey: ({ placeId }) => placeId,

  send: ({ write }) => sendDeletion(write.placeId),

  getPatch: ({ write }) => createPlaceRemovalPatch(write.placeId),

  listChanges: ({ placeId: id }) => [{ type: 'own_places', id }],

  describe: ({ title }) => i18n.t('outbox.writes.deletePlace', { title }),
};
