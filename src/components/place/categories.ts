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
