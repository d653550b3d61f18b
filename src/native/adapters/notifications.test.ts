jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    cancelAllNotifications: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const NOTIFICATION = {
  id: 'entry-1',
  title: 'Trending near you',
  body: 'Fish & <b>chips</b>',
  data: { areaId: 'area-1' },
};

function loadAdapter() {
  jest.resetModules();
  const { default: notifee, EventType } = require('@notifee/react-native');
  const adapter: typeof import('./notifications') = require('./notifications');
  adapter.registerBackgroundPressHandler();
  notifee.getInitialNotification.mockResolvedValue(null);
  const emitEvent = (register: jest.Mock, type = EventType.PRESS) =>
    register.mock.calls[0][0]({ type, detail: { notification: NOTIFICATION } });
  return {
    notifee,
    EventType,
    emitEvent,
    notifications: adapter.notifeeNotifications,
  };
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s before the app subscribes is reported afterwards',
  async method => {
    const { notifee, notifications, emitEvent } = loadAdapter();
    const onPress = jest.fn();
    await emitEvent(notifee[method]);

    notifications.subscribeToPresses(onPress);

    expect(onPress.mock.calls).toEqual([[NOTIFICATION.data]]);
  },
);

test('the launch press is reported once, though it also arrives as an event', async () => {
  const { notifee, notifications, emitEvent } = loadAdapter();
  const onPress = jest.fn();
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  notifications.subscribeToPresses(onPress);
  await notifee.getInitialNotification.mock.results[0].value;
  expect(onPress).toHaveBeenCalledTimes(1);
  await emitEvent(notifee.onForegroundEvent);

  expect(onPress.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('a dismissal is not a press', async () => {
  const { notifee, EventType, notifications, emitEvent } = loadAdapter();
  const onPress = jest.fn();
  notifications.subscribeToPresses(onPress);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(onPress).not.toHaveBeenCalled();
});

test('dismissAll discards a press that the next account would receive', async () => {
  const { notifee, notifications, emitEvent } = loadAdapter();
  const onPress = jest.fn();
  await emitEvent(notifee.onBackgroundEvent);

  await notifications.dismissAll();
  notifications.subscribeToPresses(onPress);

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'Fish & <b>chips</b>'],
  ['android', 'Fish &amp; &lt;b&gt;chips&lt;/b&gt;'],
])('on %s a place title is displayed as text', async (platform, body) => {
  const { notifee, notifications } = loadAdapter();
  jest.replaceProperty(require('react-native').Platform, 'OS', platform);

  await notifications.show(NOTIFICATION);

  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    body,
    android: {
      channelId: notifee.createChannel.mock.calls[0][0].id,
      pressAction: { id: 'default' },
    },
  });
});
