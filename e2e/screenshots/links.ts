import { FLORENCE, type ApiUser } from '../support/api';
import { getButton } from '../support/device';
import { getLinkPath } from '../support/links';
import { captureScreen, expect, test } from '../support/screenshots';

const device = { hasBasemap: false };

async function createLinks(user: ApiUser): Promise<Record<string, string>> {
  const search = { ...FLORENCE, text: '2 days in Florence' };
  const { plan } = await user.send('POST', '/assistant/search', search);
  const [placeId, ...otherIds] = plan.days[0].stops.map(
    (stop: { placeId: string }) => stop.placeId,
  );
  const list = await user.send('POST', '/lists', {
    name: 'Florence weekend',
    placeId,
  });
  for (const id of otherIds) {
    await user.send('PUT', `/lists/${list.id}/places/${id}`);
  }
  const meetup = await user.send('POST', '/meetups', {
    placeId,
    title: 'Farewell dinner',
    startsAt: new Date(Date.now() + 86_400_000),
    audience: 'invited',
  });
  const targets = { meetup, list, plan, user, place: { id: placeId } };
  const urls: Record<string, string> = {};
  for (const [targetType, { id: targetId }] of Object.entries(targets)) {
    const body = { targetType, targetId };
    urls[targetType] = (await user.send('POST', '/share-links', body)).url;
  }
  return urls;
}

test('links', async ({ createUser, openApp }) => {
  test.slow();
  const host = await createUser('giulia');
  const urls = await createLinks(host);
  const page = await openApp(await createUser('newcomer'), { device });

  for (const type of ['meetup', 'list', 'plan', 'user']) {
    await page.goto(getLinkPath(urls[type]!));
    await expect(page.getByText(/invited you|shared a plan/)).toBeVisible();
    await captureScreen(page, `link-${type}`);
  }
  await page.goto('/l/0');
  await expect(page.getByText('This link is not available')).toBeVisible();
  await captureScreen(page, 'link-unavailable');

  const { origin } = new URL(urls.user!);
  for (const name of ['terms', 'delete-account']) {
    urls[name] = `${origin}/${name}`;
  }
  urls.unavailable = `${origin}/l/0`;
  for (const [name, url] of Object.entries(urls)) {
    await page.goto(url);
    await captureScreen(page, `page-${name}`);
  }

  const hostPage = await openApp(host, { device, path: '/links' });
  await expect(getButton(hostPage, /^Farewell dinner/)).toBeVisible();
  await captureScreen(hostPage, 'own-links');
});

test('a link before sign-in', async ({ openApp }) => {
  const page = await openApp(null, { path: '/l/0' });
  await expect(page.getByText('Your link is waiting')).toBeVisible();
  await captureScreen(page, 'link-pending');
});

test('an empty town', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('newcomer'), {
    device: { ...device, lat: 64.14, lng: -21.9 },
  });
  await expect(getButton(page, 'Import')).toBeVisible();
  await captureScreen(page, 'empty-town');
});
