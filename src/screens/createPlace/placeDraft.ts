import type { Category, Visibility } from '../../api/generated';

export type PlaceDraft = {
  title: string;
  category: Category | null;
  note: string;
  visibility: Visibility;
};

export const EMPTY_DRAFT: PlaceDraft = {
  title: '',
  category: null,
  note: '',
  visibility: 'public',
};
