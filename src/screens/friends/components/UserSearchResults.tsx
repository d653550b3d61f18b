import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../auth/useSession';
import { PagedList } from '../../../components/common/PagedList';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { FollowRow } from '../../../components/user/FollowRow';
import { useUserSearch } from '../../../hooks/queries/userSearch';
import { useShareProfile } from '../../../hooks/useShareProfile';

type Props = { username: string };

export function UserSearchResults({ username }: Props) {
  const { t } = useTranslation();
  const query = useUserSearch(username);
  const shareProfile = useShareProfile(useAccount());

  return (
    <PagedList
      query={query}
      keyExtractor={user => user.id}
      renderItem={({ item }) => <FollowRow user={item} />}
      skeleton={<RowSkeletons isRound count={3} />}
      empty={{
        icon: 'search',
        title: t('people.noMatchTitle'),
        message: t('people.noMatchMessage'),
        action: { label: t('people.inviteFriend'), onPress: shareProfile },
      }}
    />
  );
}
