import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { RowGroup } from '../../../components/common/RowGroup';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { TextButton } from '../../../components/common/TextButton';
import { TYPE_APPEARANCE } from '../../../components/notifications/typeAppearance';
import {
  setNotificationPreference,
  useNotificationPreferences,
} from '../../../hooks/queries/notifications';
import { usePermission } from '../../../hooks/usePermission';
import { spacing } from '../../../styles/tokens';

export function NotificationSettings() {
  const { t } = useTranslation();
  const query = useNotificationPreferences();
  const { status, request } = usePermission('notifications');

  return (
    <View style={styles.section}>
      <RowGroup title={t('notifications.title')}>
        {query.data?.map(({ type, isEnabled }) => (
          <SwitchRow
            key={type}
            icon={`${TYPE_APPEARANCE[type].icon}-outline`}
            title={t(`notifications.types.${type}`)}
            value={isEnabled}
            onChange={value =>
              setNotificationPreference({ type, isEnabled: value })
            }
          />
        )) ?? (
          <QueryFallback query={query} skeleton={<RowSkeletons isRound />} />
        )}
      </RowGroup>
      {status && status !== 'granted' && (
        <Banner
          icon="notifications-off-outline"
          title={t('notifications.permission.offTitle')}
        >
          <TextButton
            label={t(
              status === 'blocked'
                ? 'common.openSettings'
                : 'notifications.permission.turnOn',
            )}
            onPress={request}
          />
        </Banner>
      )}
      <AppText variant="small" tone="textSecondary">
        {t('notifications.limits')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
