import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/device';

export function setDevice(page: Page, changes: Partial<DeviceState>) {
  return page.evaluate(state => window.device.setState(state), changes);
}

export function getDevice(page: Page) {
  return page.evaluate(() => window.device.getState());
}

/** The last value that the app handed to the clipboard, the share sheet or another app. */
export async function getOutput(page: Page, kind: string) {
  return (await getDevice(page)).outputs.findLast(
    output => output.kind === kind,
  )?.value;
}

const abortRequest: Parameters<Page['route']>[1] = route => route.abort();

/** Blocks API requests and sets the fake network offline. The page itself still reloads, as an installed app does. */
export async function setOnline(page: Page, isOnline: boolean) {
  await (isOnline
    ? page.unroute('**/api/**', abortRequest)
    : page.route('**/api/**', abortRequest));
  await setDevice(page, { isOnline });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Waits until the app has written `text` to the phone's storage, which it does in batches. */
export function waitUntilStored(page: Page, text: string) {
  return page.waitForFunction(
    value => Object.entries(localStorage).join().includes(value),
    text,
  );
}
