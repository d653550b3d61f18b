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

function mergeRecord<Value extends object>(
  value: unknown,
  isMatch: RecordGuard<Value>,
  changes: Partial<Value>,
): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (isMatch(value)) {
    return { ...value, ...changes };
  }
  if (Array.isArray(value)) {
    return value.map(child => mergeRecord(child, isMatch, changes));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key,
      mergeRecord(child, isMatch, changes),
    ]),
  );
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
  for (const [queryKey, data] of queryClient.getQueriesData({})) {
    if (findRecord(data, isMatch)) {
      queryClient.setQueryData(queryKey, mergeRecord(data, isMatch, changes));
    }
  }
}
