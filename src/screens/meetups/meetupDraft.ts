import type { MeetupAudience } from '../../api/generated';

export type MeetupDraft = {
  title: string;
  /** The place's clock time. Null until the user picks one. */
  localStartsAt: string | null;
  durationMin: number;
  audience: MeetupAudience;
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
