import type { ReactElement } from 'react';

import type { ChatScope } from '../../../api/generated';
import { PagedList } from '../../../components/common/PagedList';
import { RowSkeletons } from '../../../components/common/Skeleton';
import type { StateViewProps } from '../../../components/common/StateView';
import { useChatCounts, useChats } from '../../../hooks/queries/chats';
import { useNow } from '../../../hooks/useNow';
import { ChatRow } from '../../../components/chat/ChatRow';

const AGE_INTERVAL_MS = 30_000;

type Props = {
  scope: ChatScope;
  empty: StateViewProps;
  header?: ReactElement;
};

export function ChatList({ scope, empty, header }: Props) {
  const query = useChats(scope);
  const counts = useChatCounts();
  const nowMs = useNow(AGE_INTERVAL_MS);

  return (
    <PagedList
      query={query}
      keyExtractor={chat => chat.id}
      renderItem={({ item }) => <ChatRow chat={item} nowMs={nowMs} />}
      ListHeaderComponent={header}
      onRefreshHeader={counts.refetch}
      skeleton={<RowSkeletons isRound />}
      empty={empty}
    />
  );
}
