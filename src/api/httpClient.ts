import axios, { isAxiosError } from 'axios';

import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

type HttpClientOptions = {
  apiUrl: string;
  getToken(): string | undefined;
  /** Called when the server rejects the current token. */
  onUnauthorized(): void;
};

/** Configures the axios instance that the generated functions use. */
export function configureHttpClient({
  apiUrl,
  getToken,
  onUnauthorized,
}: HttpClientOptions): void {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    // A late response to a previous account's request must not end the current session.
    const hasCurrentToken =
      isAxiosError(error) &&
      error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (hasCurrentToken && getErrorCode(error) === 'unauthorized') {
      onUnauthorized();
    }
    throw error;
  });
  client.setConfig({ axios: instance, baseURL: apiUrl, auth: getToken });
}

/** Resolves a generated function's response to its body. */
export async function readData<Data>(
  request: Promise<{ data: Data }>,
): Promise<Data> {
  return (await request).data;
}
