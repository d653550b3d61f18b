import { readFile } from 'node:fs/promises';

import { chooseMenuItem, confirmAction } from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import { getButton, waitUntilStored } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  checkPageAccessibility,
  completeOnboarding,
  getEmailedCode,
  getLinkPath,
  getSharedUrl,
} from '../support/links';

const UNAVAILABLE = 'This link is not available';

async function createLink(user: ApiUser, targetType: string, targetId: string) {
  const link = await user.send('POST', '/share-links', {
    targetType,
    targetId,
  });
  return link.url as string;
}

async function createList(user: ApiUser) {
  const place = await user.createPlace();
  return user.send('POST', '/lists', { name: 'Weekend', placeId: place.id });
}

const INVITED_MEETUP = {
  title: 'Farewell dinner',
  audience: 'invited',
} as const;

test('a newcomer signs up through a list’s link and joins it', async ({
  createUser,
  openApp,
  page: browserPage,
  request,
}) => {
  const alice = await createUser('alice');
  const list = await createList(alice);
  const alicePage = await openApp(alice, { path: `/lists/${list.id}` });
  await getButton(alicePage, 'Invite by link').click();
  const url = await getSharedUrl(alicePage);

  await browserPage.goto(url);
  await expect(browserPage.getByText('alice invited you')).toBeVisible();
  await expect(
    browserPage.getByRole('link', { name: 'Open in Hereabouts' }),
  ).toHaveAttribute('href', `hereabouts:/${getLinkPath(url)}`);

  const page = await openApp(null, { path: getLinkPath(url) });
  await expect(page.getByText('Your link is waiting')).toBeVisible();
  await page.getByLabel('Your email').fill('noor@example.com');
  await getButton(page, 'Send me a code').click();
  await waitUntilStored(page, 'noor@example.com');
  // The system ends the app while the newcomer reads the mail, and again during onboarding.
  await page.goto('/');
  await page
    .getByLabel('6-digit code')
    .fill(await getEmailedCode(request, 'noor@example.com'));
  await expect(page.getByLabel('Username')).toBeVisible();
  await page.goto('/');
  await completeOnboarding(page, 'noor');
  await expect(page.getByText('alice invited you')).toBeVisible();
  await expect(getButton(alicePage, /^1 member/)).toBeVisible();
  await getButton(page, 'Join list').click();

  await expect(getButton(page, 'Add a place')).toBeVisible();
  await expect(getButton(alicePage, /^2 members/)).toBeVisible();
});

test('the host’s link admits a stranger to a closed meetup, also after a lost response', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  const meetup = await alice.createMeetup(INVITED_MEETUP);
  const alicePage = await openApp(alice, { path: `/meetups/${meetup.id}` });
  await getButton(alicePage, 'Share link').click();
  const page = await openApp(await createUser('bob'), {
    path: getLinkPath(await getSharedUrl(alicePage)),
  });
  await page.route('**/acceptance', async route => {
    await route.fetch();
    await route.abort();
  });

  await getButton(page, 'I’m going').click();

  await expect(page).toHaveURL(new RegExp(`/meetups/${meetup.id}`));
  await expect(alicePage.getByText('@bob')).toBeVisible();
});

test('a place’s link opens it until its creator turns the link off', async ({
  createUser,
  openApp,
}) => {
  const alice = await createUser('alice');
  const place = await alice.createPlace();
  const alicePage = await openApp(alice, { path: `/places/${place.id}` });
  await chooseMenuItem(alicePage, 'Share link');
  const url = await getSharedUrl(alicePage);
  const page = await openApp(await createUser('bob'), {
    path: getLinkPath(url),
  });
  await expect(page).toHaveURL(new RegExp(`/places/${place.id}`));

  await alicePage.goto('/settings');
  await getButton(alicePage, 'Your links').click();
  await getButton(alicePage, /^River bridge/).click();
  await getButton(alicePage, 'Turn off link').click();
  await confirmAction(alicePage, 'Turn off link');
  await expect(alicePage.getByText('No links yet')).toBeVisible();

  for (const address of [getLinkPath(url), url]) {
    await page.goto(address);
    await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  }
});

