import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useMarkChatRead } from '../../../hooks/queries/chats';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useIsOnline } from '../../../hooks/useIsOnline';

// Keeps a busy chat well within the limit on writes per minute.
const REPORT_INTERVAL_MS = 3_000;

/** Reports `sequence` as read on opening the chat, at intervals, and on leaving it. */
export function useReadReceipt(chatId: string, sequence: number): void {
  const { mutate: markRead } = useMarkChatRead(chatId);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isReading = useIsOnline() && isFocused && isAppActive && sequence > 0;
  const reportedSequenceRef = useRef(0);

  const reportSequence = useEffectEvent(() => {
    if (sequence > reportedSequenceRef.current) {
      reportedSequenceRef.current = sequence;
      markRead(sequence, {
        onError: () => (reportedSequenceRef.current = 0),
      });
    }
  });

  useEffect(() => {
    if (isReading) {
      reportSequence();
      const timer = setInterval(() => reportSequence(), REPORT_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        reportSequence();
      };
    }
  }, [isReading]);
}
