import { useEffect, useRef } from 'react';

import type { SocketConnection } from '../api/socketClient';
import {
  updateOutgoingMessage,
  useOutbox,
  type OutgoingMessage,
} from '../stores/outbox';
import { useSocketStore } from '../stores/socket';
import { useSocketEvent } from './useSocketEvent';

export const SEND_TIMEOUT_MS = 20_000;

/** Sends the outbox's messages, again after each reconnect, until they are answered or time out. */
export function useOutboxProcessor(): void {
  const connection = useSocketStore(state => state.connection);
  const messages = useOutbox(state => state.messages);
  // A retry is a new object, so it has no entry here.
  const connectionsRef = useRef(
    new WeakMap<OutgoingMessage, SocketConnection>(),
  );

  useEffect(() => {
    const timers = messages
      .filter(message => message.status === 'sending')
      .map(message => {
        const { chatId, clientMessageId, text, place } = message;
        const remainingMs =
          message.attemptedAtMs + SEND_TIMEOUT_MS - Date.now();
        const isUnsent = connectionsRef.current.get(message) !== connection;
        if (connection && isUnsent && remainingMs > 0) {
          connectionsRef.current.set(message, connection);
          connection.sendEvent({
            type: 'message:send',
            chatId,
            clientMessageId,
            text,
            placeId: place?.id,
          });
        }
        return setTimeout(() => {
          updateOutgoingMessage(clientMessageId, {
            status: 'failed',
            errorCode: 'network_error',
          });
        }, remainingMs);
      });
    return () => timers.forEach(clearTimeout);
  }, [connection, messages]);

  useSocketEvent('message:sent', ({ receipt }) =>
    updateOutgoingMessage(receipt.clientMessageId, {
      status: 'sent',
      sequence: receipt.sequence,
    }),
  );

  useSocketEvent('error', ({ clientMessageId, problem }) => {
    if (clientMessageId) {
      updateOutgoingMessage(clientMessageId, {
        status: 'failed',
        errorCode: problem.code,
      });
    }
  });
}
