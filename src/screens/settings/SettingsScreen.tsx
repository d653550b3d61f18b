import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AboutSettings } from './components/AboutSettings';
import { AccountSettings } from './components/AccountSettings';
import { NotificationSettings } from './components/NotificationSettings';
import { PrivacySettings } from './components/PrivacySettings';
import { PurchaseSettings } from './components/PurchaseSettings';
import { UnitSettings } from './components/UnitSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <NotificationSettings />
        <PrivacySettings />
        <UnitSettings />
        <PurchaseSettings />
        <AboutSettings />
        <AccountSettings />
      </ScrollBody>
    </Screen>
  );
}
