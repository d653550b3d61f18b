import { buildPlace } from '../../../test/factories';
import { buildEntry } from '../../../test/notificationFactories';
import type { InboxEntry } from '../../api/generated';
import { buildInboxItems } from './inboxItems';

function summarizeItems(overrides: Partial<InboxEntry>[]) {
  const entries = overrides.map((fields, index) =>
    buildEntry({ id: `entry-${index}`, isRead: true, ...fields }),
  );
  return buildInboxItems(entries).map(item =>
    typeof item === 'string' ? item : item.eventCount,
  );
}

test('saves share a row per place and day', () => {
  const type = 'saved_your_place';

  expect(
    summarizeItems([
      { type },
      { type, place: buildPlace({ id: 'place-lane' }) },
      { type },
      { type, createdAt: '2026-12-30T12:00:00Z' },
    ]),
  ).toEqual([2, 1, 1]);
});

test('entries that name their actor keep a row each', () => {
  const type = 'note_reaction';

  expect(summarizeItems([{ type }, { type }])).toEqual([1, 1]);
});

test('unread entries get their own section', () => {
  const type = 'profile_view';

  expect(summarizeItems([{ type, isRead: false }, { type }])).toEqual([
    'new',
    1,
    'earlier',
    1,
  ]);
});
