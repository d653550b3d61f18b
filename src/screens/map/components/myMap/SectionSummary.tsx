import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MyMapSection, PlaceSummary } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { AppText } from '../../../../components/common/AppText';
import { TextButton } from '../../../../components/common/TextButton';
import { PANEL_FRACTION } from '../../../../components/sheets/Panel';
import { MAX_FREE_SAVE_COUNT } from '../../../../config/limits';
import { focusMap } from '../../../../stores/map';
import { sizes, spacing } from '../../../../styles/tokens';

type Props = { section: MyMapSection; places: PlaceSummary[] };

export function SectionSummary({ section, places }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium } = useAccount();
  const isLimited = section === 'saved' && !isPremium;
  const count = places.length;

  return (
    <View style={styles.summary}>
      <AppText variant="small" tone="textSecondary">
        <AppText variant="smallBold">
          {isLimited
            ? t('saves.usage', { used: count, limit: MAX_FREE_SAVE_COUNT })
            : t('common.placeCount', { count })}
        </AppText>
        {isLimited && ` ${t('saves.freeSaves')}`}
        {section === 'private' && ` ${t('saves.privateHint')}`}
      </AppText>
      {section === 'saved' ? (
        <TextButton
          label={t('saves.planDay')}
          requiresNetwork
          onPress={() =>
            navigation.navigate('Search', { text: t('saves.planRequest') })
          }
        />
      ) : (
        <TextButton
          label={t('saves.showAll')}
          onPress={() =>
            focusMap({ positions: places, coveredFraction: PANEL_FRACTION })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
