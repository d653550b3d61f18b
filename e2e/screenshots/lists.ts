import type { ListSummary } from '../../src/api/generated';
import type { ApiUser } from '../support/api';
import { getButton, setOnline } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

const device = { hasBasemap: false };

async function getDinnerPath(user: ApiUser) {
  const { items } = await user.send('GET', '/lists');
  const list = items.find(({ name }: ListSummary) => name.includes('dinner'));
  return `/lists/${list.id}`;
}

test('list', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const page = await openApp(sam, { device, path: await getDinnerPath(sam) });
  await expect(getButton(page, 'Meet at the top pick')).toBeVisible();
  await captureScreen(page, 'list');
  await getButton(page, 'Invite').click();
  await expect(getButton(page, 'Add Yuki Mori')).toBeVisible();
  await captureScreen(page, 'list-members');
  await getButton(page, 'Back').click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Remove places').click();
  await setOnline(page, false);
  await captureScreen(page, 'list-editing-offline');
});

test('adding a place to a list', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const page = await openApp(sam, { device, path: await getDinnerPath(sam) });
  await getButton(page, /Added by/)
    .first()
    .click();
  await getButton(page, 'Add to list').click();
  await expect(page.getByRole('checkbox', { name: /dinner/ })).toBeChecked();
  await captureScreen(page, 'add-to-list');
  await getButton(page, 'New list').click();
  await captureScreen(page, 'list-new');
});

test('list, empty', async ({ createUser, openApp }) => {
  const tomas = await createUser('tomas');
  const { id } = await tomas.send('POST', '/lists', {
    name: 'Everything we keep saying we will do together one of these weekends',
  });
  const page = await openApp(tomas, { device, path: `/lists/${id}` });
  await expect(page.getByText('No places yet')).toBeVisible();
  await captureScreen(page, 'list-empty');
});
