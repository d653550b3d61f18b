import type { PlaceSummary } from '../../../../api/generated';
import type { PlaceFilter } from '../../../../stores/placeFilter';
import { getTags, parseTags } from '../../../../utils/tags';

const NON_ASCII_PATTERN = /[^ -~\s]/;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other marks spell words. */
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u0652]/g;
/** Letters that have no decomposition. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Ignores case, accents and apostrophes. Hermes normalizes through the platform, so ASCII skips it. */
export function foldText(text: string): string {
  const plainText = text.toLowerCase().replace(/['’ʼ]/g, '');
  return NON_ASCII_PATTERN.test(plainText)
    ? plainText
        .normalize('NFKD')
        .replace(ACCENT_PATTERN, '')
        .replace(/[ßøæœłđıς]/g, letter => BASE_LETTERS[letter]!)
    : plainText;
}

const searchTexts = new WeakMap<PlaceSummary, string>();

/** It starts with the title, so it is also the sort key for names. */
export function getSearchText(place: PlaceSummary): string {
  let text = searchTexts.get(place);
  if (text === undefined) {
    text = foldText(
      `${place.title}\n${place.cityName}\n${place.privateNote ?? ''}`,
    );
    searchTexts.set(place, text);
  }
  return text;
}

export function isFilterSet({ text, categories, tags }: PlaceFilter): boolean {
  return text.trim() !== '' || categories.length > 0 || tags.length > 0;
}

/** `context` is further text that counts as the place's, such as the name of its list. */
export type PlaceMatcher = (
  place: PlaceSummary | null,
  context?: string,
) => boolean;

/** A null place matches by `context` alone. A typed `#word` matches the start of a tag. */
export function createPlaceMatcher({
  text,
  categories,
  tags,
}: PlaceFilter): PlaceMatcher {
  const words = foldText(text).split(/\s+/).filter(Boolean);
  const tagPrefixes = words.filter(word => parseTags(word)[0] === word);
  const needsTags = tags.length > 0 || tagPrefixes.length > 0;

  return (place, context) => {
    if (
      categories.length > 0 &&
      !(place && categories.includes(place.category))
    ) {
      return false;
    }
    const searchText =
      (place ? getSearchText(place) : '') +
      (context ? `\n${foldText(context)}` : '');
    const placeTags = place && needsTags ? getTags(place) : [];
    return (
      words.every(word => searchText.includes(word)) &&
      tags.every(tag => placeTags.includes(tag)) &&
      tagPrefixes.every(prefix =>
        placeTags.some(tag => foldText(tag).startsWith(prefix)),
      )
    );
  };
}