test('a malformed link says that it is not available', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('alice'));

  for (const path of ['/places/1', '/l/a)', '/nothing']) {
    await page.goto(path);
    await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  }
  await getButton(page, 'Close').click();

  await expect(page.getByText('Nobody has been here yet')).toBeVisible();
});

test('the empty map offers Invite and Import', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('alice'));

  await getButton(page, 'Invite').click();
  expect(await getSharedUrl(page)).toMatch(/\/l\/[0-9a-f]{32}$/);
  await getButton(page, 'Import').click();

  await expect(page).toHaveURL(/\/import$/);
});

test('every page is accessible, fits a small phone, and loads only from its own host', async ({
  createUser,
  page,
}) => {
  const alice = await createUser('alice');
  const place = await alice.createPlace({
    ...offsetPosition(FLORENCE, { northM: 200 }),
    title: 'W'.repeat(60),
    category: 'cafe',
  });
  const urls = [
    await createLink(alice, 'place', place.id),
    await createLink(alice, 'list', (await createList(alice)).id),
    await createLink(
      alice,
      'meetup',
      (await alice.createMeetup(INVITED_MEETUP)).id,
    ),
    await createLink(alice, 'user', alice.id),
    await createLink(alice, 'user', (await createUser('bob')).id),
  ];
  const search = { ...FLORENCE, text: '1 day' };
  const { plan } = await alice.send('POST', '/assistant/search', search);
  urls.push(await createLink(alice, 'plan', plan.id));
  const { origin } = new URL(urls[0]!);
  const paths = ['/terms', '/privacy', '/delete-account', '/l/0'];
  const faults: string[] = [];
  page.on('requestfailed', request => faults.push(request.url()));
  page.on('response', response => {
    const isMissingFile =
      !response.ok() && !response.request().isNavigationRequest();
    if (isMissingFile || !response.url().startsWith(origin)) {
      faults.push(response.url());
    }
  });
  await page.setViewportSize({ width: 320, height: 568 });

  for (const url of [...urls, ...paths.map(path => origin + path)]) {
    await page.goto(url, { waitUntil: 'networkidle' });
    expect(await page.evaluate(() => document.body.scrollWidth)).toBe(320);
    expect(faults.splice(0)).toEqual([]);
    await checkPageAccessibility(page);
    // axe requests the style sheet itself, which the page's policy refuses.
    faults.length = 0;
  }
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a meetup’s page gives its calendar file', async ({
    createUser,
    page,
  }) => {
    const alice = await createUser('alice');
    const meetup = await alice.createMeetup(INVITED_MEETUP);
    await page.goto(await createLink(alice, 'meetup', meetup.id));

    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Add to calendar' }).click();

    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      'SUMMARY:Farewell dinner',
    );
  });

  test('an emailed code deletes the account and signs its phone out', async ({
    createUser,
    page,
    request,
  }) => {
    const alice = await createUser('alice');
    await page.goto(await createLink(alice, 'user', alice.id));
    await page.getByRole('link', { name: 'Delete account' }).click();
    await page.getByLabel('email address').fill('alice@example.com');
    await getButton(page, 'Email me a code').click();
    await page.getByLabel('Code').fill('wrong');
    await getButton(page, 'Delete my account for good').click();
    await expect(page.getByRole('alert')).toContainText('isn’t right');

    await page
      .getByLabel('Code')
      .fill(await getEmailedCode(request, 'alice@example.com'));
    await getButton(page, 'Delete my account for good').click();

    await expect(page.getByText('Your account is deleted')).toBeVisible();
    const headers = { Authorization: `Bearer ${alice.token}` };
    expect((await request.get('/api/me', { headers })).status()).toBe(401);
  });
});
