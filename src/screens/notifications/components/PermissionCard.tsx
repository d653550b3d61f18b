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
      <Button
        isCompact
        label={t('common.continue')}
        onPress={() => request().then(dismissCard)}
        style={styles.action}
      />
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
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
