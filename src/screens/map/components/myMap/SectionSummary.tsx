import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { AppText } from '../../../../components/common/AppText';
import { TextButton } from '../../../../components/common/TextButton';
import { MAX_FREE_SAVE_COUNT } from '../../../../config/limits';
import { formatCount } from '../../../../i18n/format';
import { spacing } from '../../../../styles/tokens';
import { fitPlaces } from './useMapFit';

type Props = {
  section: 'saved' | 'private';
  /** Those that match the filter. */
  places: readonly PlaceSummary[];
  totalCount: number;
};

export function SectionSummary({ section, places, totalCount }: Props) {
  const { t } = useTranslation();
  const { isPremium } = useAccount();

  function describeSection(): [count: string, hint?: string] {
    if (places.length < totalCount) {
      const counts = {
        matchCount: formatCount(places.length),
        totalCount: formatCount(totalCount),
      };
      return [t('myMap.matchCount', counts), t('myMap.matchHint')];
    }
    if (section === 'saved' && !isPremium) {
      return [
        t('saves.usage', { used: totalCount, limit: MAX_FREE_SAVE_COUNT }),
        t('saves.freeSaves'),
      ];
    }
    const count = t('myMap.placeCount', {
      count: totalCount,
      formattedCount: formatCount(totalCount),
    });
    return section === 'private' ? [count, t('saves.privateHint')] : [count];
  }

  const [count, hint] = describeSection();
  return (
    <View style={styles.summary}>
      <AppText variant="small" tone="textSecondary">
        <AppText variant="smallBold">{count}</AppText>
        {hint && ` ${hint}`}
      </AppText>
      <TextButton
        tone="textSecondary"
        label={t('saves.showAll')}
        onPress={() => fitPlaces(places)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
