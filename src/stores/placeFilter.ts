import type { Category } from '../api/generated';
import {
  createAccountStore,
  createPersistedAccountStore,
} from './accountStores';

/** A place matches every word of `text`, one of `categories` and every one of `tags`. */
export type PlaceFilter = {
  text: string;
  categories: Category[];
  tags: string[];
  /** `YYYY-MM`. It applies to visits only. */
  month: string | null;
};

export type PlaceOrder = 'distance' | 'date' | 'name';

export const EMPTY_FILTER: PlaceFilter = {
  text: '',
  categories: [],
  tags: [],
  month: null,
};

/** Shared by the tabs of My Map, and by its list and its markers. */
export const usePlaceFilter = createAccountStore(EMPTY_FILTER);

export const usePlaceOrder = createPersistedAccountStore<{ order: PlaceOrder }>(
  'placeOrder',
  {
    order: 'distance',
  },
);

export function clearPlaceFilter(): void {
  usePlaceFilter.setState(EMPTY_FILTER);
}
