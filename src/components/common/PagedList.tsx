import {
  useBottomSheetInternal,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { PagedQuery } from '../../hooks/useResource';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { QueryFallback } from './QueryFallback';
import { StateView, type StateViewProps } from './StateView';
import { TextButton } from './TextButton';
import { VirtualList, type VirtualListProps } from './VirtualList';

/** `items` replaces the query's items, for a list that sorts, filters or groups them. */
type Source<Item> =
  | { query: PagedQuery<Item>; items?: readonly Item[] }
  | { query: PagedQuery<unknown>; items: readonly Item[] };

type Props<Item> = Source<Item> &
  Omit<VirtualListProps<Item>, 'data'> & {
    empty: StateViewProps;
    skeleton?: ReactNode;
    /** Refreshes what the list's header shows, along with the list. */
    onRefreshHeader?(): unknown;
  };

/** A virtualized list with paging, pull to refresh and every state. It also works inside a `Panel`. */
export function PagedList<Item>({
  query,
  items,
  empty,
  skeleton,
  onRefreshHeader,
  contentContainerStyle,
  ...props
}: Props<Item>) {
  const isInSheet = useBottomSheetInternal(true) !== null;
  const sheetScrollable = useBottomSheetScrollableCreator();
  const bottomInset = useBottomInset();
  const { refreshing, onRefresh } = usePullToRefresh(() =>
    Promise.all([query.refetch(), onRefreshHeader?.()]),
  );

  return (
    <VirtualList
      data={items ?? (query.data as Item[] | undefined)}
      renderScrollComponent={isInSheet ? sheetScrollable : undefined}
      // Pulling down in a sheet moves the sheet.
      onRefresh={isInSheet ? undefined : onRefresh}
      refreshing={refreshing}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        query.data ? (
          <StateView {...empty} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={<NextPageIndicator query={query} />}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
        contentContainerStyle,
      ])}
      {...props}
    />
  );
}

export function loadNextPage<Item>(query: PagedQuery<Item>): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}

export function NextPageIndicator<Item>({
  query,
}: {
  query: PagedQuery<Item>;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textTertiary}
        style={styles.spinner}
      />
    );
  }
  return query.isFetchNextPageError ? (
    <TextButton
      label={t('common.tryAgain')}
      onPress={() => query.fetchNextPage()}
    />
  ) : null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  spinner: { padding: spacing.lg },
});
