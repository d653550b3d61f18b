import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { StateView } from '../../components/common/StateView';
import { VirtualList } from '../../components/common/VirtualList';
import { Screen } from '../../components/layout/Screen';
import { OutboxRow } from '../../components/outbox/OutboxRow';
import { useBottomInset } from '../../hooks/useBottomInset';
import { getId } from '../../hooks/useResource';
import { useOutbox } from '../../outbox/store';
import { spacing } from '../../styles/tokens';

export function OutboxScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const entries = useOutbox(
    useShallow(state => state.entries.filter(entry => entry.status !== 'sent')),
  );

  return (
    <Screen title={t('outbox.title')}>
      <VirtualList
        data={entries}
        keyExtractor={getId}
        renderItem={({ item }) => <OutboxRow key={item.id} entry={item} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <StateView
            icon="checkmark-done"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </Screen>
  );
}
