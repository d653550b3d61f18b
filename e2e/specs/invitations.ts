import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns';

import {
  chooseMenuItem,
  confirmAction,
  openMeetupsPanel,
} from '../support/actions';
import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getSharedUrl } from '../support/links';

const openInbox = (page: Page) => getButton(page, /^Notifications/).click();

test('a list’s meetup invites its members, who answer, and nobody else sees it', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const { id: placeId } = await alice.createPlace();
  const list = await alice.send('POST', '/lists', { name: 'Trip', placeId });
  await alice.send('PUT', `/lists/${list.id}/members/${bob.id}`);
  const alicePage = await openApp(alice, { path: `/lists/${list.id}` });
  const bobPage = await openApp(bob);
  await openInbox(bobPage);
  await expect(getButton(bobPage, /^@alice added you to a list/)).toBeVisible();

  await getButton(alicePage, /^Meet at/).click();
  await expect(
    alicePage.getByRole('radio', { name: /^Invited only/ }),
  ).toBeChecked();
  await alicePage.getByLabel('What’s the plan?').fill('Farewell dinner');
  await getButton(alicePage, 'Create and invite 1').click();
  await expect(getButton(alicePage, 'bob, Hasn’t answered')).toBeVisible();
  await getButton(bobPage, 'Can’t go to Farewell dinner').click();
  await expect(getButton(alicePage, 'bob, Can’t go')).toBeVisible();
  await getButton(bobPage, /^@alice added you to a list/).click();
  await getButton(bobPage, /^Meetup: Farewell dinner/).click();
  await getButton(bobPage, 'Join Farewell dinner').click();

  await expect(
    alicePage.getByRole('heading', { name: '2 going' }),
  ).toBeVisible();
  const carol = await createUser('carol');
  expect((await carol.send('GET', `/places/${placeId}/meetups`)).items).toEqual(
    [],
  );
});

test('“Also get a link” opens the share sheet with the new meetup’s link', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  const place = await alice.createPlace();
  const page = await openApp(alice, { path: `/places/${place.id}` });
  await chooseMenuItem(page, 'Host a meetup');
  await page.getByLabel('What’s the plan?').fill('Farewell dinner');

  await page.getByRole('switch', { name: 'Also get a link' }).click();
  await getButton(page, 'Create meetup').click();

  const response = await page.request.get(await getSharedUrl(page));
  expect(await response.text()).toContain('Farewell dinner');
});

test('a host invites a friend later, who accepts and learns of the cancellation', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createFriendship(bob);
  const { id } = await alice.createMeetup({
    title: 'Dinner',
    audience: 'invited',
  });
  const alicePage = await openApp(alice, { path: `/meetups/${id}` });
  const bobPage = await openApp(bob);
  await openInbox(bobPage);

  await getButton(alicePage, 'Invite').click();
  await alicePage.getByRole('checkbox', { name: 'bob, @bob' }).click();
  await getButton(alicePage, 'Invite 1').click();
  await getButton(bobPage, 'I’m going to Dinner').click();
  await expect(bobPage.getByText('You’re going')).toBeVisible();
  await chooseMenuItem(alicePage, 'Cancel meetup');
  await confirmAction(alicePage, 'Cancel meetup');

  await expect(
    getButton(bobPage, /^A meetup was cancelled.*Dinner/),
  ).toBeVisible();
});

test('a new follower is followed back from the inbox', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const page = await openApp(alice);
  await openInbox(page);
  await bob.send('PUT', `/users/${alice.id}/follow`);

  await getButton(page, /^Follow back/).click();

  await expect
    .poll(async () => (await bob.send('GET', '/me/friends')).items.length)
    .toBe(1);
  await expect(getButton(page, /^Follow back/)).toBeHidden();
});

test('an owner is notified of a meetup at her place, and her block cancels it', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const { id } = await bob.createMeetup({
    title: 'Dinner',
    placeId: (await alice.createPlace()).id,
  });
  const hostPage = await openApp(bob, { path: `/meetups/${id}` });
  const ownerPage = await openApp(alice);
  await openInbox(ownerPage);

  await getButton(ownerPage, /^@bob is hosting a meetup at your place/).click();
  await getButton(ownerPage, 'bob, Host').click();
  await chooseMenuItem(ownerPage, 'Block');
  await confirmAction(ownerPage, 'Block');

  await expect(hostPage.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('an attendee whom the host blocks is shown to the host, and can leave', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const { id, chatId } = await alice.createMeetup({ title: 'Dinner' });
  await bob.send('PUT', `/meetups/${id}/attendance`);
  const hostPage = await openApp(alice, { path: `/meetups/${id}` });
  const bobPage = await openApp(bob, { path: `/chats/${chatId}` });
  await expect(getButton(bobPage, /^Meetup details/)).toBeVisible();

  await alice.send('PUT', `/users/${bob.id}/block`);
  await expect(hostPage.getByText('Blocked', { exact: true })).toBeVisible();
  await getButton(bobPage, 'Leave meetup').click();
  await confirmAction(bobPage, 'Leave meetup');

  await expect(
    hostPage.getByRole('heading', { name: '1 going' }),
  ).toBeVisible();
});

test('a host who blocks the place’s owner still sees the location', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await bob.createMeetup({
    title: 'Dinner',
    placeId: (await alice.createPlace()).id,
  });
  await bob.send('PUT', `/users/${alice.id}/block`);
  const page = await openApp(bob);

  await openMeetupsPanel(page);
  await getButton(page, /^Dinner, .* going$/).click();

  await expect(getButton(page, /^River bridge/)).toBeVisible();
});

test('an edit that puts the end in the past ends the meetup after a confirmation', async ({
  createUser,
  openApp,
  setServerTime,
}) => {
  const bob = await createUser('bob');
  const meetup = await bob.createMeetup();
  await setServerTime(addMinutes(meetup.startsAt, 45));
  const page = await openApp(bob, { path: `/meetups/${meetup.id}` });

  await chooseMenuItem(page, 'Edit meetup');
  await getButton(page, /How long/).click();
  await page.getByRole('radio', { name: '30 min', exact: true }).click();
  await getButton(page, 'Save changes').click();
  await confirmAction(page, 'End it now');

  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
});
