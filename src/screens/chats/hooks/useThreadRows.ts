import { useEffect, useMemo } from 'react';

import type { ChatMessage } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { useOutgoingMessages } from '../../../hooks/queries/messages';
import { removeEntry } from '../../../outbox/store';
import { buildThreadRows, isInHistory, type ThreadRow } from '../threadRows';

const NO_MESSAGES: ChatMessage[] = [];

/** Joins the history with the chat's outgoing messages, and drops those that have arrived in it. */
export function useThreadRows(
  chatId: string,
  history = NO_MESSAGES,
): ThreadRow[] {
  const account = useAccount();
  const outbox = useOutgoingMessages(chatId);

  useEffect(() => {
    outbox
      .filter(outgoing => isInHistory(outgoing, history))
      .forEach(outgoing => removeEntry(outgoing.id));
  }, [outbox, history]);

  return useMemo(
    () => buildThreadRows(history, outbox, account),
    [history, outbox, account],
  );
}
