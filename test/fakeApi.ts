import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Problem } from '../src/api/generated';

export const API_URL = 'http://api.test';

export class ProblemResponse {
  constructor(
    readonly status: number,
    readonly code: Problem['code'],
    readonly headers: Record<string, string> = {},
  ) {}
}

/** A body with an `ETag`. A request whose `If-None-Match` is `etag` gets 304. */
export class TaggedResponse {
  constructor(
    readonly etag: string,
    readonly body: unknown,
  ) {}
}

export const NETWORK_FAILURE = Symbol('network failure');
/** The request stays pending. */
export const NO_RESPONSE = Symbol('no response');

export type FakeRequest = {
  route: string;
  query: URLSearchParams;
  body: unknown;
  signal?: unknown;
};

/** Keyed by "GET /places/place-1". A value is a body, a failure, `NO_RESPONSE`, or a function that returns one. */
export type FakeResponses = Record<string, unknown>;

// Any screen with a photo requests its thumbnail.
const defaultResponses: FakeResponses = { 'GET /thumbnails': NO_RESPONSE };

/** Applies to every test of the calling file. A test's own `responses` take precedence. */
export function addDefaultResponses(responses: FakeResponses): void {
  Object.assign(defaultResponses, responses);
}

const unlistedRoutes = new Set<string>();

/** The app handles a rejected request itself, so this check runs after each test. */
export function assertNoUnlistedRoutes(): void {
  const routes = [...unlistedRoutes];
  unlistedRoutes.clear();
  if (routes.length > 0) {
    throw new Error(
      `Routes missing from \`responses\`: ${routes.join(', ')}. Give each a response or NO_RESPONSE.`,
    );
  }
}

/** Answers the app's HTTP requests from `responses`, which a test may change later. */
export function installFakeApi(responses: FakeResponses): FakeRequest[] {
  const requests: FakeRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const url = new URL(config.url!);
    const request = {
      route: `${config.method!.toUpperCase()} ${url.pathname}`,
      query: url.searchParams,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      signal: config.signal,
    };
    requests.push(request);
    const entries = { ...defaultResponses, ...responses };
    if (!(request.route in entries)) {
      unlistedRoutes.add(request.route);
      throw new Error(`${request.route} is missing from \`responses\``);
    }
    const entry = entries[request.route];
    const data = await (typeof entry === 'function' ? entry(request) : entry);
    if (data === NO_RESPONSE) {
      return new Promise(() => {});
    }
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (data === NETWORK_FAILURE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (data instanceof ProblemResponse) {
      throw new AxiosError('Request failed', undefined, config, null, {
        ...response,
        status: data.status,
        headers: data.headers,
      });
    }
    if (data instanceof TaggedResponse) {
      return config.headers.get('if-none-match') === data.etag
        ? { ...response, status: 304, data: '' }
        : { ...response, data: data.body, headers: { etag: data.etag } };
    }
    return response;
  };
  return requests;
}
