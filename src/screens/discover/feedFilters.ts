import type { Category, OwnerScope } from '../../api/generated';
import { createAccountStore } from '../../stores/accountStores';
import type { Position } from '../../utils/geo';

type FeedFilters = {
  categories: Category[];
  scope: OwnerScope;
  /** Replaces the user's position as the feed's origin. */
  city: (Position & { name: string }) | null;
};

export const useFeedFilters = createAccountStore<FeedFilters>({
  categories: [],
  scope: 'all',
  city: null,
});
