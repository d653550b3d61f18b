import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { PlanDay, PlanDetail } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import { Touchable } from '../../../components/common/Touchable';
import { formatPlanTitle } from '../../../components/plan/planTitle';
import { AvatarStack } from '../../../components/user/Avatar';
import { sizes, spacing } from '../../../styles/tokens';
import { formatDaySummary } from '../planText';
import { StartTimeChip } from './StartTimeChip';

const AVATAR_SIZE = 30;

type Props = {
  plan: PlanDetail;
  day: PlanDay;
  onSelectDay(index: number): void;
  onChangeStart(startMin: number | null): void;
};

export function PlanHeader({ plan, day, onSelectDay, onChangeStart }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { listId, members = [] } = plan;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {formatPlanTitle(plan)}
          </AppText>
          <AppText variant="small" tone="textSecondary">
            {formatDaySummary(day)}
          </AppText>
        </View>
        {listId && (
          <Touchable
            label={t('plans.openList', { count: members.length })}
            onPress={() =>
              navigation.navigate('List', { listId }, { pop: true })
            }
            style={styles.members}
          >
            <AvatarStack users={members} size={AVATAR_SIZE} />
          </Touchable>
        )}
      </View>
      <View style={[styles.row, styles.chips]}>
        {plan.days.length > 1 && (
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label={t('plans.days')}
            showsHorizontalScrollIndicator={false}
            style={styles.dayScroller}
            contentContainerStyle={styles.dayChips}
          >
            {plan.days.map(({ index }) => (
              <Chip
                key={index}
                role="radio"
                label={t('plans.day', { number: index + 1 })}
                isSelected={index === day.index}
                onPress={() => onSelectDay(index)}
              />
            ))}
          </ScrollView>
        )}
        <StartTimeChip
          startMin={day.startMin ?? null}
          onChange={onChangeStart}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  members: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  chips: { flexWrap: 'wrap', minHeight: sizes.touchTarget },
  dayScroller: { flexGrow: 1, flexBasis: 120 },
  dayChips: { gap: spacing.sm, paddingVertical: 3 },
});
