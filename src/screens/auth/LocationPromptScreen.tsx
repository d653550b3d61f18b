import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { OnboardingLayout } from '../../components/layout/OnboardingLayout';
import { useSetOnboardingStep } from '../../hooks/queries/account';
import { usePermission } from '../../hooks/usePermission';
import { radii, spacing } from '../../styles/tokens';
import { SignInIllustration } from './components/SignInIllustration';

export function LocationPromptScreen() {
  const { t } = useTranslation();
  const permission = usePermission('location');
  const stepUpdate = useSetOnboardingStep();

  async function requestLocation() {
    await permission.request();
    stepUpdate.mutate('people');
  }

  return (
    <OnboardingLayout
      title={t('auth.locationTitle')}
      message={t('auth.locationMessage')}
      illustration={
        <View style={styles.illustration}>
          <SignInIllustration />
        </View>
      }
      footer={
        <>
          <Button
            icon="navigate"
            label={t('auth.allowLocation')}
            isLoading={stepUpdate.isPending}
            onPress={requestLocation}
          />
          <Button
            variant="plain"
            label={t('common.notNow')}
            onPress={() => stepUpdate.mutate('people')}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow icon="compass-outline" title={t('auth.locationNearby')} />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('auth.locationProof')}
        />
        <ListRow icon="eye-off-outline" title={t('auth.locationPrivacy')} />
      </RowGroup>
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  illustration: {
    aspectRatio: 1.4,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
});
