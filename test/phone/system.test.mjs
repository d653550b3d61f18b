import assert from 'node:assert/strict';

import { createPlace } from './actions.mjs';
import { testPhone } from './phone.mjs';
import { buildId } from './samples.mjs';

const ANDROID = { platforms: ['android'] };
/** Notifee's `EventType.PRESS`. */
const PRESS_EVENT_TYPE = 1;

async function receivePush(phone) {
  await phone.performAction('receiving a push', () =>
    phone.device.sendSocketEvent({
      type: 'notification:new',
      notificationId: buildId(1),
    }),
  );
  return phone.device.listOutputs('notification')[0];
}

testPhone(
  'a restart keeps the session, which is readable while the phone is locked',
  async phone => {
    await phone.signIn();

    await phone.launch();

    assert.equal(phone.getRoute().name, 'Tabs');
    assert.equal(
      phone.device.keychainItem.accessible,
      'AccessibleAfterFirstUnlockThisDeviceOnly',
    );
  },
);

testPhone('a link opens its screen from a cold start', async phone => {
  await phone.signIn();

  await phone.launch({ url: `hereabouts://places/${buildId(1)}` });

  assert.equal(phone.getRoute().params.placeId, buildId(1));
});

testPhone('a tap on a notification opens its place', async phone => {
  await phone.signIn();
  const notification = await receivePush(phone);

  await phone.emit('app.notifee.notification-event', {
    type: PRESS_EVENT_TYPE,
    detail: { notification },
    headless: false,
  });

  assert.equal(phone.getRoute().name, 'PlaceDetail');
});

testPhone(
  'a tap on a notification opens its place from a cold start',
  async phone => {
    await phone.signIn();
    const notification = await receivePush(phone);

    await phone.launch({ notification });

    assert.equal(phone.getRoute().name, 'PlaceDetail');
  },
);

testPhone('the export reaches the share sheet as a file', async phone => {
  await phone.signIn();
  await phone.openRoute('Settings');

  await phone.press(/^(Export|Download)/);

  const [{ url, urls = [url] }] = phone.device.listOutputs('share');
  assert.ok(phone.device.hasFile(urls[0]), `${urls[0]} does not exist`);
});

testPhone(
  'the back button closes a screen, then leaves a mode of the map, then exits',
  async phone => {
    await phone.signIn();
    await phone.press('Area mode');
    await phone.openRoute('Settings');

    await phone.emit('hardwareBackPress', {});
    assert.equal(phone.getRoute().name, 'Tabs');
    await phone.emit('hardwareBackPress', {});
    assert.equal(phone.device.listOutputs('exit').length, 0);
    await phone.emit('hardwareBackPress', {});
    assert.equal(phone.device.listOutputs('exit').length, 1);
  },
  ANDROID,
);

testPhone(
  'dragging a chat dismisses the keyboard',
  async phone => {
    await phone.signIn();

    await phone.openRoute('Chat', { chatId: buildId(0) });

    // Android implements the mode in JavaScript, so the native view does not get the prop.
    const { fiber } = phone.listNodes('RCTScrollView').at(-1);
    assert.equal(fiber.memoizedProps.keyboardDismissMode, 'on-drag');
  },
  ANDROID,
);

testPhone(
  'the location watch stops in the background, and resumes',
  async phone => {
    await phone.signIn();

    await phone.setAppState('background');
    assert.equal(phone.device.isWatchingLocation, false);
    await phone.setAppState('active');

    assert.equal(phone.device.isWatchingLocation, true);
  },
);

testPhone(
  'a place created offline is sent when the network returns',
  async phone => {
    await phone.signIn();
    await phone.setNetwork({ isConnected: false });
    await createPlace(phone);
    assert.equal(phone.api.listRequests('create_place').length, 0);

    await phone.setNetwork({ isConnected: true });

    assert.equal(phone.api.listRequests('create_place').length, 1);
  },
);

testPhone(
  'a network that the system has not validated counts as online',
  async phone => {
    await phone.signIn();
    await phone.setNetwork({
      type: 'vpn',
      isConnected: true,
      isInternetReachable: false,
    });

    await phone.openRoute('PlaceDetail', { placeId: buildId(5) });

    assert.ok(
      phone.api.requests.some(
        ({ pathname }) => pathname === `/places/${buildId(5)}`,
      ),
    );
  },
);
