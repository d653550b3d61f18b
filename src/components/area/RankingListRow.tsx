import { View } from 'react-native';

import type { RankingRow } from '../../api/generated';
import { formatCount } from '../../i18n/format';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Avatar } from '../user/Avatar';
import { Sparkle } from './Sparkle';
import { useRankingEntry } from './useRankingEntry';

type Props = {
  row: RankingRow;
  /** What the score counts, for screen readers. */
  unit: string;
  subtitle?: string;
};

export function RankingListRow({ row, unit, subtitle }: Props) {
  const styles = useStyles();
  const { isViewer, name, controlProps } = useRankingEntry(row, unit);
  const isFirst = row.rank === 1;
  const tone = isViewer ? 'own' : 'text';

  return (
    <Touchable
      {...controlProps}
      style={[styles.row, isFirst && styles.first, isViewer && styles.own]}
    >
      <View style={styles.rank}>
        {isFirst ? (
          <Sparkle />
        ) : (
          <AppText variant="bodyBold">
            {row.rank ? formatCount(row.rank) : '–'}
          </AppText>
        )}
      </View>
      <Avatar user={row.user} size={sizes.chip} />
      <View style={styles.text}>
        <AppText variant="bodyBold" tone={tone} numberOfLines={1}>
          {name}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" tone="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <AppText variant="subhead" tone={tone}>
        {formatCount(row.score)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  first: { backgroundColor: colors.firstTint },
  own: { backgroundColor: colors.ownTint },
  rank: { minWidth: spacing.xl, alignItems: 'center' },
  text: { flex: 1 },
}));
