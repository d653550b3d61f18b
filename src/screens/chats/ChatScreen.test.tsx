import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildChat,
  buildErrorEvent,
  buildMessage,
  CHAT_ID,
} from '../../../test/chatFactories';
import { buildAccount, buildPage } from '../../../test/factories';
import {
  NETWORK_FAILURE,
  NO_RESPONSE,
  ProblemResponse,
} from '../../../test/fakeApi';
import { buildList } from '../../../test/meetupFactories';
import { renderScreen } from '../../../test/render';
import type { ChatMessage, ServerEvent } from '../../api/generated';
import { emitSocketEvent, useSocketStore } from '../../stores/socket';
import { ChatScreen } from './ChatScreen';

const CHAT_ROUTE = `GET /chats/${CHAT_ID}`;
const HISTORY_ROUTE = `${CHAT_ROUTE}/messages`;

beforeEach(() => jest.useFakeTimers());

async function openChat(overrides = {}) {
  const responses: Record<string, unknown> = {
    [CHAT_ROUTE]: buildChat(),
    [HISTORY_ROUTE]: buildPage([buildMessage(1)]),
    'PUT /chats/chat-1/read': NO_RESPONSE,
    ...overrides,
  };
  const { requests } = renderScreen(
    <ChatScreen route={{ params: { chatId: CHAT_ID } }} />,
    { responses },
  );
  await screen.findByRole('button', { name: 'Send' });
  return { responses, requests };
}

function connectSocket() {
  const sendEvent = jest.fn();
  act(() => useSocketStore.setState({ connection: { sendEvent } }));
  return (type: string) =>
    sendEvent.mock.calls.flat().filter(event => event.type === type);
}

const receiveEvent = (event: ServerEvent) => act(() => emitSocketEvent(event));
const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', { name }));

async function sendText(text: string) {
  await userEvent.paste(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

test('a reconnect joins after the newest message, and a repeat shows once', async () => {
  await openChat();
  connectSocket();
  receiveEvent({ type: 'message:new', message: buildMessage(2) });
  receiveEvent({ type: 'message:new', message: buildMessage(2) });

  expect(await screen.findAllByText('Text 2')).toHaveLength(1);
  expect(connectSocket()('chat:join')).toMatchObject([{ since: 2 }]);
});

test('a gap beyond the replay reloads the history', async () => {
  const { responses } = await openChat();
  connectSocket();
  responses[HISTORY_ROUTE] = buildPage([buildMessage(900)]);
  receiveEvent({ type: 'chat:joined', chatId: CHAT_ID, since: 400 });

  expect(await screen.findByText('Text 900')).toBeOnTheScreen();
  expect(screen.queryByText('Text 1')).toBeNull();
});

test('a message shows as sending, then once as sent', async () => {
  await openChat();
  const listSentEvents = connectSocket();
  await sendText(' Hello ');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  const [{ clientMessageId, text }] = listSentEvents('message:send');
  const sender = buildAccount();
  const message = buildMessage(2, { clientMessageId, text, sender });
  receiveEvent({ type: 'message:new', message });
  receiveEvent({ type: 'message:sent', receipt: message });

  expect(await screen.findByText(/Sent$/)).toBeOnTheScreen();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('an unanswered message is resent with the same id after a reconnect', async () => {
  await openChat();
  const listFirstEvents = connectSocket();
  await sendText('Hello');

  expect(listFirstEvents('message:send')).toHaveLength(1);
  const listSecondEvents = connectSocket();
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(listSecondEvents('message:send')).toEqual(
    listFirstEvents('message:send'),
  );
});

test('a refused message stays, and Try again repeats its id', async () => {
  await openChat();
  const listSentEvents = connectSocket();
  await sendText('Hello');
  const [event] = listSentEvents('message:send');
  receiveEvent(buildErrorEvent('forbidden', event.clientMessageId));
  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }),
  );

  expect(listSentEvents('message:send')).toEqual([event, event]);
});

test('a message fails when the server cannot be reached', async () => {
  await openChat({ [`POST /chats/${CHAT_ID}/messages`]: NETWORK_FAILURE });
  await sendText('Hello');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('offline, the history stays and the composer is disabled', async () => {
  await openChat();
  await userEvent.paste(screen.getByLabelText('Message'), 'Hello');
  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Text 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('text above the limit is kept and cannot be sent', async () => {
  await openChat();
  await userEvent.paste(screen.getByLabelText('Message'), 'a'.repeat(4_001));

  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the newest message is reported as read', async () => {
  const { requests } = await openChat();

  await waitFor(() =>
    expect(requests.at(-1)).toMatchObject({
      route: `PUT /chats/${CHAT_ID}/read`,
      body: { sequence: 1 },
    }),
  );
});

test('a place that the viewer may not see has no card', async () => {
  const message = buildMessage(1, { kind: 'place', text: null });
  await openChat({ [HISTORY_ROUTE]: buildPage([message]) });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('losing access hides the cached history', async () => {
  const { responses } = await openChat();
  responses[CHAT_ROUTE] = new ProblemResponse(404, 'not_found');
  receiveEvent(buildErrorEvent('not_found'));

  expect(
    await screen.findByText('This chat isn’t available'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Text 1')).toBeNull();
});

const buildCardHistory = (fields: Partial<ChatMessage>) => ({
  [HISTORY_ROUTE]: buildPage([buildMessage(1, { text: null, ...fields })]),
});
const LIST_CARD = buildCardHistory({ kind: 'list', listId: 'list-dinner' });
const NOT_FOUND = new ProblemResponse(404, 'not_found');

test('a list card shows the list to a member', async () => {
  await openChat({ ...LIST_CARD, 'GET /lists/list-dinner': buildList() });

  expect(
    await screen.findByLabelText('Saturday dinner. Open list'),
  ).toBeOnTheScreen();
});

test('a list card shows nothing to anyone else, and is requested once', async () => {
  const getList = jest.fn().mockReturnValue(NOT_FOUND);
  await openChat({ ...LIST_CARD, 'GET /lists/list-dinner': getList });

  expect(await screen.findByText(/list isn’t available/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(getList).toHaveBeenCalledTimes(1);
});

test('a plan card falls back to the sender’s link', async () => {
  await openChat({
    ...buildCardHistory({ kind: 'plan', planId: 'plan-1', linkToken: 'a1' }),
    'GET /plans/plan-1': NOT_FOUND,
    'GET /share-links/a1': { title: 'Rome', places: [], placeCount: 4 },
  });

  expect(await screen.findByText('A plan for Rome')).toBeOnTheScreen();
});
