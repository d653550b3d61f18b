import type { PlaceSummary } from '../../api/generated';
import {
  createPatch,
  createRecordGuard,
  type RecordPatch,
} from '../../data/records';
import type { Page } from '../../data/resources';

/** A page of `myPlacesQuery`. */
type SectionPage = Page<PlaceSummary> & { section: string };

export function createPlacePatch(
  placeId: string,
  update: (place: PlaceSummary) => PlaceSummary,
): RecordPatch {
  return createPatch(
    createRecordGuard<PlaceSummary>(placeId, 'saveKind'),
    update,
  );
}

/** Adds `place` to a section of My Map, or removes it. */
export function createSectionPatch(
  section: 'saved' | 'been' | 'private',
  place: PlaceSummary,
  isMember: boolean,
): RecordPatch {
  return createPatch(
    (value): value is SectionPage =>
      'section' in value && value.section === section && 'items' in value,
    page => {
      const otherItems = page.items.filter(item => item.id !== place.id);
      if (isMember === otherItems.length < page.items.length) {
        return page;
      }
      return { ...page, items: isMember ? [place, ...otherItems] : otherItems };
    },
  );
}
