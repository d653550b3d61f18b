import { getButton } from '../support/device';
import {
  captureScreen,
  expect,
  stallRequests,
  test,
} from '../support/screenshots';

const device = { hasBasemap: false };

test('a meetup from a list', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const { items } = await sam.send('GET', '/lists');
  const page = await openApp(sam, { device, path: `/lists/${items[0].id}` });
  await getButton(page, /^Meet at/).click();
  await page.getByLabel('What’s the plan?').fill('Farewell dinner');
  await page.getByLabel('What’s the plan?').blur();
  await captureScreen(page, 'meetup-create-invited');
  await getButton(page, /^Create and invite/).click();
  await expect(page.getByRole('heading', { name: 'Invited' })).toBeVisible();
  await captureScreen(page, 'meetup-host');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Meetup: Farewell dinner/)).toBeVisible();
  await captureScreen(page, 'list-meetup');
});

test('an invitation', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  await (await createUser('jonas')).send('PUT', `/users/${sam.id}/follow`);
  // The seeded entries stay unread for other screenshots.
  const page = await openApp(sam, {
    device,
    beforeLoad: stallRequests(/\/read$/),
  });
  await getButton(page, /^Notifications/).click();
  await expect(getButton(page, /^@jonas started following/)).toBeVisible();
  await captureScreen(page, 'inbox-invitation');
  await getButton(page, /^@giulia invited you/).click();
  await expect(page.getByText('Giulia Conti invited you')).toBeVisible();
  await captureScreen(page, 'meetup-invitation');
});

test('requests and closed chats', async ({ createUser, openApp }) => {
  const recipient = await createUser('recipient');
  const [sender, blocker] = [
    await createUser('sender'),
    await createUser('blocker'),
  ];
  const paths = [];
  for (const user of [sender, blocker]) {
    const { id } = await user.send('POST', '/chats', { userId: recipient.id });
    paths.push(`/chats/${id}`);
    for (const text of ['Hi!', 'Are you around?', 'Why don’t you answer?']) {
      await user.createMessage(id, { text });
    }
  }
  await blocker.send('PUT', `/users/${recipient.id}/block`);
  const page = await openApp(recipient, { device, path: '/chats' });
  await expect(getButton(page, /^Closed chats/)).toBeVisible();
  await captureScreen(page, 'chats-requests-new');
  await getButton(page, /^Closed chats/).click();
  await expect(getButton(page, /^Why don’t/)).toBeVisible();
  await captureScreen(page, 'chats-closed');
  await page.goto(paths[0]!);
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'chat-request-dismiss');
  const senderPage = await openApp(sender, { device, path: paths[0] });
  await expect(senderPage.getByText(/You can write more once/)).toBeVisible();
  await captureScreen(senderPage, 'chat-awaiting-reply');
});
