/** Answers each operation of server/openapi.json with a sample of its response schema. */
import { buildModel, buildSample, OPENAPI } from './samples.mjs';

export const API_URL = 'https://api.example.com';

/** Sparse records get other ids than the viewer's, which covers the screens of a stranger. */
const SPARSE_INDEX = 7;
const MAX_REQUEST_COUNT = 5_000;

const OPERATIONS = Object.entries(OPENAPI.paths)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      pattern: new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`),
      parameterCount: path.split('{').length,
    })),
  )
  .sort((first, second) => first.parameterCount - second.parameterCount);

export function createApi({ isSparse = false, onError }) {
  const api = {
    /** The signed-in user. Every response of the schema `Account` is this object. */
    account: buildModel('Account', { onboardingStep: 'done' }),
    /** By `operationId`: takes the sample and the request, and returns the response's body. */
    overrides: {},
    requests: [],
    isReachable: true,

    listRequests(operationId) {
      if (
        !OPERATIONS.some(operation => operation.operationId === operationId)
      ) {
        throw new Error(`server/openapi.json has no operation ${operationId}`);
      }
      return api.requests.filter(
        request => request.operationId === operationId,
      );
    },

    /** Returns null if the request fails without a response. */
    respond({ method, url, ...details }) {
      const { origin, pathname, searchParams } = new URL(url);
      const operation = OPERATIONS.find(
        candidate =>
          candidate.method === method && candidate.pattern.test(pathname),
      );
      if (origin !== API_URL || !operation) {
        onError(`${method} ${url} is not an operation of server/openapi.json`);
        return null;
      }
      if (!api.isReachable) {
        return null;
      }
      const { operationId, responses } = operation;
      const request = { operationId, pathname, searchParams, ...details };
      if (api.requests.push(request) > MAX_REQUEST_COUNT) {
        onError(
          `Over ${MAX_REQUEST_COUNT} requests: ${operationId} may be in a loop`,
        );
        return null;
      }
      const [status, { content }] = Object.entries(responses).find(
        ([code]) => code < '300',
      );
      const schema = content?.['application/json']?.schema;
      if (!schema) {
        return { status: Number(status), text: '' };
      }
      const sample = schema.$ref?.endsWith('/Account')
        ? api.account
        : buildSample(schema, { isSparse, index: isSparse ? SPARSE_INDEX : 0 });
      const body = api.overrides[operationId]?.(sample, request) ?? sample;
      return { status: Number(status), text: JSON.stringify(body) };
    },
  };
  return api;
}
