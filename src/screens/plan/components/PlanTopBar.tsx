import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlanDetail } from '../../../api/generated';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { useShareLink } from '../../../hooks/useShareLink';
import { useNative } from '../../../native/NativeCapabilities';
import { showToast } from '../../../stores/toasts';
import { spacing } from '../../../styles/tokens';
import { listPublicPlaces } from '../planStops';
import { formatPlanText } from '../planText';
import { PlanMenu } from './PlanMenu';

type Props = { plan: PlanDetail };

export function PlanTopBar({ plan }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useNative();
  const { shareLink } = useShareLink();
  const hasPublicStop = listPublicPlaces(plan.days).length > 0;
  const { top } = useSafeAreaInsets();

  function sharePlan() {
    const text = formatPlanText(plan);
    sharing.copyText(text);
    showToast({ message: t('plans.copied') });
    sharing
      .shareText(text)
      .catch(() =>
        showToast({ kind: 'info', message: t('plans.shareFailed') }),
      );
  }

  return (
    <View style={[styles.bar, { top: top + spacing.sm }]}>
      <IconButton
        variant="floating"
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.actions}>
        {hasPublicStop && (
          <IconButton
            requiresNetwork
            variant="floating"
            icon="link-outline"
            label={t('links.share')}
            onPress={() =>
              shareLink({
                targetType: 'plan',
                targetId: plan.id,
                title: plan.cityName,
              })
            }
          />
        )}
        <Chip
          isFloating
          icon="share-outline"
          label={t('plans.share')}
          onPress={sharePlan}
        />
        <PlanMenu plan={plan} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
