/** The server counts code points; `String.length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Whitespace and zero-width characters, which the server does not count as text. */
const BLANK_PATTERN =
  /^[\s\u0085\u00ad\u200b-\u200f\u2060-\u2064\u2800\u3164\ufeff]*$/;
/** NUL and unpaired surrogates, which the server refuses. */
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;

/** `text` as it is sent: trimmed, and without characters that cannot be stored. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_PATTERN, '').trim();
}

export function isBlankText(text: string): boolean {
  return BLANK_PATTERN.test(cleanText(text));
}

/** Whether `text` has a visible character, and is within `maxLength` once trimmed. */
export function isValidText(text: string, maxLength: number): boolean {
  return !isBlankText(text) && countCodePoints(text.trim()) <= maxLength;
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
