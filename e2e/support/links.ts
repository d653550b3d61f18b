import AxeBuilder from '@axe-core/playwright';
import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { getButton, getOutput } from './device';

/** The link at the end of the last text that went to the share sheet. */
export async function getSharedUrl(page: Page): Promise<string> {
  await expect.poll(() => getOutput(page, 'share')).toContain('/l/');
  return (await getOutput(page, 'share'))!.split(' ').at(-1)!;
}

/** The preview opens this path as a phone opens a universal link. */
export const getLinkPath = (url: string) => new URL(url).pathname;

export async function getEmailedCode(
  request: APIRequestContext,
  email: string,
): Promise<string> {
  return (await (await request.get('/api/dev/codes')).json())[email];
}

/** Runs every axe rule on a web page of the server, in light and dark. */
export async function checkPageAccessibility(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations, `${page.url()} (${colorScheme})`).toEqual([]);
  }
}

/** From the username step to the end of the tour. */
export async function completeOnboarding(page: Page, username: string) {
  await page.getByLabel('Username').fill(username);
  await getButton(page, 'Continue').click();
  await expect(page.getByText('See what’s around you')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('See what’s around you')).toBeHidden();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Skip').click();
}
