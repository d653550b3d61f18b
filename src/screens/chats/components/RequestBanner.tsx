import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UserSummary } from '../../../api/generated';
import { Banner } from '../../../components/common/Banner';
import { TextButton } from '../../../components/common/TextButton';
import { spacing } from '../../../styles/tokens';
import type { ChatSheet } from './ChatSheets';

type Props = { user: UserSummary; onOpenSheet(sheet: ChatSheet): void };

export function RequestBanner({ user, onOpenSheet }: Props) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="mail-unread-outline"
      title={t('chats.requestTitle', { name: user.displayName })}
      message={t('chats.requestMessage')}
      style={styles.banner}
    >
      <TextButton
        label={t('safety.block')}
        requiresNetwork
        onPress={() => onOpenSheet({ kind: 'block', user })}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
