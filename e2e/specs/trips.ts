import type { Page } from '@playwright/test';

import { chooseMenuItem, sendMessage, signIn } from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import {
  getButton,
  getOutput,
  setDevice,
  setOnline,
  waitUntilStored,
} from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  completeOnboarding,
  getLinkPath,
  getSharedUrl,
} from '../support/links';

const TITLES = ['Fountain', 'Tower', 'Garden'];

/** 500 m apart, from south to north. */
async function createPlaces(user: ApiUser) {
  const places = [];
  for (const [index, title] of TITLES.entries()) {
    const position = offsetPosition(FLORENCE, { northM: 500 * index });
    places.push(
      await user.createPlace({ title, category: 'photo', ...position }),
    );
  }
  return places;
}

async function createOwnPlan(user: ApiUser) {
  await createPlaces(user);
  const body = { text: 'plan my day', ...FLORENCE };
  return (await user.send('POST', '/assistant/search', body)).plan;
}

const getCheckbox = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });
const getStopMenus = (page: Page) => getButton(page, /^Options for/);

async function chooseStopItem(page: Page, title: string, name: string) {
  await getButton(page, `Options for ${title}`).click();
  await getButton(page, name).click();
}

test('three people go from a link to a vote, a plan and a meetup', async ({
  createUser,
  openApp,
}) => {
  test.slow();
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  await createPlaces(alice);
  const list = await alice.send('POST', '/lists', { name: 'Weekend' });
  const path = `/lists/${list.id}`;
  await alice.send('PUT', `${path}/members/${bob.id}`);
  const alicePage = await openApp(alice, { path });
  const bobPage = await openApp(bob, { path });

  const noorPage = await test.step('a newcomer signs up', async () => {
    await getButton(alicePage, 'Invite by link').click();
    const url = await getSharedUrl(alicePage);
    const page = await openApp(null, { path: getLinkPath(url) });
    await signIn(page, 'noor@example.com');
    await completeOnboarding(page, 'noor');
    await getButton(page, 'Join list').click();
    await expect(getButton(bobPage, /^3 members/)).toBeVisible();
    return page;
  });

  await test.step('they add places, vote and talk', async () => {
    await getButton(bobPage, 'Add a place').click();
    await getCheckbox(bobPage, 'Fountain').click();
    await getCheckbox(bobPage, 'Tower').click();
    await getButton(bobPage, 'Add 2 places').click();
    await noorPage.getByLabel('Vote for Tower, 0 votes').click();
    await alicePage.getByLabel('Vote for Tower, 1 vote').click();
    await expect(bobPage.getByLabel('Vote for Tower, 2 votes')).toBeVisible();
    await getButton(noorPage, /^List chat/).click();
    await sendMessage(noorPage, 'Count me in');
    await expect(
      getButton(bobPage, /^List chat, 1 unread, .*Count me in/),
    ).toBeVisible();
    await getButton(noorPage, 'Back').last().click();
  });

  await test.step('they edit one plan', async () => {
    await getButton(bobPage, 'Plan from this list').click();
    await getButton(bobPage, 'Make the plan').click();
    await getButton(noorPage, 'Open plan').click();
    await getButton(noorPage, 'Add stop').click();
    await expect(
      getCheckbox(noorPage, 'Tower, Already in this plan'),
    ).toBeDisabled();
    await noorPage.getByRole('tab', { name: 'Nearby' }).click();
    await getCheckbox(noorPage, 'Garden').click();
    await getButton(noorPage, 'Add 1 place').click();
    await expect(getStopMenus(bobPage)).toHaveCount(3);
    await getButton(bobPage, 'Start time').click();
    await bobPage.getByLabel('Time', { exact: true }).fill('14:00');
    await getButton(bobPage, 'OK').click();
    await expect(getButton(noorPage, /^Tower, Next.*(2|14):00/)).toBeVisible();
  });

  await test.step('a check-in ticks the stop for one of them', async () => {
    await setDevice(noorPage, offsetPosition(FLORENCE, { northM: 500 }));
    await getButton(noorPage, /^Tower, Next/).click();
    await getButton(noorPage, 'Check in').click();
    await getButton(noorPage, 'Check in now').click();
    await expect(getButton(noorPage, /^Checked in/)).toBeVisible();
    await getButton(noorPage, 'Close').last().click();
    await expect(noorPage.getByText(/^1 of 3 visited/)).toBeVisible();
    await getButton(noorPage, 'Directions to next stop').click();
    expect(await getOutput(noorPage, 'directions')).toBe(
      `${FLORENCE.lat},${FLORENCE.lng}`,
    );
    await expect(bobPage.getByText(/^3 stops/)).toBeVisible();
  });

  await test.step('they meet at the top pick', async () => {
    await getButton(alicePage, 'Meet at the top pick').click();
    await alicePage.getByLabel('What’s the plan?').fill('Farewell dinner');
    await getButton(alicePage, 'Create and invite 2').click();
    for (const page of [bobPage, noorPage]) {
      await getButton(page, /^Open the list/).click();
      await getButton(page, /^Meetup: Farewell dinner/).click();
      await getButton(page, /^I’m going/).click();
    }
    await expect(alicePage.getByText('@noor').last()).toBeVisible();
    await expect(alicePage.getByText('3 going').last()).toBeVisible();
  });
});

