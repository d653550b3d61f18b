import type { Page } from '@playwright/test';

import { signIn } from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import { getButton, setOnline, waitUntilStored } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openMyMap } from '../support/myMap';

const PRIVATE_TEXTS = ['Hidden bench', 'Meet at nine', 'plan my day'];

const getTab = (page: Page, name: string) => page.getByRole('tab', { name });
const getBanner = (page: Page) =>
  page.getByText('Updates are paused').filter({ visible: true }).first();
const getChatRow = (page: Page) => getButton(page, /^bob/);
const readStorage = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

/** Returns the function with which `friend` writes to `user`. */
async function createRecords(user: ApiUser, friend: ApiUser) {
  await friend.createPlace({ title: 'River bridge' });
  await user.createPlace({ title: 'Hidden bench', visibility: 'private' });
  await user.send('PUT', `/users/${friend.id}/follow`);
  await user.send('POST', '/assistant/search', {
    text: 'plan my day',
    ...FLORENCE,
  });
  const chat = await friend.send('POST', '/chats', { userId: user.id });
  const sendMessage = (text: string) => friend.createMessage(chat.id, { text });
  await sendMessage('Meet at nine');
  return sendMessage;
}

/** Shows the map, My Map, the plan and the chat, and ends in the chat. */
async function visitScreens(page: Page) {
  await expect(getButton(page, 'River bridge, new')).toBeVisible();
  await openMyMap(page, 'Private');
  await expect(getButton(page, /^Hidden bench, Viewpoint/)).toBeVisible();
  await getTab(page, 'Explore').click();

  await getButton(page, 'Search').click();
  await getButton(page, /plan my day/).click();
  await expect(getButton(page, 'Options for River bridge')).toBeVisible();
  await getButton(page, 'Back').last().click();
  await getButton(page, 'Back').last().click();

  await getButton(page, /^Chats/).click();
  await getChatRow(page).click();
  await expect(getButton(page, 'bob: Meet at nine')).toBeVisible();
}

async function waitForStoredScreens(page: Page) {
  // The chat's list entry and its history each hold the text.
  await expect
    .poll(() => readStorage(page))
    .toMatch(/Meet at nine[^]*Meet at nine/);
}

/** The phone keeps its network; only the server fails to answer. */
async function setServerReachable(page: Page, isReachable: boolean) {
  await (isReachable
    ? page.unroute('**/api/**')
    : page.route('**/api/**', route => route.fulfill({ status: 502 })));
}

for (const [cause, setConnected] of [
  ['no network', setOnline],
  ['an unreachable server', setServerReachable],
] as const) {
  test(`after a restart with ${cause}, the app is readable and then catches up`, async ({
    createUser,
    openApp,
  }) => {
    const [ada, bob] = [await createUser('ada'), await createUser('bob')];
    const sendMessage = await createRecords(ada, bob);
    const page = await openApp(ada);
    await visitScreens(page);
    await waitForStoredScreens(page);

    await setConnected(page, false);
    await page.goto('/');

    await expect(getBanner(page)).toBeVisible();
    await visitScreens(page);
    await expect(
      page.getByRole('textbox', { name: 'Message' }),
    ).not.toBeEditable();

    await sendMessage('Make it ten');
    await bob.createPlace({
      title: 'Rose garden',
      ...offsetPosition(FLORENCE, { northM: -400 }),
    });
    await setConnected(page, true);

    await expect(getButton(page, 'bob: Make it ten')).toBeVisible();
    await expect(getBanner(page)).toBeHidden();
    await getButton(page, 'Back').last().click();
    await getButton(page, 'Map').click();
    await expect(getButton(page, 'Rose garden, new')).toBeVisible();
  });
}

test('the offline banner promises no content on a screen without any', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('alice'));
  await setOnline(page, false);

  await page.goto('/rankings');

  await expect(page.getByText(/^This will load by itself/)).toBeVisible();
  await expect(page.getByRole('status')).toHaveText(
    /You’re offline\. Updates are paused\.$/,
  );
});

