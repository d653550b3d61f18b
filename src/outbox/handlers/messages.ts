import { AppError } from '../../api/errors';
import {
  createMessage,
  type MessageReceipt,
  type MessageSendEvent,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import type { SocketConnection } from '../../api/socketClient';
import { i18n } from '../../i18n';
import { subscribeToSocket, useSocketStore } from '../../stores/socket';
import type { MessageWrite } from '../writes';
import type { WriteHandler } from './WriteHandler';

const RECEIPT_TIMEOUT_MS = 15_000;

function sendOverSocket(
  connection: SocketConnection,
  sendEvent: MessageSendEvent,
): Promise<MessageReceipt> {
  const { clientMessageId } = sendEvent;
  let cleanUp = () => {};
  return new Promise<MessageReceipt>((resolve, reject) => {
    const rejectAsLost = () =>
      reject(new AppError('network_error', { isRetryable: true }));
    const timer = setTimeout(rejectAsLost, RECEIPT_TIMEOUT_MS);
    const stopWatching = useSocketStore.subscribe(rejectAsLost);
    const unsubscribe = subscribeToSocket(event => {
      if (
        event.type === 'message:sent' &&
        event.receipt.clientMessageId === clientMessageId
      ) {
        resolve(event.receipt);
      } else if (
        event.type === 'error' &&
        event.clientMessageId === clientMessageId
      ) {
        reject(AppError.fromProblem(event.problem));
      }
    });
    cleanUp = () => {
      clearTimeout(timer);
      stopWatching();
      unsubscribe();
    };
    connection.sendEvent(sendEvent);
  }).finally(() => cleanUp());
}

export const messageHandler: WriteHandler<MessageWrite, void> = {
  getQueueKey: ({ chatId }) => chatId,

  async send({ write: { chatId, clientMessageId, text, place } }, context) {
    const body = { clientMessageId, text, placeId: place?.id };
    // The socket is closed in the background.
    const { connection } = useSocketStore.getState();
    const { sequence } = await (connection
      ? sendOverSocket(connection, { type: 'message:send', chatId, ...body })
      : readData(createMessage({ path: { chat_id: chatId }, body })));
    context.updateWrite({ sequence });
  },

  listChanges: ({ chatId }) => [{ type: 'chat', id: chatId }],

  isKeptWhenSent: true,

  describe: ({ text, place }) =>
    i18n.t('outbox.writes.message', {
      content: text?.replace(/\s+/g, ' ') ?? place?.title ?? '',
    }),
};
