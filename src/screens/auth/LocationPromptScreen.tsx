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

/** Its one button leads to the system's prompt, as App Review guideline 5.1.1 requires. */
export function LocationPromptScreen() {
  const { t } = useTranslation();
  const permission = usePermission('location');
  const stepUpdate = useSetOnboardingStep();

  async function requestLocation() {
    // A blocked permission has no prompt, and onboarding does not leave for the phone's settings.
    if (permission.status !== 'blocked') {
      await permission.request();
    }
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
        <Button
          label={t('common.continue')}
          isLoading={stepUpdate.isPending}
          onPress={requestLocation}
        />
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
