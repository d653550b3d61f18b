import type { WebSocketRoute } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { chooseMenuItem, confirmAction, sendMessage } from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import {
  getButton,
  getDevice,
  setOnline,
  waitUntilStored,
} from '../support/device';
import { expect, test, type Fixtures } from '../support/fixtures';

async function createChat(user: ApiUser, peer: ApiUser): Promise<string> {
  const chat = await user.send('POST', '/chats', { userId: peer.id });
  return `/chats/${chat.id}`;
}

function postMessage(user: ApiUser, chatPath: string, text: string) {
  const body = { clientMessageId: randomUUID(), text };
  return user.send('POST', `${chatPath}/messages`, body);
}

test('acceptance 8: a sent place is a card that centers the map on it', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const position = offsetPosition(FLORENCE, { northM: 9_000, eastM: 6_000 });
  const place = await alice.createPlace({ title: 'Hill chapel', ...position });
  const recipient = await openApp(bob, { path: '/chats' });
  await expect(recipient.getByText('No chats yet')).toBeVisible();

  const sender = await openApp(alice, { path: `/places/${place.id}` });
  await getButton(sender, 'Send').click();
  await getButton(sender, 'Send to bob').click();
  await expect(sender.getByText('Sent to bob')).toBeVisible();

  await getButton(recipient, /^alice, 1 unread, Shared Hill chapel/).click();
  await getButton(recipient, 'Hill chapel. Open on map').click();
  await expect(
    recipient.getByRole('heading', { name: 'Hill chapel' }),
  ).toBeVisible();
  await expect
    .poll(async () => (await getDevice(recipient)).mapCamera)
    .toMatchObject({
      lat: expect.closeTo(position.lat, 2),
      lng: expect.closeTo(position.lng, 3),
    });
});

test('a new chat arrives as a request, and both sides talk live', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const sender = await openApp(alice, { path: '/chats' });
  const recipient = await openApp(bob, { path: '/chats' });

  await getButton(sender, 'New chat').click();
  await sender.getByLabel('Search by name or username').fill('bo');
  await getButton(sender, 'bob, @bob').click();
  await sendMessage(sender, 'Hello <b>Bob</b>');
  await expect(sender.getByText(/· Sent$/)).toBeVisible();

  await getButton(recipient, /^Requests · 1 new, 1 person/).click();
  await getButton(recipient, /^alice, New, Hello <b>Bob<\/b>/).click();
  await expect(recipient.getByText('You don’t follow alice.')).toBeVisible();
  await sendMessage(recipient, 'Hi Alice');
  await expect(getButton(sender, 'bob: Hi Alice')).toBeVisible();
  await expect(recipient.getByText('You don’t follow alice.')).toBeHidden();
});

test('a place from the composer reaches the open chat and the sender’s chat list', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  await alice.createPlace();
  const path = await createChat(alice, bob);
  await postMessage(alice, path, 'Hello');
  const sender = await openApp(alice, { path: '/chats' });
  const recipient = await openApp(bob, { path });
  await getButton(sender, /^bob, You: Hello/).click();

  await getButton(sender, 'Send a place').click();
  await sender.getByRole('tab', { name: 'Mine' }).click();
  await getButton(sender, /^River bridge/).click();
  await expect(getButton(recipient, 'River bridge. Open on map')).toBeVisible();

  await getButton(sender, 'Back').click();
  await expect(getButton(sender, /^bob, You: Shared River/)).toBeVisible();
});

test('messages missed during an outage arrive, and one written in it is sent', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const path = await createChat(alice, bob);
  await postMessage(alice, path, 'Before');
  let isReachable = true;
  let socket: WebSocketRoute | undefined;
  const page = await openApp(bob, {
    path,
    beforeLoad: newPage =>
      newPage.routeWebSocket('**/api/socket', route => {
        socket = route;
        return isReachable ? route.connectToServer() : route.close();
      }),
  });
  await sendMessage(page, 'Connected');
  await expect(page.getByText(/· Sent$/)).toBeVisible();

  isReachable = false;
  await socket?.close();
  await postMessage(alice, path, 'Missed');
  await sendMessage(page, 'Delayed');
  isReachable = true;

  await expect(getButton(page, 'alice: Missed')).toBeVisible();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(getButton(page, 'You: Delayed')).toHaveCount(1);
});

test('older history loads on scroll, and a button returns to the latest message', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const path = await createChat(alice, bob);
  for (let index = 1; index <= 45; index++) {
    await postMessage(alice, path, `Line ${index}`);
  }
  const page = await openApp(bob, { path });

  await getButton(page, 'alice: Line 45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getButton(page, 'alice: Line 1')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await getButton(page, 'Jump to the latest message').click();
  await expect(getButton(page, 'alice: Line 45')).toBeInViewport();
});

test('offline after a restart, a chat is readable and its composer is disabled', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const path = await createChat(alice, bob);
  await postMessage(alice, path, 'See you at noon');
  const page = await openApp(bob, { path });
  await waitUntilStored(page, 'See you at noon');

  await setOnline(page, false);
  await page.reload();

  await expect(getButton(page, 'alice: See you at noon')).toBeVisible();
  await expect(
    page.getByRole('textbox', { name: 'Message' }),
  ).not.toBeEditable();
});

test('a chat of 10,000 loaded messages renders only the rows near the viewport', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const path = await createChat(alice, bob);
  await postMessage(alice, path, 'Line');
  const [message] = (await bob.send('GET', `${path}/messages`)).items;
  const items = Array.from({ length: 10_000 }, (_, index) => ({
    ...message,
    id: randomUUID(),
    clientMessageId: randomUUID(),
    sequence: 10_000 - index,
    text: `Line ${10_000 - index}`,
  }));
  const page = await openApp(bob, {
    path,
    beforeLoad: async newPage => {
      // The server does not hold these sequences, so the socket is not connected to it.
      await newPage.routeWebSocket('**/api/socket', () => {});
      await newPage.route(`**/api${path}/messages`, route =>
        route.fulfill({ json: { items, nextCursor: null } }),
      );
    },
  });
  const rows = page.getByText(/^Line \d+$/);

  await getButton(page, 'alice: Line 10000').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3_000);
    await expect(page.getByText(/^Line 97\d\d$/).first()).toBeAttached({
      timeout: 500,
    });
  }).toPass();

  await expect.poll(() => rows.count()).toBeLessThan(200);
});

async function openSpamRequest({
  createUser,
  openApp,
}: Pick<Fixtures, 'createUser' | 'openApp'>) {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await postMessage(alice, await createChat(alice, bob), 'Buy followers');
  const page = await openApp(bob, { path: '/chats' });
  await getButton(page, /^Requests/).click();
  await getButton(page, /^alice/).click();
  return page;
}

test('a message can be reported', async ({ createUser, openApp }) => {
  const page = await openSpamRequest({ createUser, openApp });

  await getButton(page, 'alice: Buy followers').click();
  await getButton(page, 'Report message').click();
  await page.getByRole('radio', { name: /Spam/ }).click();
  const reportResponse = page.waitForResponse('**/api/reports');
  await getButton(page, 'Send report').click();

  expect((await reportResponse).ok()).toBe(true);
});

test('blocking a sender removes their request', async ({
  createUser,
  openApp,
}) => {
  const page = await openSpamRequest({ createUser, openApp });

  await chooseMenuItem(page, 'Block alice');
  await confirmAction(page, 'Block');
  await expect(page.getByText('No requests')).toBeVisible();
});
