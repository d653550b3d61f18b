import { chooseMenuItem, confirmAction } from '../support/actions';
import { FLORENCE, offsetPosition } from '../support/api';
import { getButton, getOutput } from '../support/device';
import { expect, test } from '../support/fixtures';

test('a block hides both users from each other everywhere', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  await ada.createPlace({
    title: 'Spot of ada',
    ...offsetPosition(FLORENCE, { eastM: -200 }),
  });
  await bob.createPlace({
    title: 'Spot of bob',
    ...offsetPosition(FLORENCE, { eastM: 200 }),
  });
  await ada.createFriendship(bob);
  const chat = await bob.send('POST', '/chats', { userId: ada.id });
  await bob.createMessage(chat.id, { text: 'Hello' });
  const adaPage = await openApp(ada, { path: `/users/${bob.id}` });

  await chooseMenuItem(adaPage, 'Block');
  await confirmAction(adaPage, 'Block');

  await expect(adaPage.getByText('@bob is blocked')).toBeVisible();
  for (const [page, viewer, other] of [
    [adaPage, ada, bob],
    [await openApp(bob), bob, ada],
  ] as const) {
    const otherName = new RegExp(other.account.username);
    await expect(
      getButton(page, `Spot of ${viewer.account.username}, new`),
    ).toBeVisible();
    await expect(getButton(page, otherName)).toHaveCount(0);

    for (const path of ['/discover', '/chats', '/friends']) {
      await page.goto(path, { waitUntil: 'networkidle' });
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(getButton(page, otherName)).toHaveCount(0);
    }
    await page
      .getByLabel('Search by name or username')
      .fill(other.account.username);
    await expect(page.getByText('Nobody by that name')).toBeVisible();

    await page.goto(`/users/${other.id}`);
    await expect(page.getByText('This profile isn’t available')).toBeVisible();
  }
});

test('the block list lifts a block', async ({ createUser, openApp }) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  await ada.send('PUT', `/users/${bob.id}/block`);
  const page = await openApp(ada, { path: '/settings' });

  await getButton(page, 'Blocked people').click();
  await getButton(page, 'Unblock @bob').click();
  await getButton(page, 'Unblock').click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  expect(await bob.send('GET', `/users/${ada.id}`)).toMatchObject({
    username: 'ada',
  });
});

test('a report is sent with its reason and comment', async ({
  createUser,
  openApp,
}) => {
  const bob = await createUser('bob');
  const page = await openApp(await createUser('ada'), {
    path: `/users/${bob.id}`,
  });
  await chooseMenuItem(page, 'Report this person');
  await expect(getButton(page, 'Send report')).toBeDisabled();

  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await page.getByLabel('Add details (optional)').fill('Sells tours');
  const reportRequest = page.waitForRequest('**/api/reports');
  await getButton(page, 'Send report').click();

  expect((await reportRequest).postDataJSON()).toEqual({
    targetType: 'user',
    targetId: bob.id,
    reason: 'spam',
    comment: 'Sells tours',
  });
  await expect(page.getByText('Thanks. We’ll look into it.')).toBeVisible();
});

test('the privacy policy and the contact address need no account', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await page.getByLabel('Privacy Policy').click();
  await getButton(page, /^Contact us/).click();

  expect(await getOutput(page, 'url')).toBe('mailto:hello@example.com');
});
