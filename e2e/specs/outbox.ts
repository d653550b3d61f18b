import type { Page } from '@playwright/test';

import {
  confirmAction,
  sendMessage,
  signIn,
  submitPlace,
} from '../support/actions';
import { FLORENCE, type ApiUser } from '../support/api';
import { getButton, setOnline, waitUntilStored } from '../support/device';
import { expect, test } from '../support/fixtures';
import { discardResponse, loseResponse, stallWrites } from '../support/network';

async function listTitles(user: ApiUser, path: string): Promise<string[]> {
  const { items } = await user.send('GET', path);
  return items.map((item: { title: string }) => item.title);
}

const listOwnTitles = (user: ApiUser) =>
  listTitles(user, `/users/${user.id}/places`);

/** Restarts the app on a network that works. */
async function restartApp(page: Page, resumeWrites: () => Promise<void>) {
  await page.goto('about:blank');
  await resumeWrites();
  await page.goto('/');
}

test('saves and loves that a restart interrupted are stored', async ({
  createUser,
  openApp,
}) => {
  const place = await (await createUser('bob')).createPlace();
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: `/places/${place.id}` });
  const resumeWrites = await stallWrites(page);
  await page.getByRole('checkbox', { name: 'Love, 0' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();

  await restartApp(page, resumeWrites);

  await expect
    .poll(() => ada.send('GET', `/places/${place.id}`))
    .toMatchObject({ saveKind: 'saved', isLoved: true });
});

test('notification switches that a restart interrupted are stored', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: '/settings' });
  const resumeWrites = await stallWrites(page);
  await page.getByRole('switch', { name: 'Saves of your places' }).click();

  await restartApp(page, resumeWrites);

  await expect
    .poll(async () =>
      JSON.stringify(await ada.send('GET', '/me/notification-preferences')),
    )
    .toContain('"saved_your_place","isEnabled":false');
});

test('a check-in without signal is sent after a restart', async ({
  createUser,
  openApp,
}) => {
  const place = await (await createUser('bob')).createPlace();
  const ada = await createUser('ada');
  const page = await openApp(ada, {
    path: `/places/${place.id}`,
    device: FLORENCE,
  });
  await expect(getButton(page, 'Check in')).toBeEnabled();
  await setOnline(page, false);
  await getButton(page, 'Check in').click();
  await getButton(page, 'Check in now').click();
  await expect(getButton(page, /^Checked in/)).toBeVisible();

  await page.goto('/');
  await setOnline(page, true);

  await expect
    .poll(() => ada.send('GET', `/places/${place.id}`))
    .toMatchObject({ checkinCount: 1 });
});

test('a waiting write is listed, and can be discarded', async ({
  createUser,
  openApp,
}) => {
  await (await createUser('bob')).createPlace();
  const page = await openApp(await createUser('ada'), { path: '/discover' });
  await expect(getButton(page, 'Add to my map')).toBeVisible();
  await setOnline(page, false);
  await getButton(page, 'Add to my map').click();

  await getButton(page, '1 waiting').click();
  await getButton(page, 'Discard Save River bridge').click();
  await confirmAction(page, 'Discard');

  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('a waiting private place shows on My Map', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await waitUntilStored(page, 'queries:own_places');
  await setOnline(page, false);
  await getButton(page, 'Take photo').click();
  await page.getByLabel('Name this place').fill('My bench');
  await page.getByRole('radio', { name: 'Nature' }).click();
  await page.getByRole('tab', { name: 'Only me' }).click();
  await getButton(page, 'Add to my map').click();

  await page.getByRole('tab', { name: 'My Map' }).click();
  await page.getByRole('tab', { name: /^Private/ }).click();

  await expect(getButton(page, 'My bench, Waiting for signal')).toBeVisible();
});

test('discarding a place whose response was lost deletes it', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: '/new' });
  await page.route('**/api/places', async route => {
    await setOnline(page, false);
    await discardResponse(route);
  });
  await submitPlace(page, 'Corner cafe');
  await expect.poll(() => listOwnTitles(ada)).toEqual(['Corner cafe']);

  await getButton(page, 'Discard Corner cafe').click();
  await confirmAction(page, 'Discard');
  await setOnline(page, true);

  await expect(page.getByText('had arrived, and is now deleted')).toBeVisible();
  expect(await listOwnTitles(ada)).toEqual([]);
});

