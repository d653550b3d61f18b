import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../auth/useSession';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { useProfile } from '../../hooks/queries/profiles';
import { ProfileBody } from './components/ProfileBody';

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const query = useProfile(account.id);

  return (
    <Screen
      variant="tab"
      title={`@${account.username}`}
      actions={
        <>
          <IconButton
            icon="qr-code-outline"
            label={t('people.myCode')}
            onPress={() => navigation.navigate('QrCode', { tab: 'code' })}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ProfileBody profile={query.data} query={query} />
    </Screen>
  );
}
