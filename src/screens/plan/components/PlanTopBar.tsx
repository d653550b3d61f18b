import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlanDetail } from '../../../api/generated';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { useNative } from '../../../native/NativeCapabilities';
import { showToast } from '../../../stores/toasts';
import { spacing } from '../../../styles/tokens';
import { formatPlanText } from '../planText';

type Props = { plan: PlanDetail };

export function PlanTopBar({ plan }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useNative();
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
      <Chip
        isFloating
        icon="share-outline"
        label={t('plans.share')}
        onPress={sharePlan}
      />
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
});
