/** Builds values from the schemas of server/openapi.json. */
import { readFileSync } from 'node:fs';

export const OPENAPI = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
export const START_TIME_MS = Date.parse('2027-03-03T12:00:00Z');
export const POSITION = { lat: 43.7696, lng: 11.2558 };

const HOUR_MS = 3_600_000;
const MAX_DEPTH = 12;

/** Every record at `index` 0 has the viewer's id, so the viewer owns it. */
export const buildId = index =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/**
 * Values for the fields whose meaning their schema does not state. A field that the app parses
 * needs a row here, or `examples` in its schema.
 */
const VALUE_BUILDERS = [
  [/cursor$/i, () => null],
  [/^lat$|Lat$/, index => POSITION.lat + index / 10_000],
  [/^lng$|Lng$/, index => POSITION.lng + index / 10_000],
  [/^north$/, () => POSITION.lat + 0.004],
  [/^south$/, () => POSITION.lat - 0.004],
  [/^east$/, () => POSITION.lng + 0.006],
  [/^west$/, () => POSITION.lng - 0.006],
  [/color$/i, () => '#3366cc'],
  [/timeZone$/i, () => 'Europe/Rome'],
  [/countryCode$/i, () => 'IT'],
  [/url$/i, () => 'https://example.com/sample'],
  [/email$/i, () => 'ada@example.com'],
  [/Ms$/, () => 30_000],
  [
    /^(starts|ends|expires)At$/,
    () => new Date(START_TIME_MS + HOUR_MS).toISOString(),
  ],
];

function buildString({ format }, name, index) {
  const pastTime = new Date(
    START_TIME_MS - (index + 1) * HOUR_MS,
  ).toISOString();
  const valuesByFormat = {
    'date-time': pastTime,
    date: pastTime.slice(0, 10),
    time: '09:00:00',
    uuid: buildId(index),
  };
  return (
    valuesByFormat[format] ??
    (/^id$|Ids?$/.test(name) ? buildId(index) : `${name}${index}`)
  );
}

/**
 * A value of `schema` for the field `name`. Arrays have two items and nothing is null, unless
 * `isSparse`: then whatever can be null, absent or empty is. `index` varies ids, texts and enums.
 */
export function buildSample(
  schema,
  { name = '', index = 0, isSparse = false, depth = 0 } = {},
) {
  const buildChild = (childSchema, changes) =>
    buildSample(childSchema, {
      name,
      index,
      isSparse,
      depth: depth + 1,
      ...changes,
    });
  const isMinimal = isSparse || depth > MAX_DEPTH;
  const variants = schema.anyOf ?? schema.oneOf;

  if (schema.$ref) {
    return buildChild(
      OPENAPI.components.schemas[schema.$ref.split('/').at(-1)],
    );
  }
  if (variants) {
    const presentVariants = variants.filter(({ type }) => type !== 'null');
    return isMinimal && presentVariants.length < variants.length
      ? null
      : buildChild(presentVariants[index % presentVariants.length]);
  }
  const choices =
    schema.examples ?? schema.enum ?? ('const' in schema && [schema.const]);
  if (choices) {
    return choices[index % choices.length];
  }
  const [, buildValue] =
    VALUE_BUILDERS.find(([pattern]) => pattern.test(name)) ?? [];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => !isMinimal || schema.required?.includes(key))
          .map(([key, property]) => [key, buildChild(property, { name: key })]),
      );
    case 'array':
      return (
        schema.prefixItems ??
        Array(schema.minItems ?? (isMinimal ? 0 : 2)).fill(schema.items)
      ).map((item, itemIndex) =>
        buildChild(item, { index: index * 2 + itemIndex }),
      );
    case 'string':
      return buildValue ? buildValue(index) : buildString(schema, name, index);
    case 'integer':
    case 'number':
      return buildValue ? buildValue(index) : (schema.minimum ?? 1) + index;
    case 'boolean':
      return false;
    default:
      return null;
  }
}

export function buildModel(schemaName, changes) {
  return { ...buildSample({ $ref: schemaName }), ...changes };
}
