import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { STANDING_APPEARANCES } from '../../../../components/area/standingKinds';
import { Chip } from '../../../../components/common/Chip';
import { useTheme } from '../../../../styles/theme';
import { spacing } from '../../../../styles/tokens';
import { useNearestStandings } from './useNearestStandings';

const KINDS = ['owned', 'withinReach', 'atRisk'] as const;
/** The window's width at a font scale of 1 from which the chips fit with their icons. */
const MIN_ICON_WINDOW_WIDTH = 350;

/** The viewer's counts in Area mode. Each opens its list. */
export function StandingChips() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const standings = useNearestStandings().data;

  if (!standings) {
    return null;
  }
  return (
    <View style={styles.row}>
      {KINDS.map(kind => {
        const { icon, tone } = STANDING_APPEARANCES[kind];
        return (
          <Chip
            key={kind}
            isFloating
            icon={width / fontScale >= MIN_ICON_WINDOW_WIDTH ? icon : undefined}
            iconColor={colors[tone]}
            label={t(`areas.standings.${kind}.chip`, {
              count: standings[kind].count,
            })}
            onPress={() => navigation.navigate('AreaStandings', { kind })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    pointerEvents: 'box-none',
  },
});
