import { NETWORK_FAILURE } from '../../test/fakeApi';
import { buildEntry, buildPermissions } from '../../test/notificationFactories';
import { setUpApp } from '../../test/render';
import { deliverPush } from './deliverPush';

const CLAIM = 'POST /notifications/entry-1/claim';
const CONFIRMATION = 'PUT /notifications/entry-1/delivery';
const PUSH = {
  entry: buildEntry({ type: 'saved_your_place' }),
  eventCount: 2,
  displayTimeoutMs: 2_000,
};

beforeEach(() => jest.useFakeTimers());

function setUpDelivery(responses = {}, native = {}) {
  const app = setUpApp({
    native,
    responses: { [CLAIM]: { push: PUSH }, [CONFIRMATION]: null, ...responses },
  });
  return {
    show: jest.mocked(app.native.notifications.show),
    deliver: () => deliverPush(app.native, 'entry-1'),
    listRoutes: () => app.requests.map(request => request.route),
  };
}

test('a claimed push is displayed, then confirmed', async () => {
  const { show, deliver, listRoutes } = setUpDelivery();

  await deliver();

  expect(show).toHaveBeenCalledWith({
    id: 'entry-1',
    title: '2 people saved your place',
    body: 'River bridge',
    data: { placeId: 'place-bridge', lat: '43.7696', lng: '11.2558' },
  });
  expect(listRoutes()).toEqual([CLAIM, CONFIRMATION]);
});

test.each([
  ['is refused', () => ({ push: null })],
  [
    'is answered after the display timeout',
    () => {
      jest.advanceTimersByTime(PUSH.displayTimeoutMs);
      return { push: PUSH };
    },
  ],
])('nothing is displayed when the claim %s', async (_name, respond) => {
  const { show, deliver, listRoutes } = setUpDelivery({ [CLAIM]: respond });

  await deliver();

  expect(show).not.toHaveBeenCalled();
  expect(listRoutes()).toEqual([CLAIM]);
});

test('after a lost confirmation the push is confirmed without a second display', async () => {
  const confirm = jest.fn().mockReturnValueOnce(NETWORK_FAILURE);
  const { show, deliver } = setUpDelivery({ [CONFIRMATION]: confirm });
  await expect(deliver()).rejects.toThrow('Network Error');

  await deliver();

  expect(show).toHaveBeenCalledTimes(1);
  expect(confirm).toHaveBeenCalledTimes(2);
});

test('a push that fails to display is not confirmed', async () => {
  const { show, deliver, listRoutes } = setUpDelivery();
  show.mockRejectedValue(new Error('display failed'));

  await expect(deliver()).rejects.toThrow('display failed');

  expect(listRoutes()).toEqual([CLAIM]);
});

test('without the permission a push is not claimed', async () => {
  const permissions = buildPermissions('blocked');
  const { deliver, listRoutes } = setUpDelivery({}, { permissions });

  await deliver();

  expect(listRoutes()).toEqual([]);
});

test('a push that the socket and a wake-up deliver at once is displayed once', async () => {
  const { show, deliver } = setUpDelivery();

  await Promise.all([deliver(), deliver()]);

  expect(show).toHaveBeenCalledTimes(1);
});
