import { NETWORK_FAILURE, ProblemResponse } from '../../test/fakeApi';
import { setUpApp } from '../../test/render';
import { useSessionStore } from '../auth/sessionStore';
import { getAccount } from './generated';
import { uploadPhotoFile } from './photos';

test('a rejected token ends the session', async () => {
  setUpApp({
    responses: { 'GET /me': new ProblemResponse(401, 'unauthorized') },
  });

  await expect(getAccount()).rejects.toThrow();

  expect(useSessionStore.getState().session).toBeNull();
});

test.each([
  ['network failure', NETWORK_FAILURE],
  ['server error', new ProblemResponse(503, 'service_unavailable')],
])('a %s keeps the session', async (_name, failure) => {
  setUpApp({ responses: { 'GET /me': failure } });

  await expect(getAccount()).rejects.toThrow();

  expect(useSessionStore.getState().session).not.toBeNull();
});

test('an upload passes React Native’s file object to FormData unchanged', async () => {
  const { native } = setUpApp({
    responses: { 'POST /photos': { photoKey: 'key' } },
  });
  const file = {
    uri: 'file:///photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  };
  native.files.createUploadPart = async () => file;
  const append = jest.spyOn(FormData.prototype, 'append');

  await uploadPhotoFile(native.files, file.uri, {
    id: 'id',
    purpose: 'private',
  });

  expect(append).toHaveBeenCalledWith('file', file);
});
