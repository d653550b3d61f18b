import { chooseScope } from '../support/actions';
import { FLORENCE, offsetPosition } from '../support/api';
import { getButton, setDevice } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getSharedUrl } from '../support/links';

const WEST = offsetPosition(FLORENCE, { eastM: -200 });
const EAST = offsetPosition(FLORENCE, { eastM: 200 });

test('a new user follows someone in onboarding and sees their places under Following', async ({
  createUser,
  openApp,
  request,
}) => {
  await (await createUser('giulia')).createPlace({ title: 'Bridge', ...WEST });
  await (await createUser('marco')).createPlace({ title: 'Market', ...EAST });
  const page = await openApp(null);
  await page.getByLabel('Your email').fill('ada@example.com');
  await getButton(page, 'Send me a code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  const codes = await (await request.get('/api/dev/codes')).json();
  await page.getByLabel('6-digit code').fill(codes['ada@example.com']);
  await page.getByLabel('Username').fill('ada');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('See what’s around you')).toBeVisible();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Follow, @giulia').click();
  await expect(getButton(page, 'Following, @giulia')).toBeVisible();
  await getButton(page, 'Continue').click();
  for (const title of ['Leave your mark', 'See what people share']) {
    await expect(page.getByRole('heading', { name: title })).toBeInViewport();
    await getButton(page, 'Next').click();
  }
  await getButton(page, 'Start exploring').click();

  await expect(getButton(page, /^Market/)).toBeVisible();
  await chooseScope(page, 'Following');
  await expect(getButton(page, /^Market/)).toBeHidden();
  await expect(getButton(page, /^Bridge/)).toBeVisible();
});

test('onboarding resumes at its step after a restart', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  Object.assign(
    ada.account,
    await ada.send('PUT', '/me/onboarding', { step: 'people' }),
  );
  const page = await openApp(ada);
  await expect(page.getByLabel(/^QR code/)).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Next')).toBeVisible();

  await page.reload();

  await getButton(page, 'Skip').click();
  await expect(page.getByText('Nobody has been here yet')).toBeVisible();
});

test('two users become friends by QR code and see each other under Friends', async ({
  createUser,
  openApp,
}) => {
  const [ada, bob] = [await createUser('ada'), await createUser('bob')];
  await ada.createPlace({ title: 'Bridge', ...WEST });
  await bob.createPlace({ title: 'Market', ...EAST });
  const bobPage = await openApp(bob, { path: '/friends' });
  await getButton(bobPage, 'My code').click();
  await getButton(bobPage, 'Share profile').click();
  const link = await getSharedUrl(bobPage);

  const adaPage = await openApp(ada, { path: '/friends' });
  await getButton(adaPage, 'Scan').click();
  await setDevice(adaPage, { qrText: 'https://example.com/menu' });
  await expect(
    adaPage.getByText('That isn’t a Hereabouts code.'),
  ).toBeVisible();
  await setDevice(adaPage, { qrText: link });
  await getButton(adaPage, 'Become friends').click();
  await expect(getButton(adaPage, '1 follower')).toBeVisible();
  await getButton(bobPage, 'Back').click();
  await expect(getButton(bobPage, 'Message ada')).toBeVisible();

  for (const [page, friendPlace, ownPlace] of [
    [adaPage, /^Market/, /^Bridge/],
    [bobPage, /^Bridge/, /^Market/],
  ] as const) {
    await page.goto('/');
    await expect(getButton(page, ownPlace)).toBeVisible();
    await chooseScope(page, 'Friends');
    await expect(getButton(page, ownPlace)).toBeHidden();
    await expect(getButton(page, friendPlace)).toBeVisible();
  }
});

test('contacts match after the permission, and only if they allow it', async ({
  createUser,
  openApp,
}) => {
  const priya = await createUser('priya');
  await priya.send('PATCH', '/me', { isFindableByContacts: true });
  await createUser('jonas');
  const contacts = [
    { id: '1', name: 'Priya', emails: [' Priya@Example.COM '] },
    { id: '2', name: 'Jonas', emails: ['jonas@example.com'] },
  ];
  const page = await openApp(await createUser('ada'), {
    path: '/friends',
    device: { contacts },
  });

  await getButton(page, 'Contacts').click();
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Follow, @priya')).toBeVisible();
  await expect(getButton(page, 'Invite Jonas')).toBeVisible();
});

test('an edited profile shows to its owner and in another user’s search', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: '/me' });
  await getButton(page, 'Edit profile').click();
  await page.getByLabel('Name').fill('Ada Lovelace');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles((await ada.createJpeg(FLORENCE)).file);
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Ada Lovelace')).toBeVisible();
  expect((await ada.send('GET', '/me')).photoKey).not.toBeNull();
  const bobPage = await openApp(await createUser('bob'), { path: '/friends' });
  await bobPage.getByLabel('Search by name or username').fill('@AD');
  await expect(getButton(bobPage, 'Ada Lovelace, @ada')).toBeVisible();
});

test('opening a profile notifies its owner', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');

  await openApp(await createUser('bob'), { path: `/users/${ada.id}` });

  await expect
    .poll(async () => (await ada.send('GET', '/notifications')).items)
    .toMatchObject([{ type: 'profile_view' }]);
});
