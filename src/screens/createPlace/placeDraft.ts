import type { Category, Visibility } from '../../api/generated';
import { createPersistedAccountStore } from '../../stores/accountStores';

export type PlaceDraft = {
  title: string;
  category: Category | null;
  note: string;
  /** Null until the user chooses. The default depends on the capture's fix. */
  visibility: Visibility | null;
};

export type Audience = { visibility: Visibility; isDelayed: boolean };

export const EMPTY_DRAFT: PlaceDraft = {
  title: '',
  category: null,
  note: '',
  visibility: null,
};

export const usePublishPreferences = createPersistedAccountStore('publish', {
  isDelayed: false,
});