test('an open chat marks a failed message without a toast over it', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const chat = await ada.send('POST', '/chats', { userId: bob.id });
  await ada.createMessage(chat.id, { text: 'Hi' });
  const page = await openApp(ada, {
    path: '/chats',
    beforeLoad: newPage => newPage.routeWebSocket('**/api/socket', () => {}),
  });
  await getButton(page, /^bob/).click();
  await page.route('**/messages', route => route.fulfill({ status: 503 }));

  await sendMessage(page, 'Running late');

  await getButton(page, 'Try again').click({ trial: true });
  expect(await page.getByText('Not sent: Message').count()).toBe(0);
});

test('a failed message is reported on its chat’s row, and sent after a reconnect', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const chat = await ada.send('POST', '/chats', { userId: bob.id });
  await ada.createMessage(chat.id, { text: 'Hi' });
  const page = await openApp(ada, {
    path: '/chats',
    beforeLoad: newPage => newPage.routeWebSocket('**/api/socket', () => {}),
  });
  await getButton(page, /^bob/).click();
  await page.route('**/messages', route => route.fulfill({ status: 503 }));
  await sendMessage(page, 'Running late');
  await getButton(page, 'Back').click();

  await expect(
    page.getByText('Not sent: Message “Running late”'),
  ).toBeVisible();
  await expect(getButton(page, /^bob, A message wasn’t sent/)).toBeVisible();
  await setOnline(page, false);
  await page.unroute('**/messages');
  await setOnline(page, true);

  await expect(getButton(page, /^bob, You: Running late/)).toBeVisible();
});

test('a meetup that is edited after a lost response is stored once, as edited', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const place = await ada.createPlace();
  const list = await ada.send('POST', '/lists', {
    name: 'Dinner',
    placeId: place.id,
  });
  const page = await openApp(ada, { path: `/lists/${list.id}` });
  await loseResponse(page, 'POST', '**/api/meetups');
  await getButton(page, 'Meet at the top pick').click();
  await page.getByLabel('What’s the plan?').fill('Photo walk');
  await getButton(page, 'Create meetup').click();
  await expect(page.getByText(/couldn’t reach/)).toBeVisible();

  await page.getByLabel('What’s the plan?').fill('Night walk');
  await getButton(page, 'Create meetup').click();

  await expect
    .poll(() => listTitles(ada, `/meetups?lat=${place.lat}&lng=${place.lng}`))
    .toEqual(['Night walk']);
});

test('a place that waits through an expired session is sent after sign-in', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: '/new' });
  await setOnline(page, false);
  await submitPlace(page, 'Corner cafe');
  await ada.send('POST', '/auth/sign-out');

  await setOnline(page, true);
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await signIn(page, ada.account.email);

  await expect(page.getByText('“Corner cafe” is on the map')).toBeVisible();
});

test('what version 0.1.0 left on the phone is sent, and its draft is kept', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const { id: chatId } = await ada.send('POST', '/chats', { userId: bob.id });
  const { file } = await ada.createJpeg(FLORENCE);
  const nowMs = Date.now();
  const upload = {
    placeId: crypto.randomUUID(),
    photoId: crypto.randomUUID(),
    fileName: 'photo.jpg',
    title: 'Corner cafe',
    category: 'cafe',
    note: '',
    visibility: 'public',
    fix: { ...FLORENCE, accuracyM: 8, isMocked: false, timestampMs: nowMs },
    capturedAtMs: nowMs,
    submittedAtMs: nowMs,
    status: 'waiting',
    hasBeenSent: false,
  };
  const message = {
    clientMessageId: crypto.randomUUID(),
    chatId,
    text: 'Meet at nine',
    place: null,
    status: 'failed',
    attemptedAtMs: nowMs,
  };
  const serializeState = (state: object) =>
    JSON.stringify({ state, version: 0 });
  const items = {
    'storage:uploadQueue': serializeState({ uploads: [upload] }),
    'storage:outbox': serializeState({ messages: [message] }),
    'storage:chatDrafts': serializeState({ [chatId]: 'Or ten?' }),
    'file:photo.jpg': `data:image/jpeg;base64,${file.buffer.toString('base64')}`,
  };

  const page = await openApp(ada, {
    path: `/chats/${chatId}`,
    beforeLoad: newPage =>
      newPage.addInitScript(
        values => Object.assign(localStorage, values),
        items,
      ),
  });

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    'Or ten?',
  );
  await expect.poll(() => listOwnTitles(ada)).toEqual(['Corner cafe']);
});
