import type { MeetupAudience, PlaceSummary } from '../../api/generated';

export type MeetupDraft = {
  title: string;
  /** The place's clock time. Null until the user picks one. */
  localStartsAt: string | null;
  durationMin: number;
  audience: MeetupAudience;
};

/** The meetup's place, and the clock times there. */
export type MeetupVenue = {
  /** Null if its owner is in a block with the host. `fallbackTitle` then names it. */
  place: PlaceSummary | null;
  fallbackTitle?: string;
  subtitle?: string;
  /** The start that the form shows until the user picks one. */
  defaultLocalStartsAt: string;
  localNow: string;
  /** Absent if the place cannot be changed. */
  onChange?(): void;
};

export function createDraft(listId?: string): MeetupDraft {
  return {
    title: '',
    localStartsAt: null,
    durationMin: 120,
    audience: listId ? 'invited' : 'public',
  };
}

export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];
}
