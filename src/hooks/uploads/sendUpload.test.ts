import { onlineManager } from '@tanstack/react-query';

import { buildPlace, buildUpload } from '../../../test/factories';
import {
  NETWORK_FAILURE,
  ProblemResponse,
  type FakeResponses,
} from '../../../test/fakeApi';
import { setUpApp } from '../../../test/render';
import { sendUpload } from './sendUpload';

const EXPIRED_TIME_MS = Date.now() - 31 * 60_000;
const SUCCESS = {
  'POST /photos': { photoKey: 'key' },
  'POST /places': buildPlace(),
};

beforeEach(() => jest.useFakeTimers());

async function runUpload(responses: FakeResponses, upload = buildUpload()) {
  const { native, requests } = setUpApp({ responses });
  const outcome = sendUpload(upload, {
    files: native.files,
    onProgress: () => {},
    isCancelled: () => false,
  });
  await jest.runAllTimersAsync();
  return { outcome: await outcome, requests };
}

test('the place is created with the uploaded photo and the client id', async () => {
  const { requests } = await runUpload(SUCCESS);

  expect(requests[1].body).toMatchObject({ id: 'place-lane', photoKey: 'key' });
});

test('a server error is retried three times, then fails', async () => {
  const { outcome, requests } = await runUpload({
    'POST /photos': new ProblemResponse(503, 'service_unavailable'),
  });

  expect(requests).toHaveLength(4);
  expect(outcome).toMatchObject({ status: 'failed' });
});

test('a refusal is not retried', async () => {
  const { outcome, requests } = await runUpload({
    'POST /photos': new ProblemResponse(422, 'photo_distance_exceeded'),
  });

  expect(requests).toHaveLength(1);
  expect(outcome).toEqual({
    status: 'refused',
    errorCode: 'photo_distance_exceeded',
  });
});

test('losing the network returns the upload to the queue', async () => {
  const { outcome } = await runUpload({
    'POST /photos': () => {
      onlineManager.setOnline(false);
      return NETWORK_FAILURE;
    },
  });

  expect(outcome).toEqual({ status: 'waiting' });
});

test('an expired upload that did arrive counts as sent', async () => {
  const { outcome } = await runUpload(
    { 'GET /places/place-lane': buildPlace() },
    buildUpload({ submittedAtMs: EXPIRED_TIME_MS }),
  );

  expect(outcome).toBe('sent');
});

test('an expired upload that did not arrive is expired', async () => {
  const { outcome } = await runUpload(
    { 'GET /places/place-lane': new ProblemResponse(404, 'not_found') },
    buildUpload({ submittedAtMs: EXPIRED_TIME_MS }),
  );

  expect(outcome).toEqual({ status: 'expired' });
});

test('a private upload does not expire', async () => {
  const { outcome } = await runUpload(
    SUCCESS,
    buildUpload({ visibility: 'private', submittedAtMs: EXPIRED_TIME_MS }),
  );

  expect(outcome).toBe('sent');
});
