import type { Page } from '@playwright/test';

import { getButton } from './device';

export async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, 'More options').click();
  await getButton(page, name).click();
}

/** Presses a button of the sheet whose title is a question. */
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
