import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SendRestriction, UserSummary } from '../../../api/generated';
import { Banner } from '../../../components/common/Banner';
import { TextButton } from '../../../components/common/TextButton';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useDismissChat } from '../../../hooks/queries/chats';
import { spacing } from '../../../styles/tokens';
import type { ChatSheet } from './ChatSheets';

type Props = {
  chatId: string;
  user: UserSummary;
  onOpenSheet(sheet: ChatSheet): void;
};

/** For the recipient of a request. */
export function RequestBanner({ chatId, user, onOpenSheet }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissChat = useDismissChat();
  const [isDismissing, setIsDismissing] = useState(false);
  return (
    <>
      <Banner
        icon="mail-unread-outline"
        title={t('chats.requestTitle', { name: user.displayName })}
        message={t('chats.requestMessage')}
        style={styles.banner}
      >
        <TextButton
          label={t('chats.dismiss')}
          requiresNetwork
          onPress={() => setIsDismissing(true)}
        />
        <TextButton
          label={t('safety.block')}
          requiresNetwork
          onPress={() => onOpenSheet({ kind: 'block', user })}
        />
      </Banner>
      <ConfirmSheet
        isOpen={isDismissing}
        onClose={() => setIsDismissing(false)}
        title={t('chats.dismissTitle')}
        message={t('chats.dismissMessage')}
        confirm={{
          label: t('chats.dismiss'),
          requiresNetwork: true,
          isLoading: dismissChat.isPending,
          onPress: () =>
            dismissChat.mutate(chatId, {
              onSuccess: () => navigation.goBack(),
            }),
        }}
      />
    </>
  );
}

type RestrictionProps = { user: UserSummary; restriction: SendRestriction };

/** For the sender of a request, in place of the composer. */
export function RestrictionBanner({ user, restriction }: RestrictionProps) {
  const { t } = useTranslation();
  return (
    <Banner
      icon={
        restriction === 'awaiting_reply'
          ? 'hourglass-outline'
          : 'lock-closed-outline'
      }
      title={t(`chats.restrictions.${restriction}`, { name: user.displayName })}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
