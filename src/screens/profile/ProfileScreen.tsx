import type { StaticScreenProps } from '@react-navigation/native';

import { useAccount } from '../../auth/useSession';
import { Screen } from '../../components/layout/Screen';
import { useProfile, useProfileViewLog } from '../../hooks/queries/profiles';
import { ProfileBody } from './components/ProfileBody';
import { ProfileMenu } from './components/ProfileMenu';

type Props = StaticScreenProps<{ userId: string }>;

export function ProfileScreen({ route }: Props) {
  const { userId } = route.params;
  const isOwn = useAccount().id === userId;
  const query = useProfile(userId);
  const profile = query.data;
  useProfileViewLog(userId, !isOwn && profile !== undefined);

  return (
    <Screen
      title={profile && `@${profile.username}`}
      actions={profile && !isOwn && <ProfileMenu user={profile} />}
    >
      <ProfileBody profile={profile} query={query} />
    </Screen>
  );
}
