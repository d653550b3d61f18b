import type { Page } from '@playwright/test';

import { getButton } from './device';

export async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, 'More options').click();
  await getButton(page, name).click();
}

/** Presses a button of the open confirmation sheet. */
export function confirmAction(page: Page, name: string) {
  return page
    .getByRole('dialog', { name: /\?$/ })
    .getByRole('button', { name, exact: true })
    .click();
}

export function openMeetupsPanel(page: Page) {
  return page.getByRole('checkbox', { name: 'Meetups' }).click();
}

export async function chooseScope(page: Page, name: 'Following' | 'Friends') {
  await getButton(page, /^Filter by people/).click();
  await page.getByRole('checkbox', { name }).click();
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

export async function fillPlaceForm(page: Page, title: string) {
  await getButton(page, 'Take photo').click();
  await page.getByLabel('Name this place').fill(title);
  await page.getByRole('radio', { name: 'Cafe' }).click();
}

/** Submits a public place, and answers the home question if this phone has not yet. */
export async function submitPlaceForm(page: Page) {
  const hasAnswered = await page.evaluate(() =>
    Object.values(localStorage)
      .join()
      .includes('"hasAnsweredHomeQuestion":true'),
  );
  await getButton(page, /^Drop it/).click();
  if (!hasAnswered) {
    await getButton(page, 'No, drop it').click();
  }
}

export async function submitPlace(page: Page, title: string) {
  await fillPlaceForm(page, title);
  await submitPlaceForm(page);
}

export async function signIn(page: Page, email: string) {
  await page.getByLabel('Your email').fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByText('Check your email').waitFor();
  const codes = await (await page.request.get('/api/dev/codes')).json();
  await page.getByLabel('6-digit code').fill(codes[email]);
}

/** A new screen or sheet briefly ignores taps. A locator waits for that; `page.mouse` does not. */
export function waitUntilTappable(page: Page) {
  return page.getByTestId('touch-lock').first().waitFor({ state: 'detached' });
}
