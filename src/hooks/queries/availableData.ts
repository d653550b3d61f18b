import { getErrorCode } from '../../api/errors';

/** A query's data, unless its latest answer was 404: the cache must not outlast a deletion or a block. */
export function getAvailableData<Data>(query: {
  data: Data | undefined;
  error: unknown;
}): Data | undefined {
  return getErrorCode(query.error) === 'not_found' ? undefined : query.data;
}
