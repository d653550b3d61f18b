/** Codes that name a grid cell. Each decodes without a network. */

import { wrapLongitude, type Position } from '../geo';

const PLUS_CODE_DIGITS = '23456789CFGHJMPQRVWX';
const PLUS_CODE_PAIR_DIGIT_COUNT = 10;

/** The center of a full Open Location Code, such as "8FW4V75V+8Q". */
export function decodePlusCode(code: string): Position | null {
  const digits = [...code.toUpperCase().replace('+', '')];
  let [lat, lng, latSize, lngSize] = [-90, -180, 400, 400];
  digits.forEach((digit, index) => {
    const value = PLUS_CODE_DIGITS.indexOf(digit);
    if (index >= PLUS_CODE_PAIR_DIGIT_COUNT) {
      lat += Math.floor(value / 4) * (latSize /= 5);
      lng += (value % 4) * (lngSize /= 4);
    } else if (index % 2 === 0) {
      lat += value * (latSize /= 20);
    } else {
      lng += value * (lngSize /= 20);
    }
  });
  return lat < 90 && lng < 180
    ? { lat: lat + latSize / 2, lng: lng + lngSize / 2 }
    : null;
}

const SHORT_LINK_DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';

/** The code of an `osm.org/go/` link, whose bits alternate between longitude and latitude. */
export function decodeOsmShortCode(code: string): Position {
  const bits = [...code.replace(/@/g, '~')]
    .map(digit => SHORT_LINK_DIGITS.indexOf(digit).toString(2).padStart(6, '0'))
    .join('');
  const readFraction = (parity: number): number =>
    [...bits]
      .filter((_, index) => index % 2 === parity)
      .reduceRight((fraction, bit) => (fraction + Number(bit)) / 2, 0);
  return { lat: readFraction(1) * 180 - 90, lng: readFraction(0) * 360 - 180 };
}

// The Hilbert curve of https://s2geometry.io/devguide/s2cell_hierarchy, indexed by
// 4 × orientation + child: the child's i bit, its j bit and its orientation.
const S2_I_BITS = '0011011011001001';
const S2_J_BITS = '0110001110011100';
const S2_ORIENTATIONS = '1003011232212330';
const S2_LEVEL_COUNT = 30;

function projectS2Index(index: number): number {
  const offset = (index + 0.5) / 2 ** S2_LEVEL_COUNT;
  return offset >= 0.5
    ? (4 * offset ** 2 - 1) / 3
    : (1 - 4 * (1 - offset) ** 2) / 3;
}

/** The center of a level-30 S2 cell, which is the first half of a Google feature id. */
export function decodeS2CellId(hexDigits: string): Position | null {
  const bits = [...hexDigits.padStart(16, '0')]
    .map(digit => parseInt(digit, 16).toString(2).padStart(4, '0'))
    .join('');
  const face = parseInt(bits.slice(0, 3), 2);
  let [i, j, orientation] = [0, 0, face % 2];
  for (let level = 0; level < S2_LEVEL_COUNT; level++) {
    const child = parseInt(bits.slice(3 + 2 * level, 5 + 2 * level), 2);
    const index = 4 * orientation + child;
    i = 2 * i + Number(S2_I_BITS[index]);
    j = 2 * j + Number(S2_J_BITS[index]);
    orientation = Number(S2_ORIENTATIONS[index]);
  }
  const [u, v] = [projectS2Index(i), projectS2Index(j)];
  const vectors: [number, number, number][] = [
    [1, u, v],
    [-u, 1, v],
    [-u, -v, 1],
    [-1, -v, -u],
    [v, -1, -u],
    [v, u, -1],
  ];
  const vector = vectors[face];
  if (!vector || hexDigits.length < 15 || !bits.endsWith('1')) {
    return null;
  }
  const [x, y, z] = vector;
  return {
    lat: (Math.atan2(z, Math.hypot(x, y)) * 180) / Math.PI,
    lng: wrapLongitude((Math.atan2(y, x) * 180) / Math.PI),
  };
}
