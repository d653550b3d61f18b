import { buildAccount } from '../../test/factories';
import { setUpApp } from '../../test/render';
import { startSession } from '../auth/session';
import { useSignInStore } from '../stores/signIn';
import { useToastStore } from '../stores/toasts';
import { LINKING } from './linking';

const ID = '0b9f6a52-6c1e-4f0a-9d3b-2a7c5e8d1f44';
const screens = {
  Area: 'areas/:areaId',
  PlaceDetail: 'places/:placeId',
  ShareLink: 'l/:token',
  LinkUnavailable: 'unavailable',
};

const resolveRoute = path =>
  LINKING.getStateFromPath(path, { screens })?.routes.at(-1);

test.each([
  ['/l/0a1b', 'ShareLink', { token: '0a1b' }],
  ['/api/l/0a1b?token=other', 'ShareLink', { token: '0a1b' }],
  [`places/${ID}`, 'PlaceDetail', { placeId: ID }],
  ['areas/148_1023', 'Area', { areaId: '148_1023' }],
])('%s opens %s', (path, name, params) => {
  setUpApp();

  expect(resolveRoute(path)).toMatchObject({ name, params });
});

test.each([
  'places/1',
  'places/',
  'places/%E0%A4%A',
  'areas/..%2Fme',
  '/l/',
  '/l/%E0%A4%A',
  'nothing',
])('%s is not available', path => {
  setUpApp();

  expect(resolveRoute(path)?.name).toBe('LinkUnavailable');
});

test('a malformed link is reported before sign-in', () => {
  setUpApp({ account: null });

  expect(resolveRoute('places/1')).toBeUndefined();
  expect(useToastStore.getState().toast?.message).toBe(
    'This link is not available',
  );
});

test('a share link is kept through sign-in', async () => {
  const { native } = setUpApp({ account: null });

  expect(resolveRoute('/l/0a1b')).toBeUndefined();
  await startSession(native, { token: 'token', account: buildAccount() });

  expect(useSignInStore.getState().pendingLinkToken).toBe('0a1b');
});
