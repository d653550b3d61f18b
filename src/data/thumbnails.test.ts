import { NETWORK_FAILURE } from '../../test/fakeApi';
import { setUpApp } from '../../test/render';
import {
  MAX_THUMBNAIL_COUNT,
  requestThumbnails,
  resetThumbnails,
  useThumbnailUris,
} from './thumbnails';

beforeEach(() => jest.useFakeTimers());

const listKeys = count =>
  Array.from({ length: count }, (_, index) => `key-${index}`);
const respondWithAll = ({ query }) =>
  query.getAll('key').map(key => ({ key, format: 'webp', content: 'AA==' }));

function setUpCache({ storedKeys = [], response = respondWithAll } = {}) {
  const responses = { 'GET /thumbnails': response };
  const { native, requests } = setUpApp({ responses });
  const files = native.images.thumbnails;
  files.listFiles = async () => storedKeys.map(key => `${key}.webp`);
  async function loadKeys(...keys) {
    keys.forEach(key => requestThumbnails([key], files));
    await jest.advanceTimersByTimeAsync(100);
  }
  return { files, requests, responses, loadKeys };
}

test('the keys of one frame are requested in batches of 100', async () => {
  const { requests, loadKeys } = setUpCache();

  await loadKeys(...listKeys(130));

  expect(requests.map(({ query }) => query.getAll('key').length)).toEqual([
    100, 30,
  ]);
});

test('a stored thumbnail needs no request', async () => {
  const { requests, loadKeys } = setUpCache({ storedKeys: ['bridge'] });

  await loadKeys('bridge');

  expect(useThumbnailUris.getState().bridge).toBe('file:///bridge.webp');
  expect(requests).toEqual([]);
});

test('a failed thumbnail is requested again', async () => {
  const { responses, loadKeys } = setUpCache({ response: NETWORK_FAILURE });
  await loadKeys('bridge');
  responses['GET /thumbnails'] = respondWithAll;

  await loadKeys('bridge');

  expect(useThumbnailUris.getState().bridge).toBe('file:///bridge.webp');
});

test('a full cache evicts the least recently requested file', async () => {
  const { files, loadKeys } = setUpCache({
    storedKeys: listKeys(MAX_THUMBNAIL_COUNT),
  });

  await loadKeys('key-0', 'bridge');

  expect(files.deleteFile.mock.calls).toEqual([['key-1.webp']]);
});

test('a response that arrives after sign-out writes no file', async () => {
  const { files, loadKeys } = setUpCache({
    response(request) {
      resetThumbnails();
      return respondWithAll(request);
    },
  });

  await loadKeys('bridge');

  expect(files.writeFile).not.toHaveBeenCalled();
});
