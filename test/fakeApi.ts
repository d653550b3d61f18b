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

export const NETWORK_FAILURE = Symbol('network failure');

export type FakeRequest = {
  route: string;
  query: URLSearchParams;
  body: unknown;
  signal?: unknown;
};

/** Keyed by "GET /places/place-1". A value is a body, a failure, or a function that returns one. */
export type FakeResponses = Record<string, unknown>;

/** Answers the app's HTTP requests from memory, with no rules. An unlisted route never answers. */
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
    if (!(request.route in responses)) {
      return new Promise(() => {});
    }
    const entry = responses[request.route];
    const data = await (typeof entry === 'function' ? entry(request) : entry);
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
    return response;
  };
  return requests;
}
