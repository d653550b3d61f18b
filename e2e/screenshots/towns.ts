import { getButton } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

test('towns in search', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device: { hasBasemap: false },
    path: '/search?text=viewpoints in Positano',
  });
  await expect(getButton(page, 'Remove Positano, Italy')).toBeVisible();
  await captureScreen(page, 'search-town');
  await page.getByRole('textbox').fill('santa croce');
  await expect(page.getByText(/^Near .* Italy$/).first()).toBeVisible();
  await captureScreen(page, 'search-namesakes');
});
