import { createPersistedAccountStore } from '../../stores/accountStores';

const MAX_RECENT_SEARCH_COUNT = 5;

export const useRecentSearches = createPersistedAccountStore<{
  texts: string[];
}>('recentSearches', { texts: [] });

export function addRecentSearch(text: string): void {
  useRecentSearches.setState(({ texts }) => ({
    texts: [
      text,
      ...texts.filter(other => other.toLowerCase() !== text.toLowerCase()),
    ].slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ texts: [] });
}
