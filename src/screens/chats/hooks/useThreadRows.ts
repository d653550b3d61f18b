import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { ChatMessage } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { removeOutgoingMessage, useOutbox } from '../../../stores/outbox';
import { buildThreadRows, isInHistory, type ThreadRow } from '../threadRows';

const NO_MESSAGES: ChatMessage[] = [];

/** Joins the history with the chat's outgoing messages, and drops those that have arrived in it. */
export function useThreadRows(
  chatId: string,
  history = NO_MESSAGES,
): ThreadRow[] {
  const account = useAccount();
  const outbox = useOutbox(
    useShallow(({ messages }) =>
      messages.filter(message => message.chatId === chatId),
    ),
  );

  useEffect(() => {
    outbox
      .filter(outgoing => isInHistory(outgoing, history))
      .forEach(outgoing => removeOutgoingMessage(outgoing.clientMessageId));
  }, [outbox, history]);

  return useMemo(
    () => buildThreadRows(history, outbox, account),
    [history, outbox, account],
  );
}
