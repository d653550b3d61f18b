import { screen } from '@testing-library/react-native';

import { findButton, pressButton } from '../../../test/buttons';
import { buildChat, CHAT_ID } from '../../../test/chatFactories';
import { buildPage, buildUser } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { SendToChatScreen } from './SendToChatScreen';

const SEND_ROUTE = `POST /chats/${CHAT_ID}/messages`;

beforeEach(() => jest.useFakeTimers());

function openScreen(sendMessage = jest.fn()) {
  const leo = buildUser({ id: 'user-leo', displayName: 'Leo' });
  renderScreen(
    <SendToChatScreen route={{ params: { placeId: 'place-1' } }} />,
    {
      responses: {
        'GET /chats': buildPage([buildChat()]),
        'GET /me/friends': buildPage([buildUser(), leo]),
        'POST /chats': buildChat(),
        [SEND_ROUTE]: sendMessage,
      },
    },
  );
}

test('a friend with a recent chat is offered once', async () => {
  openScreen();
  await findButton('Send to Leo');

  expect(screen.getAllByLabelText('Send to Giulia')).toHaveLength(1);
});

test('a retry after a lost response repeats the message id', async () => {
  const sendMessage = jest.fn().mockReturnValueOnce(NETWORK_FAILURE);
  openScreen(sendMessage);
  await pressButton('Send to Giulia');
  await screen.findByText(/couldn’t reach/);
  await pressButton('Send to Giulia');

  expect(await findButton('Sent to Giulia')).toBeDisabled();
  const [[first], [second]] = sendMessage.mock.calls;
  expect(second.body).toEqual(first.body);
  expect(first.body.placeId).toBe('place-1');
});
