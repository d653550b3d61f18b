import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClosedChat } from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { RowSkeletons } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import {
  ReportSheet,
  type ReportTarget,
} from '../../components/safety/ReportSheet';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { Avatar } from '../../components/user/Avatar';
import { useClosedChats, useDismissChat } from '../../hooks/queries/chats';
import { useBlockUser } from '../../hooks/queries/safety';
import { useLastPresentValue } from '../../hooks/useLastPresentValue';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../i18n/format';
import { showToast } from '../../stores/toasts';
import { spacing } from '../../styles/tokens';

const AGE_INTERVAL_MS = 60_000;

export function ClosedChatsScreen() {
  const { t } = useTranslation();
  const query = useClosedChats();
  const dismissChat = useDismissChat();
  const nowMs = useNow(AGE_INTERVAL_MS);
  const [menuChat, setMenuChat] = useState<ClosedChat | null>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const chat = useLastPresentValue(menuChat);
  const block = useBlockUser(() =>
    showToast({ message: t('chats.senderBlocked') }),
  );

  return (
    <Screen title={t('chats.closedChats')}>
      <PagedList
        query={query}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <ListRow
            hasChevron
            title={item.text ?? t('chats.unavailablePlacePreview')}
            subtitle={formatAge(item.sentAt, nowMs)}
            leading={<Avatar user={null} />}
            onPress={() => setMenuChat(item)}
          />
        )}
        ListHeaderComponent={
          <AppText variant="small" tone="textSecondary" style={styles.hint}>
            {t('chats.closedChatsHint')}
          </AppText>
        }
        skeleton={<RowSkeletons count={2} isRound />}
        empty={{ icon: 'shield-checkmark', title: t('chats.closedEmptyTitle') }}
      />
      <MenuSheet
        isOpen={menuChat !== null}
        onClose={() => setMenuChat(null)}
        title={t('chats.closedChat')}
        items={
          chat
            ? [
                {
                  label: t('chats.reportMessage'),
                  icon: 'flag-outline',
                  requiresNetwork: true,
                  onPress: () =>
                    setReportTarget({ kind: 'message', id: chat.messageId }),
                },
                {
                  label: t('chats.blockSender'),
                  icon: 'ban-outline',
                  isDestructive: true,
                  requiresNetwork: true,
                  confirmation: {
                    title: t('chats.blockSenderTitle'),
                    message: t('chats.blockSenderMessage'),
                    label: t('safety.block'),
                    isLoading: block.isPending,
                    onConfirm: onSuccess =>
                      block.mutate({ id: chat.peerId }, { onSuccess }),
                  },
                },
                {
                  label: t('chats.dismiss'),
                  icon: 'close-outline',
                  requiresNetwork: true,
                  onPress: () => dismissChat.mutate(chat.id),
                },
              ]
            : []
        }
      />
      <ReportSheet
        target={reportTarget}
        onClose={() => setReportTarget(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.sm } });
