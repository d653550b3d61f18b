import type { ReactElement } from 'react';

import type { ChatFolder } from '../../../api/generated';
import { PagedList } from '../../../components/common/PagedList';
import { RowSkeletons } from '../../../components/common/Skeleton';
import type { StateViewProps } from '../../../components/common/StateView';
import { useChatCounts, useChats } from '../../../hooks/queries/chats';
import { useNow } from '../../../hooks/useNow';
import { ChatRow } from './ChatRow';

const AGE_INTERVAL_MS = 30_000;

type Props = {
  folder: ChatFolder;
  empty: StateViewProps;
  header?: ReactElement;
};

export function ChatList({ folder, empty, header }: Props) {
  const query = useChats(folder);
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
