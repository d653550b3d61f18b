import {
  addListVote,
  addLove,
  removeListVote,
  removeLove,
  savePlace,
  setNotificationPreference,
  unsavePlace,
  type ListEntry,
  type NotificationPreference,
  type SaveResult,
} from '../../api/generated';
import { combinePatches, createPatch } from '../../data/records';
import { i18n } from '../../i18n';
import type {
  LoveWrite,
  PreferenceWrite,
  SaveWrite,
  VoteWrite,
} from '../writes';
import { createPlacePatch, createSectionPatch } from './patches';
import type { WriteHandler } from './WriteHandler';

export const saveHandler: WriteHandler<SaveWrite, SaveResult> = {
  // One queue for all places: at the save limit, a removal must precede the next save.
  getQueueKey: () => 'saves',
  getToggleKey: ({ place }) => place.id,

  async send({ write: { place, isSaved } }) {
    const path = { place_id: place.id };
    if (isSaved) {
      return (await savePlace({ path })).data;
    }
    await unsavePlace({ path });
    return { isFirstSave: false };
  },

  getPatch({ write: { place, isSaved } }) {
    const saveKind = isSaved ? 'saved' : null;
    return combinePatches([
      createPlacePatch(place.id, record =>
        record.saveKind === 'been' ? record : { ...record, saveKind },
      ),
      createSectionPatch('saved', { ...place, saveKind }, isSaved),
    ]);
  },

  listChanges: ({ place }) => [
    { type: 'place', id: place.id },
    { type: 'saves' },
  ],

  describe: ({ place: { title }, isSaved }) =>
    i18n.t(`outbox.writes.${isSaved ? 'save' : 'unsave'}`, { title }),
};

export const loveHandler: WriteHandler<LoveWrite> = {
  getQueueKey: ({ placeId }) => `love:${placeId}`,
  getToggleKey: ({ placeId }) => placeId,

  send: ({ write: { placeId, isLoved } }) =>
    (isLoved ? addLove : removeLove)({ path: { place_id: placeId } }),

  getPatch: ({ write: { placeId, isLoved } }) =>
    createPlacePatch(placeId, place => ({
      ...place,
      isLoved,
      loveCount: place.loveCount + Number(isLoved) - Number(place.isLoved),
    })),

  listChanges: ({ placeId }) => [{ type: 'place', id: placeId }],

  describe: ({ title, isLoved }) =>
    i18n.t(`outbox.writes.${isLoved ? 'love' : 'unlove'}`, { title }),
};

export const voteHandler: WriteHandler<VoteWrite> = {
  getQueueKey: ({ listId }) => listId,
  getToggleKey: ({ listId, placeId }) => `${listId}:${placeId}`,

  send: ({ write: { listId, placeId, hasVoted } }) =>
    (hasVoted ? addListVote : removeListVote)({
      path: { list_id: listId, place_id: placeId },
    }),

  getPatch: ({ write: { listId, placeId, hasVoted } }) =>
    createPatch(
      (value): value is ListEntry =>
        'hasVoted' in value &&
        (value as ListEntry).listId === listId &&
        (value as ListEntry).place.id === placeId,
      entry => ({
        ...entry,
        hasVoted,
        voteCount: entry.voteCount + Number(hasVoted) - Number(entry.hasVoted),
      }),
    ),

  listChanges: ({ listId }) => [{ type: 'list', id: listId }],

  describe: ({ title, hasVoted }) =>
    i18n.t(`outbox.writes.${hasVoted ? 'vote' : 'unvote'}`, { title }),
};

export const preferenceHandler: WriteHandler<PreferenceWrite> = {
  getQueueKey: ({ notificationType }) => notificationType,
  getToggleKey: ({ notificationType }) => notificationType,

  send: ({ write: { notificationType, isEnabled } }) =>
    setNotificationPreference({
      path: { notification_type: notificationType },
      body: { isEnabled },
    }),

  getPatch: ({ write: { notificationType, isEnabled } }) =>
    createPatch(
      (value): value is NotificationPreference =>
        'isEnabled' in value &&
        'type' in value &&
        value.type === notificationType,
      preference => ({ ...preference, isEnabled }),
    ),

  listChanges: () => [{ type: 'account' }],

  describe: () => i18n.t('outbox.writes.preference'),
};
