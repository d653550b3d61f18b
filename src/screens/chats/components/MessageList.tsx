import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, View } from 'react-native';

import type { ChatMessage } from '../../../api/generated';
import { IconButton } from '../../../components/common/IconButton';
import {
  loadNextPage,
  NextPageIndicator,
} from '../../../components/common/PagedList';
import { StateView } from '../../../components/common/StateView';
import type { PagedQuery } from '../../../hooks/useResource';
import { createThemedStyles } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import type { ThreadRow } from '../threadRows';
import { MessageRow } from './MessageRow';

// Within this distance of the latest message, the list follows new ones.
const FOLLOW_DISTANCE = 240;
const RENDERED_SCREEN_COUNT = 7;
const POSITION_OPTIONS = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: FOLLOW_DISTANCE,
};

type Props = {
  rows: ThreadRow[];
  history: PagedQuery<ChatMessage>;
  isGroupChat: boolean;
  onOpenMenu(row: ThreadRow): void;
};

/** Inverted, so that it opens at the latest message and stays there when the keyboard rises. */
export function MessageList({ rows, history, ...rowProps }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const outgoingId = rows[0]?.outgoing && rows[0].id;

  useEffect(() => {
    if (outgoingId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [outgoingId]);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <StateView
          icon="chatbubble-ellipses"
          title={t('chats.threadEmptyTitle')}
          message={t('chats.threadEmptyMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={({ item }) => <MessageRow row={item} {...rowProps} />}
        initialNumToRender={15}
        windowSize={RENDERED_SCREEN_COUNT}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onEndReached={() => loadNextPage(history)}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        // Android ignores `interactive`.
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'on-drag'}
        ListFooterComponent={<NextPageIndicator query={history} />}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          variant="floating"
          label={t('chats.jumpToLatest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  empty: { flexGrow: 1, justifyContent: 'center' },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
}));
