import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import {
  chooseMenuItem,
  confirmAction,
  fillPlaceForm,
  submitPlaceForm,
} from '../support/actions';
import { FLORENCE } from '../support/api';
import { getButton, waitUntilStored } from '../support/device';
import { expect, PHONE_SIZE, test } from '../support/fixtures';

const getTab = (page: Page, name: string) => page.getByRole('tab', { name });

test('the audience is in view without scrolling, on a small phone too', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await getButton(page, 'Take photo').click();

  for (const size of [PHONE_SIZE, { width: 320, height: 568 }]) {
    await page.setViewportSize(size);
    for (const element of [
      getTab(page, 'Only me'),
      getTab(page, 'In 2 hours'),
      page.getByText(/will see your name, this exact spot/),
    ]) {
      await expect(element).toBeInViewport({ ratio: 1 });
    }
  }
});

test('a delayed place reaches another phone after 2 hours', async ({
  createUser,
  openApp,
  setServerTime,
  runJobs,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await fillPlaceForm(page, 'Corner cafe');
  await getTab(page, 'In 2 hours').click();
  await submitPlaceForm(page);
  await getButton(page, 'Show').click();
  await getButton(page, /^Corner cafe, Public from/).click();
  await expect(page.getByText(/Only you can see it until/)).toBeVisible();
  const otherPage = await openApp(await createUser('bob'), {
    path: new URL(page.url()).pathname,
  });
  await expect(otherPage.getByText('No longer available')).toBeVisible();

  await setServerTime(addMinutes(Date.now(), 121));
  await runJobs();

  await expect(page.getByText(/Only you can see it until/)).toBeHidden();
  await otherPage.goto('/');
  await expect(getButton(otherPage, /^Corner cafe/)).toBeVisible();
});

test('a zone from Settings survives a restart and makes a new place private', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/settings' });
  await getButton(page, 'Private zones').click();
  await getButton(page, 'Add a zone').click();
  await getTab(page, '500 m').click();
  await getButton(page, 'Save zone').click();
  await expect(getButton(page, 'Home, Within 500 m')).toBeVisible();
  await waitUntilStored(page, 'radiusM');

  await page.goto('/new');
  await getButton(page, 'Take photo').click();

  await expect(page.getByText('your private zone “Home”')).toBeVisible();
  await expect(getButton(page, 'Add to my map')).toBeVisible();
});

test('a private place accepts an inaccurate fix', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), {
    path: '/new',
    device: { accuracyM: 400 },
  });
  await fillPlaceForm(page, 'Corner cafe');

  await getButton(page, 'Add to my map').click();

  await expect(page.getByText('is on your private map')).toBeVisible();
});

test('Stop on the map ends the active check-in for a friend', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  await ada.createFriendship(bob);
  const place = await bob.createPlace();
  const page = await openApp(ada);
  await expect(getButton(page, /^River bridge/)).toBeVisible();
  await ada.createCheckin(place, { isSharedWithFriends: true });
  const friendPage = await openApp(bob, { path: `/places/${place.id}` });
  await expect(getButton(friendPage, /is here now$/)).toBeVisible();
  await expect(
    page.getByText('Friends see you’re at River bridge'),
  ).toBeVisible();

  await getButton(page, 'Stop').click();

  await expect(getButton(page, 'Stop')).toBeHidden();
  await friendPage.reload();
  await expect(friendPage.getByText('No photos yet')).toBeVisible();
  await expect(getButton(friendPage, /is here now$/)).toBeHidden();
});

test('an unshared photo tells its author when it appears', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const place = await bob.createPlace();
  await ada.createCheckin(place);
  const path = `/places/${place.id}`;

  const [page, ownerPage] = [
    await openApp(ada, { path }),
    await openApp(bob, { path }),
  ];

  await expect(
    page.getByText(/Your photo becomes public at \d\d:\d\d/),
  ).toBeVisible();
  await expect(ownerPage.getByText('No photos yet')).toBeVisible();
});

test('a place that is made private leaves an open screen of a user who saved it', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const path = `/places/${(await ada.createPlace()).id}`;
  await bob.send('PUT', `${path}/save`);
  const [page, otherPage] = [
    await openApp(ada, { path }),
    await openApp(bob, { path }),
  ];
  await expect(getButton(otherPage, 'Saved')).toBeVisible();

  await chooseMenuItem(page, 'Make private');
  await confirmAction(page, 'Make private');

  await expect(page.getByText(/^Only you ·/)).toBeVisible();
  await expect(otherPage.getByText('No longer available')).toBeVisible();
});

test('an owner removes a visitor’s note', async ({ createUser, openApp }) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const path = `/places/${(await ada.createPlace()).id}`;
  await bob.send('POST', `${path}/notes`, { text: 'Buy my hats' });
  const page = await openApp(ada, { path });

  await getButton(page, 'Options for the note by @bob').click();
  await getButton(page, 'Remove from my place').click();
  await confirmAction(page, 'Remove');

  await expect(page.getByText('Buy my hats')).toBeHidden();
});

test('an owner removes a visitor’s photo', async ({ createUser, openApp }) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  await ada.createFriendship(bob);
  const place = await ada.createPlace();
  await bob.createCheckin(place, { isSharedWithFriends: true });
  const page = await openApp(ada, { path: `/places/${place.id}` });

  await getButton(page, /^Photo by @bob/).click();
  await getButton(page, 'Photo options').click();
  await getButton(page, 'Remove from my place').click();
  await confirmAction(page, 'Remove');

  await expect(page.getByText('No photos yet')).toBeVisible();
});

test('the photo of a gallery check-in can be removed', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const path = `/places/${(await ada.createPlace()).id}`;
  const photoKey = await ada.uploadPhoto(FLORENCE, 'private');
  await ada.send('POST', `${path}/checkins`, { source: 'gallery', photoKey });
  const page = await openApp(ada, { path });

  await getButton(page, 'Sealed').click();
  await getButton(page, 'Photo options').click();
  await getButton(page, 'Remove photo').click();
  await confirmAction(page, 'Delete');

  await expect(getButton(page, 'Seal')).toBeVisible();
});

test('a follower can be removed', async ({ createUser, openApp }) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  await bob.send('PUT', `/users/${ada.id}/follow`);
  const page = await openApp(ada, { path: '/me' });

  await getButton(page, /follower/i).click();
  await getButton(page, 'Remove @bob').click();
  await confirmAction(page, 'Remove');

  await expect(page.getByText('No followers yet')).toBeVisible();
});
