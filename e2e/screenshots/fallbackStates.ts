import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { openMeetupsPanel } from '../support/actions';
import { setOnline } from '../support/device';
import {
  captureScreen,
  expect,
  failRequests,
  stallRequests,
  test,
} from '../support/screenshots';

type Scene = {
  path: string;
  /** The requests that the screen needs. */
  requests: RegExp;
  openScreen?(page: Page): Promise<void>;
  /** What the screen says when the record in `path` does not exist. */
  notFoundTitle?: string;
};

const ID = randomUUID();

const SCENES: Record<string, Scene> = {
  profile: {
    path: `/users/${ID}`,
    requests: /\/users\//,
    notFoundTitle: 'This profile isn’t available',
  },
  friends: {
    path: '/friends',
    requests: /\/me\/(friends|.*-users|.*-followers)/,
  },
  'block-list': { path: '/blocked', requests: /block/ },
  chats: { path: '/chats', requests: /\/chats$/ },
  chat: {
    path: `/chats/${ID}`,
    requests: /\/chats\//,
    notFoundTitle: 'This chat isn’t available',
  },
  list: {
    path: `/lists/${ID}`,
    requests: /\/lists/,
    notFoundTitle: 'This list isn’t available',
  },
  meetups: {
    path: '/',
    requests: /\/meetups/,
    openScreen: openMeetupsPanel,
  },
  meetup: {
    path: `/meetups/${ID}`,
    requests: /\/meetups\//,
    notFoundTitle: 'This meetup isn’t available',
  },
  'area-mode': {
    path: '/',
    requests: /^\/api\/areas/,
    openScreen: page => page.getByRole('switch', { name: 'Area mode' }).click(),
  },
  area: { path: '/areas/0_0', requests: /^\/api\/areas/ },
  rankings: { path: '/rankings', requests: /\/rankings/ },
  inbox: { path: '/notifications', requests: /\/notifications$/ },
};

const device = { hasBasemap: false };

for (const [
  name,
  { path, requests, openScreen, notFoundTitle },
] of Object.entries(SCENES)) {
  test(`${name} without data`, async ({ createUser, openApp }) => {
    const page = await openApp(await createUser('sam'), {
      path,
      device,
      beforeLoad: stallRequests(requests),
    });
    await openScreen?.(page);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await failRequests(requests)(page);
    await page.reload();
    await openScreen?.(page);
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, `${name}-error`);

    await setOnline(page, false);
    await captureScreen(page, `${name}-offline-uncached`);
  });

  if (notFoundTitle) {
    test(`${name} that does not exist`, async ({ createUser, openApp }) => {
      const page = await openApp(await createUser('sam'), { path, device });
      await expect(page.getByText(notFoundTitle)).toBeVisible();
      await captureScreen(page, `${name}-unavailable`);
    });
  }
}
