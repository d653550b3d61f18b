import type { Category } from '../../api/generated';
import type { IconName } from '../common/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  viewpoint: 'telescope-outline',
  cafe: 'cafe-outline',
  study: 'book-outline',
  hidden: 'key-outline',
  photo: 'aperture-outline',
  food: 'restaurant-outline',
  nature: 'leaf-outline',
  other: 'ellipsis-horizontal',
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS) as Category[];

/** For a picture of the place, where the ellipsis of `other` would read as a menu. */
export function getFilledCategoryIcon(category: Category): IconName {
  return category === 'other'
    ? 'location'
    : (CATEGORY_ICONS[category].replace('-outline', '') as IconName);
}

/** The order of the filter chips. The first two are always visible. */
export const FILTER_CATEGORIES = [
  ...new Set<Category>(['cafe', 'food', ...CATEGORIES]),
];
