import { confirmAction, sendMessage } from '../support/actions';
import type { ApiUser } from '../support/api';
import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';

async function sendRequest(sender: ApiUser, recipient: ApiUser, text: string) {
  const { id } = await sender.send('POST', '/chats', { userId: recipient.id });
  await sender.createMessage(id, { text });
  return `/chats/${id}`;
}

test('a request stops at three messages until the reply', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const path = await sendRequest(alice, bob, 'One');
  const alicePage = await openApp(alice, { path });
  const bobPage = await openApp(bob, { path });

  await sendMessage(alicePage, 'Two');
  await sendMessage(alicePage, 'Three');
  await expect(
    alicePage.getByText('You can write more once bob replies.'),
  ).toBeVisible();
  await sendMessage(bobPage, 'Hello');
  await sendMessage(alicePage, 'Four');

  await expect(bobPage.getByText('Four')).toBeVisible();
});

test('a new request is marked, and can be dismissed', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await sendRequest(alice, bob, 'Hello');
  const page = await openApp(bob, { path: '/chats' });

  await getButton(page, /^Requests · 1 new/).click();
  await getButton(page, /^alice, New, Hello/).click();
  await getButton(page, 'Dismiss').click();
  await confirmAction(page, 'Dismiss');

  await expect(page.getByText('No requests')).toBeVisible();
});

test('the followed-only setting closes a stranger’s composer', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const alicePage = await openApp(alice, {
    path: await sendRequest(alice, bob, 'Hello'),
  });
  const bobPage = await openApp(bob, { path: '/settings' });

  await bobPage
    .getByRole('switch', { name: 'Only people I follow can message me' })
    .click();

  await expect(
    alicePage.getByText(/only takes messages from people they follow/),
  ).toBeVisible();
});

test('someone who writes and then blocks is reported and blocked back', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await sendRequest(alice, bob, 'An insult');
  const page = await openApp(bob, { path: '/chats' });
  await expect(getButton(page, /^Requests/)).toBeVisible();
  await alice.send('PUT', `/users/${bob.id}/block`);

  await getButton(page, /^Closed chats/).click();
  await getButton(page, /^An insult/).click();
  await getButton(page, 'Report message').click();
  await page.getByRole('radio', { name: 'Harassment or hate' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thanks. We’ll look into it.')).toBeVisible();
  await getButton(page, /^An insult/).click();
  await getButton(page, 'Block the sender').click();
  await confirmAction(page, 'Block');

  await expect(page.getByText('No closed chats')).toBeVisible();
  expect((await bob.send('GET', '/me/blocks')).items).toHaveLength(1);
});
