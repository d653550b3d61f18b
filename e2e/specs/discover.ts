import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';

const PORTO = { lat: 41.1496, lng: -8.611 };

test('far from every place the feed says so, and a chosen city replaces the position', async ({
  createUser,
  openApp,
}) => {
  await (await createUser('giulia')).createPlace();
  const page = await openApp(await createUser('ines'), {
    path: '/discover',
    device: PORTO,
  });
  await expect(page.getByText('Nothing new near you yet')).toBeVisible();

  await getButton(page, 'Near you, change city').click();
  await page.getByLabel('Search for a city').fill('firenze');
  await getButton(page, /^Florence, .*Italy/).click();

  await expect(getButton(page, /^River bridge, Florence · 1,6/)).toBeVisible();
  await expect(page.getByText(/^Nothing new near/)).toBeHidden();
});

test('the category and Friends chips filter the feed', async ({
  createUser,
  openApp,
}) => {
  const [sam, ada] = [await createUser('sam'), await createUser('ada')];
  await sam.createFriendship(ada);
  await ada.createPlace();
  await (
    await createUser('bob')
  ).createPlace({ title: 'Corner cafe', category: 'cafe' });
  const page = await openApp(sam, { path: '/discover' });

  await page.getByRole('checkbox', { name: 'Cafe' }).last().click();
  await expect(getButton(page, /^Corner cafe, Florence/)).toBeVisible();
  await expect(getButton(page, /^River bridge, Florence/)).toBeHidden();
  await page.getByRole('checkbox', { name: 'Friends' }).click();

  await expect(page.getByText('Nothing like that yet')).toBeVisible();
});