test('an edited plan is readable after an offline restart', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  const plan = await createOwnPlan(alice);
  await alice.createPlace({ title: 'Hotel', visibility: 'private' });
  const page = await openApp(alice, { path: `/plans/${plan.id}` });

  await chooseStopItem(page, 'Tower', 'Change the stay');
  await page.getByRole('radio', { name: '2 h', exact: true }).click();
  await chooseStopItem(page, 'Garden', 'Move to another day');
  await getButton(page, 'A new day').click();
  await expect(page.getByRole('radio', { name: 'Day 2' })).toBeVisible();
  await getButton(page, 'Add stop').click();
  await page.getByRole('tab', { name: 'Private' }).click();
  await getCheckbox(page, 'Hotel').click();
  await getButton(page, 'Add 1 place').click();
  await chooseMenuItem(page, 'Rename plan');
  await page.getByLabel('Plan name').fill('Birthday');
  await getButton(page, 'Save changes').click();
  await waitUntilStored(page, 'Birthday');
  await setOnline(page, false);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Birthday' })).toBeVisible();
  await expect(getButton(page, /^Tower, .* 2 h$/)).toBeVisible();
  await expect(getButton(page, 'Options for Hotel')).toBeVisible();
  await expect(getButton(page, 'Directions to next stop')).toBeEnabled();
});

test('a plan’s stops go to a list in one tap', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  const plan = await createOwnPlan(alice);
  await alice.send('POST', '/lists', { name: 'Weekend' });
  const page = await openApp(alice, { path: `/plans/${plan.id}` });

  await chooseMenuItem(page, 'Add stops to a list');
  await getButton(page, /^Weekend/).click();

  await expect(getButton(page, '1 member · 3 places')).toBeVisible();
});

test('a card shows what its reader may see, and follows a change of that', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const plan = await createOwnPlan(alice);
  const list = await alice.send('POST', '/lists', { name: 'Weekend' });
  const chat = await bob.send('POST', '/chats', { userId: alice.id });
  const bobPage = await openApp(bob, { path: `/chats/${chat.id}` });
  const page = await openApp(alice);
  for (const path of [`/lists/${list.id}`, `/plans/${plan.id}`]) {
    await page.goto(path);
    await chooseMenuItem(page, 'Send to chat');
    await getButton(page, 'Send to bob').click();
    await expect(getButton(page, 'Sent to bob').first()).toBeVisible();
  }
  await expect(bobPage.getByText(/list isn’t available/)).toBeVisible();

  await alice.send('PUT', `/lists/${list.id}/members/${bob.id}`);

  await expect(getButton(bobPage, 'Weekend. Open list')).toBeVisible();
  await getButton(bobPage, 'A plan for Florence. Open plan').click();
  await expect(bobPage.getByText('Garden')).toBeVisible();
});
