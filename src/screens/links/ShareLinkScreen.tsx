import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  LinkPreview,
  LinkTarget,
  LinkTargetType,
} from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { RowSkeletons, Skeleton } from '../../components/common/Skeleton';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAcceptLink, useLinkPreview } from '../../hooks/queries/shareLinks';
import { radii } from '../../styles/tokens';
import { COVER_HEIGHT, LinkCover } from './components/LinkCover';
import { LinkDetails } from './components/LinkDetails';
import { useUnavailableState } from './useUnavailableState';

const TARGET_ROUTES: Record<LinkTargetType, [name: string, param: string]> = {
  place: ['PlaceDetail', 'placeId'],
  list: ['List', 'listId'],
  meetup: ['Meetup', 'meetupId'],
  plan: ['Plan', 'planId'],
  user: ['Profile', 'userId'],
};

function useTargetRedirect(target: LinkTarget | null): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (target && isFocused) {
      const [name, param] = TARGET_ROUTES[target.targetType];
      navigation.dispatch(
        StackActions.replace(name, { [param]: target.targetId }),
      );
    }
  }, [navigation, target, isFocused]);
}

type Props = StaticScreenProps<{ token: string }>;

/** Asks to accept a share link, and is replaced by the target once no acceptance is needed. */
export function ShareLinkScreen({ route: { params } }: Props) {
  const query = useLinkPreview(params.token);
  const unavailableState = useUnavailableState();
  const preview = query.data;
  useTargetRedirect(preview?.isAccepted ? preview : null);

  if (preview && !preview.isAccepted) {
    return (
      <Invitation key={params.token} token={params.token} preview={preview} />
    );
  }
  return (
    <FallbackScreen
      query={query}
      notFound={unavailableState}
      skeleton={
        <>
          <Skeleton height={COVER_HEIGHT} radius={radii.sheet} />
          <RowSkeletons count={3} />
        </>
      }
    />
  );
}

type InvitationProps = { token: string; preview: LinkPreview };

function Invitation({ token, preview }: InvitationProps) {
  const { t } = useTranslation();
  const acceptance = useAcceptLink(token, preview);
  const { targetType: type, schedule } = preview;
  const status = schedule?.status;
  const isClosed = status === 'cancelled' || status === 'ended';
  const canAccept = type !== 'place' && type !== 'plan' && !isClosed;
  useTargetRedirect(acceptance.isSuccess ? preview : null);

  return (
    <Screen
      footer={
        canAccept && (
          <>
            <AppText variant="small" tone="textSecondary" isCentered>
              {t(`links.consequences.${type}`)}
            </AppText>
            <Button
              requiresNetwork
              label={t(`links.accept.${type}`)}
              isLoading={acceptance.isPending}
              onPress={() => acceptance.mutate()}
            />
          </>
        )
      }
    >
      <ScrollBody>
        <LinkCover preview={preview} />
        {isClosed && (
          <Banner icon="calendar-outline" title={t(`links.closed.${status}`)} />
        )}
        <LinkDetails preview={preview} />
      </ScrollBody>
    </Screen>
  );
}
