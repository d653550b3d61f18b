import type { Page } from '@playwright/test';
import { addHours } from 'date-fns';

import type { Position } from '../../src/utils/geo';
import {
  chooseMenuItem,
  confirmAction,
  openMeetupsPanel,
  sendMessage,
} from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';

async function createMeetupAt(
  host: ApiUser,
  title: string,
  position: Position,
) {
  return host.createMeetup({
    title,
    placeId: (await host.createPlace(position)).id,
  });
}

const getCard = (page: Page, title: string) =>
  getButton(page, new RegExp(`^${title}, .* going$`));

async function pickStart(page: Page, localTime: string) {
  await getButton(page, /, Starts/).click();
  await page.getByLabel('Date and time').fill(localTime);
  await getButton(page, 'OK').click();
}

test('acceptance 10: the panel lists the meetup at 80 km and not the one at 120 km', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  const farPosition = offsetPosition(FLORENCE, { northM: 120_000 });
  await createMeetupAt(
    alice,
    'Near walk',
    offsetPosition(FLORENCE, { northM: -80_000 }),
  );
  await createMeetupAt(alice, 'Far walk', farPosition);
  const bobPage = await openApp(await createUser('bob'), { device: FLORENCE });
  const alicePage = await openApp(alice, { device: farPosition });

  await openMeetupsPanel(bobPage);
  await openMeetupsPanel(alicePage);

  await expect(getCard(bobPage, 'Near walk')).toHaveAccessibleName(/80 km/);
  await expect(getCard(bobPage, 'Far walk')).toBeHidden();
  await expect(getCard(alicePage, 'Far walk')).toBeVisible();
  await expect(getCard(alicePage, 'Near walk')).toBeHidden();
});

test('the map moves under the panel, which follows its center', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  await alice.createMeetup({ title: 'Here' });
  await createMeetupAt(
    alice,
    'Just beyond',
    offsetPosition(FLORENCE, { eastM: 100_200 }),
  );
  const page = await openApp(alice);
  await openMeetupsPanel(page);
  await expect(getCard(page, 'Here')).toBeVisible();
  await expect(getCard(page, 'Just beyond')).toBeHidden();

  await page.mouse.move(360, 250);
  await page.mouse.down();
  await page.mouse.move(20, 250, { steps: 5 });
  await page.mouse.up();

  await expect(getCard(page, 'Just beyond')).toBeVisible();
});

test('a meetup’s chat works after the meetup has ended', async ({
  createUser,
  openApp,
  setServerTime,
}) => {
  const alice = await createUser('alice');
  const meetup = await alice.createMeetup();
  const bobPage = await openApp(await createUser('bob'));
  await openMeetupsPanel(bobPage);
  await getButton(bobPage, 'Join Photo walk').click();
  await expect(getButton(bobPage, /^Meetup details/)).toBeVisible();

  await setServerTime(addHours(meetup.endsAt, 1));
  const alicePage = await openApp(alice);
  await openMeetupsPanel(alicePage);
  await expect(alicePage.getByText('No meetups around here')).toBeVisible();
  await alicePage.goto(`/chats/${meetup.chatId}`);
  await expect(getButton(alicePage, /^Meetup details, Ended/)).toBeVisible();
  await sendMessage(alicePage, 'Thanks for coming');
  await expect(bobPage.getByText('Thanks for coming')).toBeVisible();
  await sendMessage(bobPage, 'Same time next week?');

  await expect(alicePage.getByText('Same time next week?')).toBeVisible();
});

test('a host picks the time in the place’s zone', async ({
  createUser,
  openApp,
  setServerTime,
}) => {
  await setServerTime('2030-06-01T00:00:00Z');
  const tokyo = { lat: 35.68, lng: 139.76 };
  const alice = await createUser('alice');
  await (await createUser('bob')).createPlace(tokyo);
  const page = await openApp(alice, { device: tokyo });
  await openMeetupsPanel(page);
  await getButton(page, 'Host a meetup').click();
  await getButton(page, /^River bridge, Viewpoint/).click();
  await page.getByLabel('What’s the plan?').fill('Ramen run');

  await pickStart(page, '2030-06-01T08:00');
  await getButton(page, 'Create meetup').click();
  await expect(page.getByText(/That time has passed/)).toBeVisible();
  await pickStart(page, '2030-06-01T18:30');
  await getButton(page, 'Create meetup').click();

  await expect(
    page.getByText(/^Sat 1 Jun( 2030)? 18:30 local time$/),
  ).toBeVisible();
  const { items } = await alice.send('GET', '/meetups?lat=35.68&lng=139.76');
  expect(items[0].startsAt).toBe('2030-06-01T18:30:00+09:00');
});

test('an edited title shows in the chat that the host returns to', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  const { chatId } = await alice.createMeetup();
  const page = await openApp(alice, { path: `/chats/${chatId}` });
  await getButton(page, /^Meetup details/).click();

  await chooseMenuItem(page, 'Edit meetup');
  await page.getByLabel('What’s the plan?').fill('Night walk');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Night walk' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Night walk, 1 person')).toBeVisible();
});

test('Open chat returns to the chat below instead of stacking another', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  await alice.createMeetup();
  const page = await openApp(alice, { path: '/chats' });
  await getButton(page, /^Photo walk/).click();
  await getButton(page, /^Meetup details/).click();

  await getButton(page, 'Open chat of Photo walk').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('a host removes an attendee', async ({ createUser, openApp }) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  const meetup = await alice.createMeetup();
  await bob.send('PUT', `/meetups/${meetup.id}/attendance`);
  const page = await openApp(alice, { path: `/meetups/${meetup.id}` });

  await getButton(page, 'Remove bob').click();
  await confirmAction(page, 'Remove');

  await expect(page.getByRole('heading', { name: '1 going' })).toBeVisible();
});

test('a cancelled meetup leaves the map', async ({ createUser, openApp }) => {
  const alice = await createUser('alice');
  await alice.createMeetup();
  const page = await openApp(alice);
  await getButton(page, 'Meetup: Photo walk').click();

  await chooseMenuItem(page, 'Cancel meetup');
  await confirmAction(page, 'Cancel meetup');
  await expect(page.getByText('Cancelled')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Meetup: /)).toBeHidden();
});

test('an attendee leaves', async ({ createUser, openApp }) => {
  const bob = await createUser('bob');
  const meetup = await (await createUser('alice')).createMeetup();
  await bob.send('PUT', `/meetups/${meetup.id}/attendance`);
  const page = await openApp(bob);
  await openMeetupsPanel(page);
  await getCard(page, 'Photo walk').click();

  await chooseMenuItem(page, 'Leave meetup');
  await confirmAction(page, 'Leave meetup');

  await expect(getButton(page, 'Join Photo walk')).toBeVisible();
});

test('a meetup’s marker pulses', async ({ createUser, openApp }) => {
  const alice = await createUser('alice');
  await alice.createMeetup();
  const page = await openApp(alice, {
    beforeLoad: newPage =>
      newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });
  const halo = getButton(page, 'Meetup: Photo walk').locator('[style*=scale]');

  const transform = await halo.evaluate(
    element => getComputedStyle(element).transform,
  );

  await expect(halo).not.toHaveCSS('transform', transform);
});
