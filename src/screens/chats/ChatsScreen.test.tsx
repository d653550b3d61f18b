import { act, screen } from '@testing-library/react-native';

import { buildChat, buildMessage, CHAT_ID } from '../../../test/chatFactories';
import { buildAccount, buildPage } from '../../../test/factories';
import { NO_RESPONSE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { useChangeEvents } from '../../hooks/useChangeEvents';
import { emitSocketEvent } from '../../stores/socket';
import { ChatsScreen } from './ChatsScreen';

beforeEach(() => jest.useFakeTimers());

const OTHER_RESPONSES = {
  'GET /me/chat-counts': NO_RESPONSE,
  'GET /me/closed-chats': buildPage([]),
};

function Subject() {
  useChangeEvents();
  return <ChatsScreen />;
}

test('a row previews the last message on one line and names the user as its sender', async () => {
  const lastMessage = buildMessage(1, { sender: buildAccount(), text: 'a\nb' });
  const responses = {
    ...OTHER_RESPONSES,
    'GET /chats': buildPage([buildChat({ lastMessage })]),
  };
  renderScreen(<Subject />, { responses });

  expect(await screen.findByLabelText(/^Giulia, You: a b/)).toBeOnTheScreen();
});

test('a burst of messages refreshes the list once', async () => {
  const responses = {
    ...OTHER_RESPONSES,
    'GET /chats': buildPage([buildChat()]),
  };
  const { requests } = renderScreen(<Subject />, { responses });
  await screen.findByText('Giulia');
  responses['GET /chats'] = buildPage([buildChat({ unreadCount: 100 })]);
  act(() => {
    emitSocketEvent({ type: 'chat:updated', chatId: CHAT_ID });
    emitSocketEvent({ type: 'chat:updated', chatId: CHAT_ID });
  });

  expect(await screen.findByText('99+')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === 'GET /chats')).toHaveLength(
    2,
  );
});
