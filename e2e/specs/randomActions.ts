import type { Page, Route } from '@playwright/test';

import type { ChatMessage, ListEntry } from '../../src/api/generated';
import { createSeededRandom } from '../../test/seededRandom';
import { sendMessage } from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import { getButton, setOnline, waitUntilStored } from '../support/device';
import { expect, test } from '../support/fixtures';
import { discardResponse } from '../support/network';

const SEED = Number(process.env.RANDOM_ACTIONS_SEED ?? 1);
const STEP_COUNT = 14;
const FAULTS = ['none', 'toggleNetwork', 'loseResponse', 'restart'];
const TITLES = ['Pizza', 'Gelato'];

type Client = {
  user: ApiUser;
  page: Page;
  isOnline: boolean;
  /** The toggles that the user left on, and the texts that they sent. */
  expectedValues: Set<string>;
};

type Screen = {
  path: string;
  performWrite(client: Client): Promise<void>;
  /** Compares the server with the user's writes, and the open screen with the server. */
  expectConsistent(client: Client): Promise<void>;
};

const getRandom = createSeededRandom(SEED);

function chooseItem<Item>(items: Item[]): Item {
  return items[Math.floor(getRandom() * items.length)]!;
}

function toggleExpectedValue({ expectedValues }: Client, value: string) {
  if (!expectedValues.delete(value)) {
    expectedValues.add(value);
  }
}

function createListScreen(path: string): Screen {
  return {
    path,
    async performWrite(client) {
      const title = chooseItem(TITLES);
      await client.page.getByLabel(`Vote for ${title}`).click();
      toggleExpectedValue(client, title);
    },
    async expectConsistent({ user, page, expectedValues }) {
      const { items } = await user.send('GET', `${path}/places`);
      for (const { place, voteCount, hasVoted } of items as ListEntry[]) {
        expect(hasVoted).toBe(expectedValues.has(place.title));
        await expect(
          page.getByLabel(`Vote for ${place.title}, ${voteCount} vote`),
        ).toBeChecked({ checked: hasVoted, timeout: 1_000 });
      }
    },
  };
}

function createPlaceScreen(path: string): Screen {
  const getLove = (page: Page) => page.getByRole('checkbox', { name: /^Love/ });
  return {
    path,
    async performWrite(client) {
      const isLove = chooseItem([true, false]);
      await (
        isLove ? getLove(client.page) : getButton(client.page, /^Saved?$/)
      ).click();
      toggleExpectedValue(client, isLove ? 'love' : 'save');
    },
    async expectConsistent({ user, page, expectedValues }) {
      const { isLoved, saveKind } = await user.send('GET', path);
      expect(isLoved).toBe(expectedValues.has('love'));
      expect(saveKind === 'saved').toBe(expectedValues.has('save'));
      expect(await getLove(page).isChecked()).toBe(isLoved);
      expect(await getButton(page, 'Saved').isVisible()).toBe(!!saveKind);
    },
  };
}

function createChatScreen(path: string): Screen {
  return {
    path,
    async performWrite({ page, user, isOnline, expectedValues }) {
      if (isOnline) {
        const text = `Line ${user.account.username} ${expectedValues.size}`;
        await sendMessage(page, text);
        expectedValues.add(text);
      }
    },
    async expectConsistent({ user, page, expectedValues }) {
      const { items } = await user.send('GET', `${path}/messages`);
      // Without the greeting that `createScreens` sent.
      const messages = (items as ChatMessage[]).reverse().slice(1);
      const ownMessages = messages.filter(
        ({ sender }) => sender?.id === user.id,
      );
      expect(ownMessages.map(({ text }) => text)).toEqual([...expectedValues]);
      expect((await page.getByText(/^Line /).allTextContents()).sort()).toEqual(
        messages.map(({ text }) => text).sort(),
      );
    },
  };
}

async function createScreens(ada: ApiUser, bob: ApiUser, owner: ApiUser) {
  await ada.createFriendship(bob);
  const list = await ada.send('POST', '/lists', { name: 'Dinner' });
  await ada.send('PUT', `/lists/${list.id}/members/${bob.id}`);
  const placePaths = [];
  for (const [index, title] of TITLES.entries()) {
    const position = offsetPosition(FLORENCE, { northM: 300 * index });
    const { id } = await owner.createPlace({ title, ...position });
    await ada.send('PUT', `/lists/${list.id}/places/${id}`);
    placePaths.push(`/places/${id}`);
  }
  const chat = await ada.send('POST', '/chats', { userId: bob.id });
  await ada.createMessage(chat.id, { text: 'Hello' });
  return [
    createListScreen(`/lists/${list.id}`),
    createChatScreen(`/chats/${chat.id}`),
    createPlaceScreen(placePaths[0]!),
  ];
}

async function setClientOnline(client: Client, isOnline: boolean) {
  if (client.isOnline !== isOnline) {
    client.isOnline = isOnline;
    await setOnline(client.page, isOnline);
  }
}

function loseNextWriteResponse(client: Client) {
  let isLost = false;
  return client.page.route('**/api/**', (route: Route) => {
    if (isLost || !client.isOnline || route.request().method() === 'GET') {
      return route.fallback();
    }
    isLost = true;
    return discardResponse(route);
  });
}

test(`random writes and network faults leave screens and server equal (seed ${SEED})`, async ({
  createUser,
  openApp,
}) => {
  test.slow();
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  const screens = await createScreens(ada, bob, await createUser('carol'));
  const pages = [await openApp(ada), await openApp(bob)];

  for (const screen of screens) {
    const clients: Client[] = [];
    for (const [clientIndex, user] of [ada, bob].entries()) {
      const page = pages[clientIndex]!;
      await waitUntilStored(page, 'Gelato');
      await page.goto(screen.path, { waitUntil: 'networkidle' });
      clients.push({ user, page, isOnline: true, expectedValues: new Set() });
    }

    for (let step = 0; step < STEP_COUNT; step++) {
      const client = chooseItem(clients);
      const fault = chooseItem(FAULTS);
      if (fault === 'toggleNetwork') {
        await setClientOnline(client, !client.isOnline);
      } else if (fault === 'loseResponse') {
        await loseNextWriteResponse(client);
      } else if (fault === 'restart') {
        await client.page.goto(screen.path);
      }
      await screen.performWrite(client);
    }

    for (const client of clients) {
      await setClientOnline(client, true);
    }
    await expect(() =>
      Promise.all(clients.map(screen.expectConsistent)),
    ).toPass({ timeout: 30_000 });
  }
});
