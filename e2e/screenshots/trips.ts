import { addDays } from 'date-fns';

import type { ListSummary } from '../../src/api/generated';
import type { ApiUser } from '../support/api';
import { getButton } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

const device = { hasBasemap: false };

/** A list of its own, so that the demo lists keep their other screenshots. */
async function createTrip(sam: ApiUser, giulia: ApiUser) {
  const { items: lists } = await sam.send('GET', '/lists');
  const source = lists.find(({ name }: ListSummary) => /Sunsets/.test(name));
  const { items } = await sam.send('GET', `/lists/${source.id}/places`);
  const list = await sam.send('POST', '/lists', { name: 'Florence weekend' });
  const placeIds = items.map(
    ({ place }: { place: { id: string } }) => place.id,
  );
  await sam.send('PUT', `/lists/${list.id}/members/${giulia.id}`);
  await sam.send('POST', `/lists/${list.id}/places`, { placeIds });
  return { ...list, placeIds };
}

test('a list and its plan', async ({ createUser, openApp }) => {
  test.slow();
  const [sam, giulia] = [await createUser('sam'), await createUser('giulia')];
  const list = await createTrip(sam, giulia);
  await giulia.createMessage(list.chatId, { text: 'Table for four is booked' });
  const page = await openApp(sam, { path: `/lists/${list.id}` });
  await expect(getButton(page, /Table for four/)).toBeVisible();
  await captureScreen(page, 'trip-list');
  await getButton(page, 'Plan from this list').click();
  await page.getByRole('radio', { name: '2 days' }).click();
  await captureScreen(page, 'trip-plan-length');

  await getButton(page, 'Make the plan').click();
  await expect(getButton(page, 'Start time')).toBeVisible();
  const { planId } = await sam.send('GET', `/lists/${list.id}`);
  const { days } = await sam.send('PUT', `/plans/${planId}/day-start`, {
    dayIndex: 0,
    startMin: 14 * 60,
  });
  await sam.createCheckin(days[0].stops[0].place);
  await expect(page.getByText(/visited/)).toBeVisible();
  await captureScreen(page, 'trip-plan');
  await getButton(page, 'Add stop').click();
  await page.getByRole('checkbox', { disabled: true }).first().waitFor();
  await page.getByRole('tab', { name: 'Nearby' }).click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await captureScreen(page, 'trip-add-stops');
  await sam.send('DELETE', `/lists/${list.id}`);
});

test('cards in a chat', async ({ createUser, openApp }) => {
  const [sam, giulia] = [await createUser('sam'), await createUser('giulia')];
  const { id: listId, chatId, placeIds } = await createTrip(sam, giulia);
  const plan = await sam.send('POST', `/lists/${listId}/plan`, {});
  const ownList = await giulia.send('POST', '/lists', { name: 'Presents' });
  const meetup = await sam.send('POST', '/meetups', {
    placeId: placeIds[0],
    title: 'Farewell dinner',
    startsAt: addDays(Date.now(), 1),
    audience: 'invited',
    listId,
  });
  await sam.createMessage(chatId, { meetupId: meetup.id });
  await giulia.createMessage(chatId, { listId: ownList.id });
  await giulia.createMessage(chatId, { planId: plan.id });
  const page = await openApp(sam, { device, path: `/chats/${chatId}` });
  await expect(getButton(page, /Open plan$/)).toBeVisible();
  await expect(page.getByText(/isn’t available/)).toBeVisible();
  await captureScreen(page, 'trip-cards');
  await giulia.send('DELETE', `/lists/${ownList.id}`);
  await sam.send('DELETE', `/lists/${listId}`);
});
