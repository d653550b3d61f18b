import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { FollowRow } from '../../components/user/FollowRow';
import { UserSearch } from '../../components/user/UserSearch';
import { FriendList } from './components/FriendList';

export function FriendsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('people.friends')}>
      <UserSearch renderUser={user => <FollowRow user={user} />}>
        <FriendList />
      </UserSearch>
    </Screen>
  );
}
