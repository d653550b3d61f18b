import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RankingRow } from '../../../api/generated';
import { Sparkle } from '../../../components/area/Sparkle';
import { useRankingEntry } from '../../../components/area/useRankingEntry';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { Avatar } from '../../../components/user/Avatar';
import type { RankingKind } from '../../../hooks/queries/rankings';
import { formatCount } from '../../../i18n/format';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';

/** From left to right. */
const STEPS = [
  { index: 1, height: 72, avatarSize: sizes.control },
  { index: 0, height: 96, avatarSize: 68 },
  { index: 2, height: 56, avatarSize: sizes.control },
];

export const PODIUM_SIZE = STEPS.length;

type Props = { kind: RankingKind; rows: RankingRow[] };

export function Podium({ kind, rows }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.podium}>
      {STEPS.map(({ index, ...step }) => {
        const row = rows[index];
        return row ? (
          <PodiumStep key={index} kind={kind} row={row} {...step} />
        ) : (
          <View key={index} style={styles.column}>
            <View style={[styles.step, { minHeight: step.height }]} />
          </View>
        );
      })}
    </View>
  );
}

type PodiumStepProps = {
  kind: RankingKind;
  row: RankingRow;
  height: number;
  avatarSize: number;
};

function PodiumStep({ kind, row, height, avatarSize }: PodiumStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = t(`rankings.unit.${kind}`, { count: row.score });
  const { isViewer, name, controlProps } = useRankingEntry(row, unit);
  const isFirst = row.rank === 1;
  const tone = isViewer ? 'own' : 'text';

  return (
    <Touchable {...controlProps} style={styles.column}>
      {isFirst && <Sparkle size={24} />}
      <Avatar user={row.user} size={avatarSize} />
      <AppText
        variant="smallBold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </AppText>
      <View
        style={[
          styles.step,
          isFirst && styles.first,
          isViewer && styles.own,
          { minHeight: height },
        ]}
      >
        <AppText variant="heading" tone={tone} maxFontSizeMultiplier={1.4}>
          {formatCount(row.score)}
        </AppText>
        <AppText
          variant="captionBold"
          tone="textSecondary"
          maxFontSizeMultiplier={1.4}
        >
          {unit}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSecondary,
  },
  first: { backgroundColor: colors.firstTint },
  own: { backgroundColor: colors.ownTint },
}));
