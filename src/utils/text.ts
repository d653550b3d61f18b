/** The server counts code points; `String.length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Whether `text`, once trimmed, is not empty and within `maxLength`. */
export function isValidText(text: string, maxLength: number): boolean {
  const length = countCodePoints(text.trim());
  return length > 0 && length <= maxLength;
}

/** Joins the parts of a subtitle, skipping absent ones. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** A flag, or a character with its marks, skin tone, tags and joined characters. Hermes has no `Intl.Segmenter`. */
const FIRST_GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

export function getInitial(name: string): string {
  return FIRST_GRAPHEME.exec(name)?.[0].toUpperCase() ?? '';
}
