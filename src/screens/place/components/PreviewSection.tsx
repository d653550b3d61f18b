import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { TextButton } from '../../../components/common/TextButton';
import type { PagedQuery } from '../../../hooks/queries/paging';
import { useIsOnline } from '../../../hooks/useIsOnline';

type Props<Item> = ComponentProps<typeof SectionHeader> & {
  query: PagedQuery<Item>;
  emptyMessage: string;
  skeleton?: ReactNode;
  children(items: Item[]): ReactNode;
};

/** A section of the place sheet. Its states take one line, since several show at once. */
export function PreviewSection<Item>({
  query,
  emptyMessage,
  skeleton = <RowSkeletons count={1} isRound />,
  children,
  ...headerProps
}: Props<Item>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function renderBody() {
    if (query.data?.length) {
      return children(query.data);
    }
    if (query.data || !isOnline) {
      return (
        <AppText variant="small" tone="textSecondary">
          {query.data ? emptyMessage : t('place.sectionOffline')}
        </AppText>
      );
    }
    if (!query.error || query.isFetching) {
      return skeleton;
    }
    return (
      <View style={styles.error}>
        <AppText variant="small" tone="textSecondary">
          {getErrorMessage(query.error)}
        </AppText>
        <TextButton
          label={t('common.tryAgain')}
          onPress={() => query.refetch()}
        />
      </View>
    );
  }

  return (
    <View>
      <SectionHeader {...headerProps} />
      {renderBody()}
    </View>
  );
}

const styles = StyleSheet.create({ error: { alignItems: 'flex-start' } });
