import type { Page } from '@playwright/test';

import { openMeetupsPanel } from '../support/actions';
import { FLORENCE, type ApiUser } from '../support/api';
import { getButton } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

const NAME_SUFFIX = ' Featherstonehaugh-Cholmondeley de Luca e Medici';
const TITLE_SUFFIX =
  ' behind the old pharmacy, past the second bridge upstream';

/** Each field's suffix and maximum length. */
const TEXT_FIELDS: Record<string, [string, number]> = {
  displayName: [NAME_SUFFIX, 50],
  username: ['_wandering_woman_w', 20],
  title: [TITLE_SUFFIX, 60],
  name: [TITLE_SUFFIX, 60],
};

function padField(key: string, value: unknown) {
  if (typeof value !== 'string' || !(key in TEXT_FIELDS)) {
    return value;
  }
  const [suffix, maxLength] = TEXT_FIELDS[key];
  return (value + suffix).slice(0, maxLength);
}

/** Pads the names and titles of every response. Writes are refused, so chats and notifications stay unread. */
const padResponses = (page: Page) =>
  page.route(/\/api\/(?!photos|cities|health)/, async route => {
    if (route.request().method() === 'GET') {
      const response = await route.fetch();
      const json = JSON.parse(await response.text(), padField);
      await route.fulfill({ response, json });
    } else {
      await route.fulfill({ status: 503 });
    }
  });

async function getFirstId(user: ApiUser, path: string): Promise<string> {
  return (await user.send('GET', path)).items[0].id;
}

const POSITION_QUERY = `lat=${FLORENCE.lat}&lng=${FLORENCE.lng}`;

type Scene = {
  getPath(user: ApiUser): string | Promise<string>;
  openScreen?(page: Page): Promise<void>;
  loadedText: RegExp;
};

const SCENES: Record<string, Scene> = {
  profile: {
    getPath: async user =>
      `/users/${await getFirstId(user, '/users?username=leo')}`,
    loadedText: /On the map/,
  },
  'own-profile': { getPath: () => '/me', loadedText: /On the map/ },
  friends: { getPath: () => '/friends', loadedText: /in common/ },
  'follow-list': {
    getPath: () => '/me',
    openScreen: page => getButton(page, /^\d+ followers/).click(),
    loadedText: /Follow back/,
  },
  chats: { getPath: () => '/chats', loadedText: /^Marco/ },
  chat: {
    getPath: () => '/chats',
    openScreen: page => getButton(page, /^Marco/).click(),
    loadedText: /Open on map/,
  },
  list: {
    getPath: async user => `/lists/${await getFirstId(user, '/lists')}`,
    loadedText: /Meet at the top pick/,
  },
  meetups: {
    getPath: () => '/',
    openScreen: openMeetupsPanel,
    loadedText: /going/,
  },
  meetup: {
    getPath: async user =>
      `/meetups/${await getFirstId(user, `/meetups?${POSITION_QUERY}`)}`,
    loadedText: /going/,
  },
  'area-mode': {
    getPath: () => '/',
    openScreen: page => page.getByRole('switch', { name: 'Area mode' }).click(),
    loadedText: /You are in/,
  },
  area: {
    getPath: async user =>
      `/areas/${(await user.send('GET', `/areas/lookup?${POSITION_QUERY}`)).id}`,
    loadedText: /Places here/,
  },
  rankings: { getPath: () => '/rankings', loadedText: /since Monday/ },
  inbox: {
    getPath: () => '/notifications',
    loadedText: /Know when your area is taken/,
  },
};

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} with long text`, async ({ createUser, openApp }) => {
    const sam = await createUser('sam');
    const page = await openApp(sam, {
      path: await scene.getPath(sam),
      device: { hasBasemap: false },
      beforeLoad: padResponses,
    });
    await scene.openScreen?.(page);
    await expect(page.getByText(scene.loadedText).last()).toBeAttached();
    await captureScreen(page, `${name}-long-text`);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
