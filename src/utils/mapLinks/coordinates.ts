import type { Position } from '../geo';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Captures the leading hemisphere, sign, degrees, minutes, seconds and trailing hemisphere.
const ANGLE_PATTERN = new RegExp(
  `^([NSEW])? ?([+-])?(${NUMBER})` +
    `(?:(?: ?° ?| )(${NUMBER})(?:(?: ?' ?| )(${NUMBER}) ?(?:"|'')?| ?')?| ?°)?` +
    ' ?([NSEW])?$',
);
const MAX_PAIR_LENGTH = 80;

type Angle = { degrees: number; hemisphere: string };

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(3, 6)
    .map(part => Number((part ?? '0').replace(',', '.')));
  const hemisphere = (match[1] ?? '') + (match[6] ?? '');
  const isInvalid =
    hemisphere.length > 1 ||
    Math.max(minutes, seconds) >= 60 ||
    (match[4] !== undefined && !Number.isInteger(degrees)) ||
    (match[2] === '-' && /[NE]/.test(hemisphere));
  const sign = match[2] === '-' || /[SW]/.test(hemisphere) ? -1 : 1;
  return isInvalid
    ? null
    : { degrees: sign * (degrees + minutes / 60 + seconds / 3600), hemisphere };
}

function combineAngles(first: Angle, second: Angle): Position | null {
  const [lat, lng] = /[EW]/.test(first.hemisphere)
    ? [second, first]
    : [first, second];
  const isValid =
    ['', 'NE', 'NW', 'SE', 'SW'].includes(lat.hemisphere + lng.hemisphere) &&
    Math.abs(lat.degrees) <= 90 &&
    Math.abs(lng.degrees) <= 180 &&
    // Links write 0,0 for "unknown".
    (lat.degrees !== 0 || lng.degrees !== 0);
  return isValid ? { lat: lat.degrees, lng: lng.degrees } : null;
}

/** Reads decimal degrees, or degrees, minutes and seconds. Returns null unless exactly one split of `text` is valid. */
export function parseCoordinatePair(text: string): Position | null {
  const pair = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
  if (pair.length > MAX_PAIR_LENGTH) {
    return null;
  }
  const positions = new Map<string, Position>();
  for (const separator of pair.matchAll(/[,;/ ]|[NSEW]/g)) {
    const firstEnd = separator.index + Number(/[NSEW]/.test(separator[0]));
    const first = parseAngle(pair.slice(0, firstEnd));
    const second = parseAngle(pair.slice(separator.index + 1));
    const position = first && second && combineAngles(first, second);
    if (position) {
      positions.set(JSON.stringify(position), position);
    }
  }
  return positions.size === 1 ? ([...positions.values()][0] ?? null) : null;
}
