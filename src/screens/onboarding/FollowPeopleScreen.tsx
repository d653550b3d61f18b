import { useTranslation } from 'react-i18next';

import { useAccount } from '../../auth/useSession';
import { Button } from '../../components/common/Button';
import { QueryFallback } from '../../components/common/QueryFallback';
import { RowGroup } from '../../components/common/RowGroup';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { OnboardingLayout } from '../../components/layout/OnboardingLayout';
import { FindableSwitch } from '../../components/user/FindableSwitch';
import { ProfileQrCard } from '../../components/user/ProfileQrCard';
import { useSetOnboardingStep } from '../../hooks/queries/account';
import { useSuggestedUsers } from '../../hooks/queries/userSearch';
import { radii } from '../../styles/tokens';
import {
  SUGGESTED_USER_CARD_HEIGHT,
  SuggestedUserCard,
} from './components/SuggestedUserCard';
import { useFirstPosition } from './useFirstPosition';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={SUGGESTED_USER_CARD_HEIGHT} radius={radii.card} />
    <Skeleton height={SUGGESTED_USER_CARD_HEIGHT} radius={radii.card} />
  </SkeletonGroup>
);

export function FollowPeopleScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const position = useFirstPosition();
  const query = useSuggestedUsers(position ?? null, position !== undefined);
  const stepUpdate = useSetOnboardingStep();
  const isEmpty = query.data?.length === 0;

  return (
    <OnboardingLayout
      title={t(isEmpty ? 'onboarding.noPeopleTitle' : 'onboarding.peopleTitle')}
      message={t(
        isEmpty ? 'onboarding.noPeopleMessage' : 'onboarding.peopleMessage',
      )}
      footer={
        <Button
          requiresNetwork
          label={t('common.continue')}
          isLoading={stepUpdate.isPending}
          onPress={() => stepUpdate.mutate('tour')}
        />
      }
    >
      {isEmpty && <ProfileQrCard user={account} />}
      <RowGroup>
        <FindableSwitch />
      </RowGroup>
      {query.data?.map(user => (
        <SuggestedUserCard key={user.id} user={user} />
      )) ?? <QueryFallback query={query} skeleton={SKELETON} />}
    </OnboardingLayout>
  );
}
