import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import type { DeviceState } from '../../dev/device';
import { ApiUser } from './api';

export const PHONE_SIZE = { width: 390, height: 844 };
export const PHONE_INSETS = { top: 47, bottom: 34 };

export const SMALL_PHONE = {
  name: '320',
  size: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
export const REGULAR_PHONE = {
  name: '390',
  size: PHONE_SIZE,
  insets: PHONE_INSETS,
};

export type OpenAppOptions = {
  /** A deep link's path. */
  path?: string;
  device?: Partial<DeviceState>;
  /** Runs before the app loads, to set routes or the page's clock. */
  beforeLoad?(page: Page): Promise<unknown>;
};

export type Fixtures = {
  createUser(username: string): Promise<ApiUser>;
  /** Opens the app on a phone of its own, signed in unless `user` is null. */
  openApp(user: ApiUser | null, options?: OpenAppOptions): Promise<Page>;
  setServerTime(time: Date | string): Promise<void>;
  runJobs(): Promise<void>;
};

export async function setSafeAreaInsets(
  page: Page,
  insets: typeof PHONE_INSETS,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function setPhone(
  page: Page,
  { size, insets }: typeof REGULAR_PHONE,
) {
  await page.setViewportSize(size);
  await setSafeAreaInsets(page, insets);
}

/** Fixtures that leave the database as it is. */
export const appTest = base.extend<Fixtures>({
  createUser: ({ request }, provide) =>
    provide(username => ApiUser.signIn(request, username)),

  setServerTime: ({ request }, provide) =>
    provide(async time => {
      await expect(
        await request.put('/api/dev/clock', { data: { time } }),
      ).toBeOK();
    }),

  runJobs: ({ request }, provide) =>
    provide(async () => expect(await request.post('/api/dev/jobs')).toBeOK()),

  openApp: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, { path = '/', device, beforeLoad } = {}) => {
      const deviceState = { hasBasemap: false, ...device };
      const localStorage = [
        {
          name: 'device',
          value: JSON.stringify({ state: deviceState, version: 0 }),
        },
      ];
      if (user) {
        localStorage.push({
          name: 'keychain',
          value: JSON.stringify({ token: user.token, account: user.account }),
        });
      }
      const context = await browser.newContext({
        viewport: PHONE_SIZE,
        reducedMotion: 'reduce',
        locale: 'en-GB',
        timezoneId: 'Europe/Rome',
        storageState: {
          cookies: [],
          origins: [{ origin: baseURL!, localStorage }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack ?? error.message),
      );
      await setSafeAreaInsets(page, PHONE_INSETS);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Each test starts with an empty database and the real time. */
export const test = appTest.extend<{ emptyDatabase: void }>({
  emptyDatabase: [
    async ({ request }, provide) => {
      await expect(await request.post('/api/dev/reset')).toBeOK();
      await provide();
    },
    { auto: true },
  ],
});

export { expect };
