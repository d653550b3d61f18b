import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { FindableSwitch } from '../../../components/user/FindableSwitch';
import { FollowedOnlySwitch } from './FollowedOnlySwitch';

export function PrivacySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('safety.privacySettings')}>
      <FindableSwitch />
      <FollowedOnlySwitch />
      <ListRow
        hasChevron
        icon="home-outline"
        title={t('privateZones.title')}
        onPress={() => navigation.navigate('PrivateZones')}
      />
      <ListRow
        hasChevron
        icon="link-outline"
        title={t('links.ownLinks')}
        onPress={() => navigation.navigate('OwnLinks')}
      />
      <ListRow
        hasChevron
        icon="ban-outline"
        title={t('safety.blockList')}
        onPress={() => navigation.navigate('BlockList')}
      />
    </RowGroup>
  );
}
