import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Screen } from '../../components/layout/Screen';
import { useInbox } from '../../hooks/queries/notifications';
import { useNow } from '../../hooks/useNow';
import { InboxRow } from './components/InboxRow';
import { PermissionCard } from './components/PermissionCard';
import { buildInboxItems, type InboxItem } from './inboxItems';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, entries } = useInbox();
  const nowMs = useNow(60_000);
  const items = useMemo(() => buildInboxItems(entries), [entries]);

  function renderItem({ item }: { item: InboxItem }) {
    return typeof item === 'string' ? (
      <SectionHeader title={t(`notifications.sections.${item}`)} />
    ) : (
      <InboxRow entry={item.entry} eventCount={item.eventCount} nowMs={nowMs} />
    );
  }

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <PagedList<InboxItem>
        query={query}
        items={items}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? item : item.key)}
        getItemType={item => typeof item}
        ListHeaderComponent={query.data ? PermissionCard : null}
        empty={{
          icon: 'notifications',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
          action: {
            label: t('notifications.emptyAction'),
            onPress: () => navigation.navigate('CreatePlace'),
          },
        }}
      />
    </Screen>
  );
}
