import assert from 'node:assert/strict';

import { createPlace } from './actions.mjs';
import { testPhone } from './phone.mjs';
import { buildId } from './samples.mjs';

const TASK = { taskId: 'task', timeout: false };

/** Kills the app. Android then starts a headless task, and iOS launches it in the background. */
async function wakeClosedApp(phone) {
  const isHeadless = phone.platform === 'android';
  await phone.launch({ appState: 'background', isHeadless });
  await (isHeadless
    ? phone.startHeadlessTask('BackgroundFetch', TASK)
    : phone.emit('fetch', TASK));
}

async function createPlaceOffline(phone) {
  await phone.setNetwork({ isConnected: false });
  await createPlace(phone);
}

const listDisplayedIds = phone =>
  phone.device.listOutputs('notification').map(({ id }) => id);

testPhone(
  'a wake-up of the closed app shows and confirms each due push, and finishes',
  async phone => {
    await phone.signIn();

    await wakeClosedApp(phone);

    assert.deepEqual(listDisplayedIds(phone), [buildId(0), buildId(1)]);
    assert.equal(phone.api.listRequests('confirm_push').length, 2);
    assert.deepEqual(phone.device.listOutputs('finishWakeUp'), ['task']);
  },
);

testPhone(
  'a push that is still due after a wake-up is not shown by the next',
  async phone => {
    await phone.signIn();
    await wakeClosedApp(phone);

    await wakeClosedApp(phone);

    assert.equal(listDisplayedIds(phone).length, 2);
  },
);

testPhone(
  'a wake-up shows nothing that the server refuses at the claim',
  async phone => {
    phone.api.overrides.claim_push = () => ({ push: null });
    await phone.signIn();

    await wakeClosedApp(phone);

    assert.deepEqual(listDisplayedIds(phone), []);
  },
);

testPhone('a wake-up reads no location, and reports none', async phone => {
  await phone.signIn();
  const countUses = () => [
    phone.device.listOutputs('watchLocation').length,
    phone.api.listRequests('report_device').length,
  ];
  const expectedCounts = countUses();

  await wakeClosedApp(phone);

  assert.deepEqual(countUses(), expectedCounts);
});

testPhone('a wake-up of the closed app sends the outbox', async phone => {
  await phone.signIn();
  await createPlaceOffline(phone);
  phone.device.network = { type: 'wifi', isConnected: true };
  phone.api.isReachable = true;

  await wakeClosedApp(phone);

  assert.equal(phone.api.listRequests('create_place').length, 1);
});

testPhone(
  'a wake-up of a suspended app that was last offline sends the outbox',
  async phone => {
    await phone.signIn();
    await createPlaceOffline(phone);
    await phone.setAppState('background');
    phone.api.isReachable = true;

    await phone.emit('fetch', TASK);

    assert.equal(phone.api.listRequests('create_place').length, 1);
    assert.deepEqual(phone.device.listOutputs('finishWakeUp'), ['task']);
  },
);

testPhone('a wake-up finishes when the server is unreachable', async phone => {
  await phone.signIn();
  phone.api.isReachable = false;

  await wakeClosedApp(phone);

  assert.deepEqual(phone.device.listOutputs('finishWakeUp'), ['task']);
});

testPhone('a signed-out wake-up sends no request', async phone => {
  await wakeClosedApp(phone);

  assert.deepEqual(phone.api.requests, []);
  assert.deepEqual(phone.device.listOutputs('finishWakeUp'), ['task']);
});

testPhone(
  'a headless task schedules no job, and the app can open in its process',
  async phone => {
    await phone.signIn();
    await wakeClosedApp(phone);
    assert.equal(phone.device.listOutputs('configureWakeUps').length, 1);

    await phone.performAction('opening the app', phone.openWindow);

    assert.equal(phone.getRoute().name, 'Tabs');
  },
  { platforms: ['android'] },
);
