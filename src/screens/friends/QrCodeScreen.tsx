import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ProfileQrCard } from '../../components/user/ProfileQrCard';
import { useShareProfile } from '../../hooks/useShareLink';
import { ProfileScanner } from './components/ProfileScanner';

type Props = StaticScreenProps<{ tab: 'code' | 'scanner' }>;

export function QrCodeScreen({ route }: Props) {
  const { t } = useTranslation();
  const account = useAccount();
  const shareProfile = useShareProfile(account);
  const [tab, setTab] = useState(route.params.tab);

  return (
    <Screen title={t('people.qrCode')}>
      <ScrollBody>
        <SegmentedControl
          label={t('people.qrCode')}
          value={tab}
          onChange={setTab}
          options={[
            { value: 'code', label: t('people.myCode') },
            { value: 'scanner', label: t('people.scan') },
          ]}
        />
        {tab === 'scanner' ? (
          <ProfileScanner />
        ) : (
          <>
            <ProfileQrCard user={account} />
            <AppText tone="textSecondary" isCentered>
              {t('people.codeHint')}
            </AppText>
            <Button
              requiresNetwork
              variant="secondary"
              icon="share-outline"
              label={t('people.shareProfile')}
              onPress={shareProfile}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
