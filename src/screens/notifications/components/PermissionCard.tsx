import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { usePermission } from '../../../hooks/usePermission';
import { createPersistedAccountStore } from '../../../stores/accountStores';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

const useCardStore = createPersistedAccountStore('notificationPermissionCard', {
  isDismissed: false,
});

const dismissCard = () => useCardStore.setState({ isDismissed: true });

/** Explains alerts before the system prompt, which iOS shows only once. Settings can ask again. */
export function PermissionCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, request } = usePermission('notifications');
  const isDismissed = useCardStore(state => state.isDismissed);

  if (status !== 'requestable' || isDismissed) {
    return null;
  }
  return (
    <View style={styles.card}>
      <AppText role="heading" variant="subhead">
        {t('notifications.permission.title')}
      </AppText>
      <AppText tone="textSecondary">
        {t('notifications.permission.message')}
      </AppText>
      <View style={styles.actions}>
        <Button
          isCompact
          icon="notifications"
          label={t('notifications.permission.turnOn')}
          onPress={() => request().then(dismissCard)}
        />
        <Button
          isCompact
          variant="plain"
          label={t('common.notNow')}
          onPress={dismissCard}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
}));
