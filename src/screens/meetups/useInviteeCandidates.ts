import { useMemo } from 'react';

import { useAccount } from '../../auth/useSession';
import { useFriends } from '../../hooks/queries/follows';
import { listQuery } from '../../hooks/queries/lists';
import { useAllPages, useResource } from '../../hooks/useResource';

/** Whom a host can invite: the list's other members first, then friends. */
export function useInviteeCandidates(listId?: string | null) {
  const accountId = useAccount().id;
  const friendsQuery = useFriends();
  const { data: list } = useResource({
    ...listQuery(listId ?? ''),
    enabled: !!listId,
  });
  useAllPages(friendsQuery);
  const friends = friendsQuery.data;
  const users = useMemo(() => {
    const members = list?.members.filter(({ id }) => id !== accountId) ?? [];
    const memberIds = members.map(({ id }) => id);
    const others = friends?.filter(({ id }) => !memberIds.includes(id)) ?? [];
    return { memberIds, users: [...members, ...others] };
  }, [list, friends, accountId]);
  return { ...users, list, friendsQuery };
}

export type InviteeCandidates = ReturnType<typeof useInviteeCandidates>;
