import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { TextButton } from '../../../components/common/TextButton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PagedQuery } from '../../../hooks/useResource';
import { createThemedStyles } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';

type Props<Item> = ComponentProps<typeof SectionHeader> & {
  query: PagedQuery<Item>;
  emptyHint: string;
  skeleton?: ReactNode;
  children(items: Item[]): ReactNode;
};

/** A section of the place sheet. Empty or offline, it takes one line. */
export function PreviewSection<Item>({
  query,
  emptyHint,
  skeleton = <RowSkeletons count={1} isRound />,
  children,
  ...headerProps
}: Props<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const offlineHint =
    isOnline || query.data ? undefined : t('place.sectionOffline');
  const hint = query.data?.length === 0 ? emptyHint : offlineHint;

  function renderBody() {
    if (query.data?.length) {
      return children(query.data);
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
    <View style={styles.section}>
      <SectionHeader {...headerProps} hint={hint} />
      {!hint && <View style={styles.body}>{renderBody()}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  body: { paddingBottom: spacing.sm },
  error: { alignItems: 'flex-start' },
}));
