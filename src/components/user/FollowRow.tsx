import type { ReactNode } from 'react';

import type { UserListItem } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { FollowButton } from './FollowButton';
import { UserRow } from './UserRow';

type Props = {
  user: UserListItem;
  subtitle?: string; /** An `IconButton` after the Follow button. */
  action?: ReactNode;
};

export function FollowRow({ user, subtitle, action }: Props) {
  const isOwn = useAccount().id === user.id;
  return (
    <UserRow
      user={user}
      subtitle={subtitle}
      trailing={
        !isOwn && (
          <>
            <FollowButton isCompact user={user} />
            {action}
          </>
        )
      }
    />
  );
}
