import type { UserSummary } from '../api/generated';
import { createAccountStore } from './accountStores';
import { useMapStore } from './map';

/** While `owner` is set, Area mode shows that user's areas only. */
export const useHighlightedOwnerStore = createAccountStore<{
  owner: UserSummary | null;
}>({ owner: null });

export function setHighlightedOwner(owner: UserSummary | null): void {
  useHighlightedOwnerStore.setState({ owner });
}

useMapStore.subscribe((state, previousState) => {
  if (previousState.mode === 'areas' && state.mode !== 'areas') {
    setHighlightedOwner(null);
  }
});
