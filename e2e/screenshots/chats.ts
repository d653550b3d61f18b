import { getButton, setOnline } from '../support/device';
import {
  captureScreen,
  expect,
  stallRequests,
  test,
} from '../support/screenshots';

const CHATS_TAB = { path: '/chats', device: { hasBasemap: false } };

test('chats', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    ...CHATS_TAB,
    // The seeded chats stay unread for other screenshots.
    beforeLoad: stallRequests(/\/read$/),
  });
  await expect(getButton(page, /^Marco/)).toBeVisible();
  await captureScreen(page, 'chats');
  await getButton(page, /^Marco/).click();
  await expect(getButton(page, /That light/).last()).toBeVisible();
  await captureScreen(page, 'chat');
  await getButton(page, 'Send a place').click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'chat-place-picker');
  await getButton(page, 'Back').click();
  await setOnline(page, false);
  await captureScreen(page, 'chat-offline');
});

test('meetup chat and request', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const { items } = await sam.send('GET', '/chats');
  const meetupChat = items.find(
    (chat: { meetupId: unknown; lastMessage: unknown }) =>
      chat.meetupId && chat.lastMessage,
  );
  const page = await openApp(sam, {
    ...CHATS_TAB,
    beforeLoad: stallRequests(/\/read$/),
  });
  await getButton(page, new RegExp(`^${meetupChat.title}`)).click();
  await expect(getButton(page, 'Send')).toBeVisible();
  await captureScreen(page, 'chat-meetup');
  await getButton(page, 'Back').click();
  await getButton(page, /^Requests/).click();
  await expect(getButton(page, /^Priya/)).toBeVisible();
  await captureScreen(page, 'chat-requests');
  await getButton(page, /^Priya/).click();
  await expect(getButton(page, 'Send')).toBeVisible();
  await captureScreen(page, 'chat-request');
});

test('sending a place', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const { items } = await sam.send('GET', '/discover');
  const page = await openApp(sam, {
    ...CHATS_TAB,
    path: `/places/${items[0].id}`,
  });
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Send to Marco Bianchi')).toBeVisible();
  await captureScreen(page, 'send-place');
});

test('a message that fails', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    ...CHATS_TAB,
    beforeLoad: newPage => newPage.routeWebSocket('**/api/socket', () => {}),
  });
  await getButton(page, 'New chat').click();
  await expect(getButton(page, /^Yuki Mori, @/)).toBeVisible();
  await captureScreen(page, 'new-chat');
  await getButton(page, /^Yuki Mori, @/).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Sunday at noon?');
  await page.route('**/messages', route =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 503 })
      : route.fallback(),
  );
  await getButton(page, 'Send').click();
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await captureScreen(page, 'chat-failed');
});

test('chats, empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    ...CHATS_TAB,
    beforeLoad: newPage =>
      newPage.route('**/api/chats?*', route =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      ),
  });
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chats-empty');
});

test('chat, empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), CHATS_TAB);
  await getButton(page, /No messages yet/)
    .first()
    .click();
  await expect(page.getByText('Say hello')).toBeVisible();
  await captureScreen(page, 'chat-empty');
});
