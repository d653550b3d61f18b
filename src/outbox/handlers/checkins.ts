import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

import {
  addCheckinPhoto,
  createCheckin,
  type CheckinSummary,
  type PlanStopDetail,
} from '../../api/generated';
import { MAX_CHECKIN_SEND_DELAY_MS } from '../../config/limits';
import { combinePatches, createPatch } from '../../data/records';
import { i18n } from '../../i18n';
import type { CheckinWrite, OutboxEntry } from '../writes';
import { createPlacePatch, createSectionPatch } from './patches';
import { getFixFields, sendQueuedPhoto } from './queuedPhoto';
import type { WriteHandler } from './WriteHandler';

/** The user is at the place, so the phone's date stands for the place's. */
function buildPendingCheckin({
  write: { checkinId, photo },
  submittedAtMs,
}: OutboxEntry<CheckinWrite>): CheckinSummary {
  return {
    id: checkinId,
    source: 'live',
    photoKey: photo && (photo.photoKey ?? photo.uploadId),
    localDate: format(submittedAtMs, 'yyyy-MM-dd'),
  };
}

/** The check-in is sent before its photo, so that a refused photo does not lose it. */
export const checkinHandler: WriteHandler<CheckinWrite, void> = {
  getQueueKey: ({ place }) => `checkin:${place.id}`,

  async send({ write, submittedAtMs }, context) {
    const { checkinId, place, visit, photo } = write;
    if (visit) {
      await createCheckin({
        path: { place_id: place.id },
        body: {
          ...getFixFields(visit.fix),
          id: checkinId,
          source: 'live',
          isSharedWithFriends: visit.isSharedWithFriends,
          capturedAt: new Date(submittedAtMs).toISOString(),
          sentAt: new Date().toISOString(),
        },
      });
    }
    if (photo) {
      context.updateWrite({ visit: null });
      const path = { checkin_id: checkinId };
      await sendQueuedPhoto(
        {
          photo,
          purpose: 'checkin',
          submittedAtMs,
          attachPhoto: photoKey =>
            addCheckinPhoto({ path, body: { photoKey } }),
        },
        context,
      );
    }
  },

  getPatch(entry) {
    const { place } = entry.write;
    const todayCheckin = buildPendingCheckin(entry);
    const fields = {
      saveKind: 'been',
      nextCheckinAt: startOfDay(addDays(entry.submittedAtMs, 1)).toISOString(),
      todayCheckin,
    } as const;
    const visit = { ...todayCheckin, cityName: place.cityName, place };
    return combinePatches([
      createPlacePatch(place.id, record => ({ ...record, ...fields })),
      createPatch(
        (value): value is PlanStopDetail =>
          'stayMin' in value &&
          'placeId' in value &&
          value.placeId === place.id,
        stop => ({ ...stop, isVisited: true }),
      ),
      createSectionPatch('saved', place, false),
      createSectionPatch('visits', visit, true),
    ]);
  },

  listChanges: ({ place }) => [
    { type: 'place', id: place.id },
    { type: 'saves' },
  ],

  getTimeLimit: () => ({
    durationMs: MAX_CHECKIN_SEND_DELAY_MS,
    code: 'checkin_expired',
  }),

  describe: ({ place: { title }, visit }) =>
    i18n.t(`outbox.writes.${visit ? 'checkin' : 'checkinPhoto'}`, { title }),
};
