import { addHours } from 'date-fns';

import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import { getButton } from '../support/device';
import { expect, test as base } from '../support/fixtures';

const test = base.extend<{ ada: ApiUser; bob: ApiUser }>({
  ada: async ({ createUser }, provide) => provide(await createUser('ada')),
  bob: async ({ createUser }, provide) => provide(await createUser('bob')),
});

async function createJoinedMeetup(host: ApiUser, attendee: ApiUser) {
  const meetup = await host.createMeetup();
  await attendee.send('PUT', `/meetups/${meetup.id}/attendance`);
  return meetup;
}

test('the top pick follows votes that were cast while the list was open', async ({
  ada,
  bob,
  openApp,
}) => {
  await ada.createFriendship(bob);
  const pizza = await ada.createPlace({ title: 'Pizza' });
  const gelato = await ada.createPlace({
    title: 'Gelato',
    ...offsetPosition(FLORENCE, { northM: 300 }),
  });
  const { id } = await ada.send('POST', '/lists', {
    name: 'Dinner',
    placeId: pizza.id,
  });
  await ada.send('PUT', `/lists/${id}/places/${gelato.id}`);
  await ada.send('PUT', `/lists/${id}/members/${bob.id}`);
  await ada.send('PUT', `/lists/${id}/places/${pizza.id}/vote`);
  const page = await openApp(ada, { path: `/lists/${id}` });
  await expect(page.getByLabel('Vote for Pizza, 1 vote')).toBeVisible();

  for (const user of [ada, bob]) {
    await user.send('PUT', `/lists/${id}/places/${gelato.id}/vote`);
  }
  await expect(page.getByLabel('Vote for Gelato, 2 votes')).toBeVisible();
  await getButton(page, 'Meet at the top pick').click();
  await page.getByLabel('What’s the plan?').fill('Dessert first');
  await getButton(page, 'Create and invite 1').click();

  await expect(getButton(page, /^Gelato, Florence/)).toBeVisible();
});

test('an open chat gets a line when its meetup moves, and when it is cancelled', async ({
  ada,
  bob,
  openApp,
}) => {
  const meetup = await createJoinedMeetup(ada, bob);
  const page = await openApp(bob, { path: `/chats/${meetup.chatId}` });
  await expect(getButton(page, /^Meetup details/)).toBeVisible();

  await ada.send('PATCH', `/meetups/${meetup.id}`, {
    startsAt: addHours(meetup.startsAt, 1),
    endsAt: addHours(meetup.endsAt, 1),
  });
  await expect(page.getByText(/^New time: /)).toBeVisible();
  await ada.send('DELETE', `/meetups/${meetup.id}`);

  await expect(page.getByText('This meetup was cancelled')).toBeVisible();
  await expect(getButton(page, /^Meetup details, Cancelled/)).toBeVisible();
});

test('a removed attendee loses the open chat', async ({
  ada,
  bob,
  openApp,
}) => {
  const meetup = await createJoinedMeetup(ada, bob);
  const page = await openApp(bob, { path: `/chats/${meetup.chatId}` });
  await expect(getButton(page, /^Meetup details/)).toBeVisible();

  await ada.send('DELETE', `/meetups/${meetup.id}/attendees/${bob.id}`);

  await expect(page.getByText('This chat isn’t available')).toBeVisible();
});

test('a chat’s card follows its place’s renaming and deletion', async ({
  ada,
  bob,
  openApp,
}) => {
  await ada.createFriendship(bob);
  const place = await ada.createPlace();
  const chat = await ada.send('POST', '/chats', { userId: bob.id });
  await ada.createMessage(chat.id, { placeId: place.id });
  const page = await openApp(bob, { path: `/chats/${chat.id}` });
  await expect(getButton(page, 'River bridge. Open on map')).toBeVisible();

  await ada.send('PATCH', `/places/${place.id}`, { title: 'Old bridge' });
  await expect(getButton(page, 'Old bridge. Open on map')).toBeVisible();
  await ada.send('DELETE', `/places/${place.id}`);

  await expect(page.getByText('No longer available')).toBeVisible();
});

test('a place that answers 404 leaves the map', async ({
  ada,
  bob,
  openApp,
}) => {
  const place = await ada.createPlace();
  const page = await openApp(bob);
  await expect(getButton(page, 'River bridge, new')).toBeVisible();
  await page.route('**/api/places?*', () => {});
  await ada.send('DELETE', `/places/${place.id}`);

  await getButton(page, 'River bridge, new').click();

  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(page.getByLabel('River bridge, new')).toHaveCount(0);
});

test('an open profile disappears when its owner blocks the viewer', async ({
  ada,
  bob,
  openApp,
}) => {
  const page = await openApp(bob, { path: `/users/${ada.id}` });
  await expect(getButton(page, 'Follow, @ada')).toBeVisible();

  await ada.send('PUT', `/users/${bob.id}/block`);

  await expect(page.getByText('This profile isn’t available')).toBeVisible();
});
