import type { Page } from '@playwright/test';

import {
  chooseMenuItem,
  confirmAction,
  waitUntilTappable,
} from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';

async function createDinnerList(owner: ApiUser): Promise<string> {
  const place = await owner.createPlace({ title: 'Pizza' });
  const list = await owner.send('POST', '/lists', {
    name: 'Dinner',
    placeId: place.id,
  });
  return `/lists/${list.id}`;
}

async function openLists(page: Page) {
  await page.getByText('My Map', { exact: true }).click();
  await page.getByText('Lists', { exact: true }).click();
}

test('friends build a list, vote and meet at the top pick', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const path = await createDinnerList(alice);
  await alice.createPlace({
    title: 'Gelato',
    ...offsetPosition(FLORENCE, { northM: 300 }),
  });
  const alicePage = await openApp(alice, { path });
  await getButton(alicePage, 'Invite').click();
  await getButton(alicePage, 'Add bob').click();
  await expect(getButton(alicePage, 'Remove bob')).toBeVisible();

  const bobPage = await openApp(bob);
  await openLists(bobPage);
  await getButton(bobPage, 'Dinner, 2 members · 1 place').click();
  await getButton(bobPage, 'Add a place').click();
  await expect(
    bobPage.getByRole('checkbox', { name: 'Pizza, Already in this list' }),
  ).toBeDisabled();
  await bobPage.getByRole('checkbox', { name: 'Gelato' }).click();
  await getButton(bobPage, 'Add 1 place').click();
  await bobPage.getByLabel('Vote for Gelato, 0 votes').click();
  await expect(bobPage.getByLabel('Vote for Gelato, 1 vote')).toBeChecked();
  await getButton(bobPage, 'Meet at the top pick').click();
  await bobPage.getByLabel('What’s the plan?').fill('Dessert first');
  await getButton(bobPage, 'Create and invite 1').click();

  await expect(getButton(bobPage, /^Gelato, Florence/)).toBeVisible();
});

test('a place is added to a new list and an existing one from its sheet', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  await alice.send('POST', '/lists', { name: 'Dinner' });
  await alice.createPlace({ title: 'Gelato' });
  const page = await openApp(alice);
  await getButton(page, /^Gelato/).click();
  await getButton(page, 'Add to list').click();

  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await getButton(page, 'New list').click();
  await page.getByLabel('List name').fill('Sweets');
  await getButton(page, 'Create list').click();

  await expect(page.getByRole('checkbox', { name: 'Sweets' })).toBeChecked();
  await expect(page.getByText('1 member · 1 place')).toHaveCount(2);
});

test('a list opens on the map', async ({ createUser, openApp }) => {
  const alice = await createUser('alice');
  const page = await openApp(alice, { path: await createDinnerList(alice) });

  await getButton(page, 'Map').click();

  await expect(page.getByText('1 place on the map')).toBeVisible();
  await expect(getButton(page, /^Pizza/)).toBeInViewport();
});

test('the owner renames a list', async ({ createUser, openApp }) => {
  const alice = await createUser('alice');
  const page = await openApp(alice, { path: await createDinnerList(alice) });

  await chooseMenuItem(page, 'Rename list');
  await page.getByLabel('List name').fill('Lunch');
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Lunch' })).toBeVisible();
});

test('an abandoned list name is not offered again', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  const page = await openApp(alice, { path: await createDinnerList(alice) });
  const field = page.getByLabel('List name');
  await chooseMenuItem(page, 'Rename list');
  const name = await field.inputValue();
  await field.fill('Lunch');
  await waitUntilTappable(page);
  await page.mouse.click(200, 120);
  await expect(field).toBeHidden();

  await chooseMenuItem(page, 'Rename list');

  await expect(field).toHaveValue(name);
});

test('a place is removed from a list', async ({ createUser, openApp }) => {
  const alice = await createUser('alice');
  const page = await openApp(alice, { path: await createDinnerList(alice) });

  await chooseMenuItem(page, 'Remove places');
  await getButton(page, 'Remove Pizza').click();
  await confirmAction(page, 'Remove');

  await expect(page.getByText('No places yet')).toBeVisible();
});

test('a deleted list leaves the overview', async ({ createUser, openApp }) => {
  const alice = await createUser('alice');
  await createDinnerList(alice);
  const page = await openApp(alice);
  await openLists(page);
  await getButton(page, /^Dinner, /).click();

  await chooseMenuItem(page, 'Delete list');
  await confirmAction(page, 'Delete list');

  await expect(page.getByText('No lists yet')).toBeVisible();
});

test('a member leaves', async ({ createUser, openApp }) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const path = await createDinnerList(alice);
  await alice.send('PUT', `${path}/members/${bob.id}`);
  const page = await openApp(bob);
  await openLists(page);
  await getButton(page, /^Dinner, /).click();

  await chooseMenuItem(page, 'Leave list');
  await confirmAction(page, 'Leave list');

  await expect(page.getByText('No lists yet')).toBeVisible();
});

test('going back to a list shows a vote that was cast meanwhile', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const path = await createDinnerList(alice);
  await alice.send('PUT', `${path}/members/${bob.id}`);
  const page = await openApp(alice, { path });
  await expect(page.getByLabel('Vote for Pizza, 0 votes')).toBeVisible();
  await getButton(page, 'Invite').click();
  const { items } = await bob.send('GET', `${path}/places`);
  await bob.send('PUT', `${path}/places/${items[0].place.id}/vote`);

  await getButton(page, 'Back').click();

  await expect(page.getByLabel('Vote for Pizza, 1 vote')).toBeVisible();
});
