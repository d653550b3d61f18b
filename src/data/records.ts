/** Pure functions on the records in a response, at any depth. Unchanged objects keep their identity. */

export type RecordGuard<Value extends object> = (
  value: object,
) => value is Value;

/**
 * Returns `node` itself unless it changes it. Applying a patch twice equals applying it once. A patch
 * that inserts a record applies `rootPatch` to it, so that the record shows the later writes too.
 */
export type RecordPatch = (node: object, rootPatch: RecordPatch) => object;

/** The result of `removeRecord` for a response that cannot exist without the record. */
export const REMOVED = Symbol('removed');

const isNode = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

/** `field` is a property that distinguishes `Value` from other records with the same id. */
export function createRecordGuard<Value extends { id: string }>(
  id: string,
  field: keyof Value,
): RecordGuard<Value> {
  return (value): value is Value =>
    'id' in value && value.id === id && field in value;
}

export function createPatch<Value extends object>(
  isMatch: RecordGuard<Value>,
  update: (record: Value, rootPatch: RecordPatch) => Value,
): RecordPatch {
  return (node, rootPatch) => (isMatch(node) ? update(node, rootPatch) : node);
}

export function combinePatches(patches: RecordPatch[]): RecordPatch {
  return (node, rootPatch) =>
    patches.reduce((result, patch) => patch(result, rootPatch), node);
}

export function listRecords<Value extends object>(
  data: unknown,
  isMatch: RecordGuard<Value>,
): Value[] {
  const records: Value[] = [];
  applyPatch(data, node => {
    if (isMatch(node)) {
      records.push(node);
    }
    return node;
  });
  return records;
}

function mapChildren(
  node: object,
  transform: (child: object) => unknown,
): object {
  if (Array.isArray(node)) {
    const items = node.map(item => (isNode(item) ? transform(item) : item));
    return items.every((item, index) => item === node[index]) ? node : items;
  }
  let result = node as Record<string, unknown>;
  // `Object.entries` would allocate an array for each field of up to 10,000 places.
  for (const key in node) {
    const child: unknown = node[key as never];
    const newChild = isNode(child) ? transform(child) : child;
    if (newChild !== child) {
      if (result === node) {
        result = { ...node };
      }
      result[key] = newChild;
    }
  }
  return result;
}

/** Applies `patch` to each object and array, innermost first. */
export function applyPatch<Data>(data: Data, patch: RecordPatch): Data {
  const patchNode = (node: object): object =>
    patch(mapChildren(node, patchNode), patch);
  return isNode(data) ? (patchNode(data) as Data) : data;
}

/**
 * Removes the record with `id`, and whatever cannot be shown without it: a place with its owner, a
 * list entry or a marker with its place. A record with an id of its own, such as a message or a plan
 * stop, outlives its `place`, which becomes null.
 */
export function removeRecord(data: unknown, id: string): unknown {
  if (!isNode(data)) {
    return data;
  }
  const node = mapChildren(data, child => removeRecord(child, id));
  if (Array.isArray(node)) {
    return node === data ? node : node.filter(item => item !== REMOVED);
  }
  const fields: Record<string, unknown> = node as never;
  const hasOwnId = 'id' in fields;
  const record =
    hasOwnId && fields.place === REMOVED ? { ...fields, place: null } : fields;
  const recordId = hasOwnId ? record.id : (record.placeId ?? record.meetupId);
  return recordId === id || Object.values(record).includes(REMOVED)
    ? REMOVED
    : record;
}
