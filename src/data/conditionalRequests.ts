/** Lets a collection that is held whole keep its cached page while the server's is the same. */
import { HttpStatusCode, type AxiosResponse } from 'axios';

import { queryClient } from './queryClient';
import {
  buildQueryKey,
  type Definition,
  type Page,
  type Pages,
} from './resources';

type ConditionalOptions = {
  headers: { 'if-none-match'?: string };
  validateStatus(status: number): boolean;
};

const isSuccess = (status: number) =>
  status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified;

/** Resolves to the first page of the query, which is the cached one if its `etag` is current. */
export async function revalidatePage<Item>(
  definition: Definition,
  request: (options: ConditionalOptions) => Promise<AxiosResponse<Page<Item>>>,
): Promise<Page<Item>> {
  const cachedPage = queryClient.getQueryData<Pages<Item>>(
    buildQueryKey(definition),
  )?.pages[0];
  const { status, headers, data } = await request({
    headers: { 'if-none-match': cachedPage?.etag },
    validateStatus: isSuccess,
  });
  return cachedPage && status === HttpStatusCode.NotModified
    ? cachedPage
    : { ...data, etag: headers.etag };
}

/** `data` is that of any query. */
export function getEtag(data: unknown): string | undefined {
  return (data as Partial<Pages<unknown>> | undefined)?.pages?.[0]?.etag;
}

/** For an edited response, which the server's `etag` no longer describes. */
export function removeEtag(data: unknown): unknown {
  if (!getEtag(data)) {
    return data;
  }
  const { pages, pageParams } = data as Pages<unknown>;
  return {
    pages: pages.map(page => ({ ...page, etag: undefined })),
    pageParams,
  };
}
