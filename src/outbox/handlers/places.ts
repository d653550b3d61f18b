import { AppError, ignoreNotFound } from '../../api/errors';
import {
  createPlace,
  deletePlace,
  getPlace,
  type PlaceSummary,
} from '../../api/generated';
import { useSessionStore } from '../../auth/sessionStore';
import { MAX_SEND_DELAY_MS } from '../../config/limits';
import { removeResource } from '../../data/changes';
import { i18n } from '../../i18n';
import type {
  CreatePlaceWrite,
  DeletePlaceWrite,
  OutboxEntry,
} from '../writes';
import { createSectionPatch } from './patches';
import { sendQueuedPhoto } from './queuedPhoto';
import type { WriteHandler } from './WriteHandler';

/** Until the photo is uploaded, its `uploadId` serves as `photoKey`, which `Photo` resolves. */
function buildPendingPlace({
  write,
  submittedAtMs,
}: OutboxEntry<CreatePlaceWrite>): PlaceSummary | undefined {
  const { placeId: id, title, category, visibility, photo } = write;
  const owner = useSessionStore.getState().session?.account;
  return (
    owner && {
      id,
      title,
      category,
      visibility,
      lat: photo.fix.lat,
      lng: photo.fix.lng,
      photoKey: photo.photoKey ?? photo.uploadId,
      cityName: '',
      loveCount: 0,
      checkinCount: 0,
      createdAt: new Date(submittedAtMs).toISOString(),
      owner,
      isLoved: false,
      saveKind: null,
      privateNote: null,
      publishAt: null,
    }
  );
}

export const createPlaceHandler: WriteHandler<CreatePlaceWrite, void> = {
  getQueueKey: ({ placeId }) => placeId,

  async send({ write, submittedAtMs, wasAttempted }, context) {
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
    const { publishDelayMin } = write;
    await sendQueuedPhoto(
      {
        photo,
        purpose: visibility,
        submittedAtMs,
        attachPhoto: photoKey =>
          createPlace({ body: { ...body, publishDelayMin, photoKey } }),
      },
      context,
    );
  },

  getPatch(entry) {
    const place = buildPendingPlace(entry);
    return place?.visibility === 'private'
      ? createSectionPatch('private', place, true)
      : null;
  },

  listChanges: () => [{ type: 'own_places' }],

  getTimeLimit: ({ visibility }) =>
    visibility === 'public'
      ? { durationMs: MAX_SEND_DELAY_MS, code: 'send_expired' }
      : null,

  describe: ({ title }) => title,
};

/** The result is whether the server held the place. */
export const deletePlaceHandler: WriteHandler<DeletePlaceWrite, boolean> = {
  getQueueKey: ({ placeId }) => placeId,

  async send({ write: { placeId } }) {
    const path = { place_id: placeId };
    const response = await deletePlace({ path }).catch(ignoreNotFound);
    removeResource(placeId);
    return !!response;
  },

  listChanges: () => [{ type: 'own_places' }],

  describe: ({ title }) => i18n.t('outbox.writes.deletePlace', { title }),
};
