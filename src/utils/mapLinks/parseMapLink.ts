import type { Position } from '../geo';
import {
  decodeOsmShortCode,
  decodePlusCode,
  decodeS2CellId,
} from './cellCodes';
import { parseCoordinatePair } from './coordinates';

type MapLink = {
  title: string | null;
  /** Null for a link that only its service can resolve, such as `maps.app.goo.gl`. */
  position: Position | null;
  /** The position is a viewport's center or a feature id's cell, and may be kilometers off. */
  isApproximate: boolean;
};

const MAX_TEXT_LENGTH = 4096;
const MAP_URL_PATTERN =
  /(?:geo:|\b(?:https?:\/\/)?(?:www\.)?(?:google\.[a-z.]+\/maps|maps\.(?:google|apple|app\.goo\.gl)|goo\.gl\/maps|openstreetmap\.|osm\.org|plus\.codes))\S*/i;
const PLUS_CODE_PATTERN =
  /(?:^|[^\w])([2-9CFGHJMPQRVWX]{4,8})\+([2-9CFGHJMPQRVWX]{2,7})(?!\w)/i;
const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PLACE_PARAMETERS = ['coordinate', 'q', 'query', 'destination', 'daddr'];

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A stray "%" is part of the text.
    return text;
  }
}

function getParameter(url: string, name: string): string {
  return new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1] ?? '';
}

/** The last match wins: earlier ones belong to a previous search. */
function findPair(url: string, pattern: string): Position | null {
  const match = [
    ...decodeComponent(url).matchAll(new RegExp(pattern, 'g')),
  ].pop();
  return match ? parseCoordinatePair(`${match[1]};${match[2]}`) : null;
}

/** Reads a URL's query: coordinates with an optional "(title)", a plus code, or a name. */
function parseQuery(encodedQuery: string): Omit<MapLink, 'isApproximate'> {
  const query = decodeComponent(encodedQuery.replace(/\+/g, ' '))
    .replace(/^loc:/, '')
    .trim();
  const [, pair = query, title = null] = /^([^(]+)\((.+)\)$/.exec(query) ?? [];
  const position =
    parseCoordinatePair(pair) ?? parsePlusCode(decodeComponent(encodedQuery));
  const isName = !position && !/^$|^(data=|place_id:|@)/.test(query);
  return { position, title: isName ? query : title };
}

function parsePlusCode(text: string): Position | null {
  const [, area = '', cell = ''] = PLUS_CODE_PATTERN.exec(text) ?? [];
  // A shorter code is relative to the town that follows it.
  return area.length === 8 ? decodePlusCode(area + cell) : null;
}

function findApproximatePosition(url: string): Position | null {
  const cellId = /(?:!1s|ftid=)0x([0-9a-f]{1,16})(?::|%3A)/i.exec(url)?.[1];
  const shortCode = /\/go\/([\w~@]{4,12})/.exec(url)?.[1];
  return (
    findPair(url, `/@${DEGREES},${DEGREES}`) ??
    findPair(url, `#map=[\\d.]+/${DEGREES}/${DEGREES}`) ??
    (shortCode ? decodeOsmShortCode(shortCode) : null) ??
    (cellId ? decodeS2CellId(cellId) : null)
  );
}

function parseUrl(url: string): MapLink {
  const queries = [
    getParameter(url, 'name'),
    ...PLACE_PARAMETERS.map(name => getParameter(url, name)),
    /(?:\/place|\/search|plus\.codes)\/([^/?]+)/.exec(url)?.[1] ?? '',
  ].map(parseQuery);
  const exactPosition =
    findPair(url, `!3d${DEGREES}!4d${DEGREES}`) ??
    queries.find(query => query.position)?.position ??
    parseCoordinatePair(
      `${getParameter(url, 'mlat')};${getParameter(url, 'mlon')}`,
    ) ??
    parseQuery(getParameter(url, 'll')).position ??
    findPair(url, `^geo:${DEGREES},${DEGREES}`);
  const position = exactPosition ?? findApproximatePosition(url);
  return {
    title: queries.find(query => query.title)?.title ?? null,
    position,
    isApproximate: position !== exactPosition,
  };
}

/**
 * Reads a pasted Google, Apple, OpenStreetMap or `geo:` link, a plus code or a coordinate pair,
 * without a network. Returns null for any other text.
 */
export function parseMapLink(pastedText: string): MapLink | null {
  const text = pastedText.slice(0, MAX_TEXT_LENGTH).trim();
  const url = MAP_URL_PATTERN.exec(text)?.[0];
  if (url) {
    return parseUrl(url);
  }
  // "12 34" is more likely part of an address.
  const pair = /[.°º˚]|,\d{3}/.test(text) ? parseCoordinatePair(text) : null;
  return pair || PLUS_CODE_PATTERN.test(text)
    ? {
        title: null,
        position: pair ?? parsePlusCode(text),
        isApproximate: false,
      }
    : null;
}
