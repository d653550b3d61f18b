import type { UserListItem } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { FollowButton } from './FollowButton';
import { UserRow } from './UserRow';

type Props = { user: UserListItem; subtitle?: string };

export function FollowRow({ user, subtitle }: Props) {
  const isOwn = useAccount().id === user.id;
  return (
    <UserRow
      user={user}
      subtitle={subtitle}
      trailing={!isOwn && <FollowButton isCompact user={user} />}
    />
  );
}
