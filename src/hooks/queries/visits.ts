import {
  deleteCheckinPhoto,
  listOfflineVisits,
  listVisits,
  type Visit,
} from '../../api/generated';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { revalidatePage } from '../../data/conditionalRequests';
import { definePagedQuery, type Definition } from '../../data/resources';
import { getId, usePagedResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';

const VISITS: Definition = {
  type: 'saves',
  name: 'visits',
  refresh: 'event',
  isStored: true,
};

/** Latest first. The first page holds the whole history, so that it can be filtered offline. */
export const visitsQuery = () =>
  definePagedQuery<Visit>({
    ...VISITS,
    async request(cursor, signal) {
      if (cursor) {
        return listVisits({ query: { cursor, limit: MAX_PAGE_SIZE }, signal });
      }
      const page = await revalidatePage(VISITS, options =>
        listOfflineVisits({ ...options, signal }),
      );
      // The outbox's patches find the page by its `section`.
      return { data: { ...page, section: 'visits' } };
    },
  });

export function useVisits() {
  return usePagedResource(visitsQuery(), getId);
}

export function useDeleteVisitPhoto(checkinId: string) {
  return useResourceMutation({
    request: () => deleteCheckinPhoto({ path: { checkin_id: checkinId } }),
    changes: [{ type: 'saves' }],
  });
}
