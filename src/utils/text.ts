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
