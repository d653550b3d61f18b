import type { ReactNode } from 'react';

import type { UserSummary } from '../../api/generated';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ListRow } from '../common/ListRow';
import { Avatar } from './Avatar';

type Props = {
  user: UserSummary;
  /** The username by default. */
  subtitle?: string;
  trailing?: ReactNode;
  /** Opens the profile by default. */
  onPress?(): void;
};

export function UserRow({ user, subtitle, trailing, onPress }: Props) {
  const { openProfile } = useOpenScreen();
  return (
    <ListRow
      title={user.displayName}
      subtitle={subtitle ?? `@${user.username}`}
      leading={<Avatar user={user} />}
      trailing={trailing}
      onPress={onPress ?? (() => openProfile(user.id))}
    />
  );
}
