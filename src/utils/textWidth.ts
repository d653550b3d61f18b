/** Advance widths of the bold typeface in em, rounded up by class of character. */
const WIDTH_CLASSES = [
  [/[ .,:'’!|ijlI]/, 0.3],
  [/[frt1()-]/, 0.43],
  [/[mwMW@%]/, 1],
  [/[a-zß-ÿ]/, 0.63],
  [/[!-\u052f]/, 0.76],
] as const;
/** Other scripts and emoji. */
const DEFAULT_WIDTH = 1.2;

/** For layout that must be decided before rendering, such as which map labels fit. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthEm = [...text].reduce(
    (total, character) =>
      total +
      (WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ??
        DEFAULT_WIDTH),
    0,
  );
  return Math.ceil(widthEm * fontSize);
}
