export type MeetupDraft = {
  title: string;
  /** The place's clock time. Null until the user picks one. */
  localStartsAt: string | null;
  durationMin: number;
};

export const EMPTY_DRAFT: MeetupDraft = {
  title: '',
  localStartsAt: null,
  durationMin: 120,
};
