import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPage, buildUser } from '../../../test/factories';
import { NO_RESPONSE } from '../../../test/fakeApi';
import {
  buildEntry,
  buildPermissions,
} from '../../../test/notificationFactories';
import { renderScreen } from '../../../test/render';
import type { InboxEntry } from '../../api/generated';
import { InboxScreen } from './InboxScreen';

beforeEach(() => jest.useFakeTimers());

function renderInbox(entries: InboxEntry[], native = {}) {
  const responses = {
    'GET /notifications': buildPage(entries),
    'PUT /notifications/read': NO_RESPONSE,
  };
  return renderScreen(<InboxScreen />, { responses, native });
}

const AREA_TAKEN = { type: 'area_taken', areaId: 'area-1' } as const;

test.each<[Partial<InboxEntry>, RegExp, object]>([
  [
    { ...AREA_TAKEN, actor: buildUser() },
    /^@giulia took your area.*River bridge/,
    { name: 'PlaceDetail', params: { placeId: 'place-bridge' } },
  ],
  [
    { ...AREA_TAKEN, place: null, areaCityName: 'Florence' },
    /^An area is no longer yours.*In Florence/,
    { name: 'Area', params: { areaId: 'area-1' } },
  ],
  [
    { type: 'profile_view', place: null },
    /^Someone viewed your profile/,
    { name: 'Tabs', params: { screen: 'OwnProfile' } },
  ],
])('a row opens its target: %#', async (fields, name, payload) => {
  const { onNavigate } = renderInbox([buildEntry(fields)]);

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(onNavigate.mock.lastCall[0]).toMatchObject({ payload });
});

test('opening the inbox marks entries read up to the newest one', async () => {
  const newestEntry = buildEntry({ createdAt: '2027-01-02T10:00:00.123456Z' });
  const { requests } = renderInbox([newestEntry, buildEntry({ id: 'older' })]);

  await waitFor(() =>
    expect(requests.at(-1)).toMatchObject({
      route: 'PUT /notifications/read',
      body: { until: newestEntry.createdAt },
    }),
  );
});

test('the system prompt waits for the user to ask for alerts', async () => {
  const permissions = buildPermissions('requestable');
  renderInbox([], { permissions });
  const button = await screen.findByRole('button', { name: 'Continue' });
  expect(permissions.request).not.toHaveBeenCalled();

  await userEvent.press(button);

  expect(permissions.request).toHaveBeenCalledWith('notifications');
  await waitFor(() => expect(button).not.toBeOnTheScreen());
});

test('hidden content is named with the moderator’s reason', async () => {
  const hiddenContent = {
    contentType: 'note',
    excerpt: 'Buy now',
    reason: 'Spam',
  } as const;
  renderInbox([buildEntry({ type: 'content_hidden', hiddenContent })]);

  expect(
    await screen.findByRole('button', {
      name: /^A moderator hid your note.*Reason: Spam.*Buy now/,
    }),
  ).toBeOnTheScreen();
});