test('offline, a write that cannot wait says why it is unavailable', async ({
  createUser,
  openApp,
}) => {
  const bob = await createUser('bob');
  const page = await openApp(await createUser('ada'), {
    path: `/users/${bob.id}`,
  });
  await expect(getButton(page, 'Follow, @bob')).toBeVisible();

  await setOnline(page, false);
  await getButton(page, 'Follow, @bob').click();

  await expect(page.getByText('This needs a connection.')).toBeVisible();
});

test('offline, a map filter is not selected', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'));
  await setOnline(page, false);
  await getButton(page, /^Filter by people/).click();

  await page.getByRole('checkbox', { name: 'Friends' }).click();

  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await expect(
    page.getByRole('checkbox', { name: 'Friends' }),
  ).not.toBeChecked();
});

test('the user’s own resources are readable offline without having been opened', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const page = await openApp(ada);
  const place = await bob.createPlace({
    title: 'Rose garden',
    note: 'Use the side gate',
  });
  const meetup = await bob.createMeetup({ placeId: place.id });
  await ada.send('PUT', `/places/${place.id}/save`);
  await ada.send('PUT', `/meetups/${meetup.id}/attendance`);
  const list = await ada.send('POST', '/lists', {
    name: 'Sunday',
    placeId: place.id,
  });
  const { plan } = await ada.send('POST', '/assistant/search', {
    text: 'plan my day',
    ...FLORENCE,
  });
  await ada.createPlace({ title: 'Hidden bench', visibility: 'private' });
  for (const text of [
    'Hidden bench',
    'Use the side gate',
    'Sunday',
    'totalMin',
    'Photo walk',
  ]) {
    await waitUntilStored(page, text);
  }

  await setOnline(page, false);

  for (const [path, text] of [
    [`/places/${place.id}`, 'Use the side gate'],
    [`/lists/${list.id}`, 'Rose garden'],
    [`/plans/${plan.id}`, 'Rose garden'],
    [`/meetups/${meetup.id}`, 'Photo walk'],
  ]) {
    await page.goto(path!);
    await expect(page.getByText(text!).last()).toBeVisible();
  }
  await page.goto('/');
  await openMyMap(page, 'Private');
  await expect(getButton(page, /^Hidden bench, Viewpoint/)).toBeVisible();
});

test('offline, a list and a saved place show a meetup that they never showed online', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const place = await bob.createPlace({ note: 'Use the side gate' });
  await ada.send('PUT', `/places/${place.id}/save`);
  const list = await ada.send('POST', '/lists', { name: 'Sunday' });
  const page = await openApp(ada);
  await waitUntilStored(page, 'Use the side gate');
  await ada.createMeetup({ placeId: place.id, listId: list.id });
  await waitUntilStored(page, 'ofList');

  await setOnline(page, false);

  for (const path of [`/lists/${list.id}`, `/places/${place.id}`]) {
    await page.goto(path);
    await expect(getButton(page, /Photo walk/)).toBeVisible();
  }
});

test('a second account on the same phone finds nothing of the first', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  await createRecords(ada, await createUser('bob'));
  const carol = await createUser('carol');
  const page = await openApp(ada);
  await visitScreens(page);
  await page.getByRole('textbox', { name: 'Message' }).fill('Unsent draft');
  await waitForStoredScreens(page);
  const secrets = [ada.id, ada.token, 'ada@', 'Unsent draft', ...PRIVATE_TEXTS];
  const findStoredSecrets = async () => {
    const storage = await readStorage(page);
    return secrets.filter(secret => storage.includes(secret));
  };

  await getButton(page, 'Back').last().click();
  await getButton(page, 'Profile').click();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Sign out/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect.poll(findStoredSecrets).toEqual([]);
  await signIn(page, carol.account.email);
  await expect(getButton(page, 'River bridge, new')).toBeVisible();

  // Offline, whatever is shown comes from the phone.
  await setOnline(page, false);
  await openMyMap(page, 'Private');
  await getButton(page, /^Chats/).click();
  await expect(getBanner(page)).toBeVisible();
  const html = await page.content();
  expect(secrets.filter(secret => html.includes(secret))).toEqual([]);
  await expect.poll(() => readStorage(page)).toContain('River bridge');
  expect(await findStoredSecrets()).toEqual([]);
});
