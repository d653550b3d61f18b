import type { QueryClient } from '@tanstack/react-query';

type RecordGuard<Value extends object> = (value: object) => value is Value;

function findRecord<Value extends object>(
  value: unknown,
  isMatch: RecordGuard<Value>,
): Value | undefined {
  if (typeof value !== 'object' || value === null) {
    return undefined;
  }
  if (isMatch(value)) {
    return value;
  }
  for (const child of Object.values(value)) {
    const record = findRecord(child, isMatch);
    if (record) {
      return record;
    }
  }
  return undefined;
}

/** A deep copy in which `transform` has replaced each object and array, innermost first. */
function mapNodes(
  value: unknown,
  transform: (node: object) => object,
): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return transform(
    Array.isArray(value)
      ? value.map(child => mapNodes(child, transform))
      : Object.fromEntries(
          Object.entries(value).map(([key, child]) => [
            key,
            mapNodes(child, transform),
          ]),
        ),
  );
}

function mapMatchingResponses<Value extends object>(
  queryClient: QueryClient,
  isMatch: RecordGuard<Value>,
  transform: (node: object) => object,
): void {
  for (const [queryKey, data] of queryClient.getQueriesData({})) {
    if (findRecord(data, isMatch)) {
      queryClient.setQueryData(queryKey, mapNodes(data, transform));
    }
  }
}

/** The first matching record of any cached response, at any depth. */
export function findCachedRecord<Value extends object>(
  queryClient: QueryClient,
  isMatch: RecordGuard<Value>,
): Value | undefined {
  return findRecord(
    queryClient.getQueriesData({}).map(([, data]) => data),
    isMatch,
  );
}

/** Changes the matching records of every cached response, at any depth. */
export function updateCachedRecords<Value extends object>(
  queryClient: QueryClient,
  isMatch: RecordGuard<Value>,
  changes: Partial<Value>,
): void {
  mapMatchingResponses(queryClient, isMatch, node =>
    isMatch(node) ? { ...node, ...changes } : node,
  );
}

/** Removes the matching records from the arrays of every cached response, at any depth. */
export function removeCachedRecords<Value extends object>(
  queryClient: QueryClient,
  isMatch: RecordGuard<Value>,
): void {
  mapMatchingResponses(queryClient, isMatch, node =>
    Array.isArray(node)
      ? node.filter(item => !(item instanceof Object && isMatch(item)))
      : node,
  );
}
