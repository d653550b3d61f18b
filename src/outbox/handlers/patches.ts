import type { PlaceSummary, Visit } from '../../api/generated';
import { useSessionStore } from '../../auth/sessionStore';
import {
  applyPatch,
  createPatch,
  createRecordGuard,
  type RecordPatch,
} from '../../data/records';
import type { Page } from '../../data/resources';

/** A page of `myPlacesQuery` or of `visitsQuery`. */
type SectionPage<Item = PlaceSummary | Visit> = Page<Item> & {
  section: string;
};

type NewPlaceFields = Pick<
  PlaceSummary,
  | 'id'
  | 'title'
  | 'category'
  | 'visibility'
  | 'lat'
  | 'lng'
  | 'photoKey'
  | 'cityName'
  | 'privateNote'
>;

const isSectionPage = (value: object): value is SectionPage =>
  'section' in value && 'items' in value;

/** An own place that the server has yet to store. Undefined while signed out. */
export function buildPendingPlace(
  fields: NewPlaceFields,
  submittedAtMs: number,
): PlaceSummary | undefined {
  const owner = useSessionStore.getState().session?.account;
  return (
    owner && {
      ...fields,
      loveCount: 0,
      checkinCount: 0,
      createdAt: new Date(submittedAtMs).toISOString(),
      owner,
      isLoved: false,
      saveKind: null,
      publishAt: null,
    }
  );
}

export function createPlacePatch(
  placeId: string,
  update: (place: PlaceSummary) => PlaceSummary,
): RecordPatch {
  return createPatch(
    createRecordGuard<PlaceSummary>(placeId, 'saveKind'),
    update,
  );
}

/** Adds `record` to a section of My Map, or removes it. */
export function createSectionPatch(
  section: 'saved' | 'private' | 'noted' | 'visits',
  record: PlaceSummary | Visit,
  isMember: boolean,
): RecordPatch {
  return createPatch(
    (value): value is SectionPage =>
      isSectionPage(value) && value.section === section,
    (page, rootPatch) => {
      if (isMember === page.items.some(item => item.id === record.id)) {
        return page;
      }
      const items = isMember
        ? [applyPatch(record, rootPatch), ...page.items]
        : page.items.filter(item => item.id !== record.id);
      return { ...page, items };
    },
  );
}

/** Removes an own place, and the visits to it, from every section of My Map. */
export function createPlaceRemovalPatch(placeId: string): RecordPatch {
  return createPatch(isSectionPage, page => {
    const items = page.items.filter(
      item => ('place' in item ? item.place : item)?.id !== placeId,
    );
    return items.length < page.items.length ? { ...page, items } : page;
  });
}
