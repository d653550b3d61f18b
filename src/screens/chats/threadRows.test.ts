import { buildMessage } from '../../../test/chatFactories';
import { buildAccount } from '../../../test/factories';
import { buildEntry, buildMessageWrite } from '../../../test/outboxFactories';
import { buildThreadRows } from './threadRows';

const account = buildAccount();
const outgoing = buildEntry(buildMessageWrite({ clientMessageId: 'client-2' }));

/** `times` are local and newest first. */
const buildRowsAt = (...times: string[]) =>
  buildThreadRows(
    times.map((sentAt, index) => buildMessage(9 - index, { sentAt })),
    [],
    account,
  );

test('a day starts at local midnight', () => {
  const rows = buildRowsAt(
    '2027-01-13T00:02',
    '2027-01-13T00:01',
    '2027-01-12T23:59',
  );

  expect(rows.map(row => row.isFirstOfDay)).toEqual([false, true, true]);
});

test('a pause of five minutes ends a group', () => {
  const rows = buildRowsAt(
    '2027-01-13T12:09',
    '2027-01-13T12:04',
    '2027-01-13T12:00',
  );

  expect(rows.map(row => row.isLastOfGroup)).toEqual([true, true, false]);
});

test('a stored message replaces its outgoing row under the same id', () => {
  const [outgoingRow] = buildThreadRows([], [outgoing], account);
  const history = [buildMessage(2, { sender: account })];

  expect(buildThreadRows(history, [outgoing], account)).toMatchObject([
    { id: outgoingRow.id, messageId: 'message-2' },
  ]);
});

test('a sent message older than the loaded history is not shown as the latest', () => {
  const sent = buildEntry(buildMessageWrite({ sequence: 2 }), {
    status: 'sent',
  });

  expect(buildThreadRows([buildMessage(90)], [sent], account)).toHaveLength(1);
});
