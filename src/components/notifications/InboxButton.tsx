import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasUnreadNotifications } from '../../hooks/queries/notifications';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

export function InboxButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadNotifications();

  return (
    <IconButton
      variant="floating"
      icon="notifications-outline"
      label={t(
        hasUnread ? 'notifications.buttonUnread' : 'notifications.title',
      )}
      onPress={() => navigation.navigate('Inbox')}
    >
      {hasUnread && <View style={styles.dot} />}
    </IconButton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.floating,
    backgroundColor: colors.accent,
  },
}));
