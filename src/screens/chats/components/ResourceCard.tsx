import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import type { MeetupDetail } from '../../../api/generated';
import { describeList } from '../../../components/list/describeList';
import { useMeetupTime } from '../../../components/meetup/meetupTime';
import { formatPlanTitle } from '../../../components/plan/planTitle';
import { useList } from '../../../hooks/queries/lists';
import { useMeetup } from '../../../hooks/queries/meetups';
import { usePlan } from '../../../hooks/queries/plans';
import { useLinkPreview } from '../../../hooks/queries/shareLinks';
import { joinDetails } from '../../../utils/text';
import type { CardKind, MessageCard } from '../threadRows';
import { CardFrame, CardPlaceholder } from './CardFrame';

const ICONS = {
  list: 'albums-outline',
  plan: 'trail-sign-outline',
  meetup: 'calendar-outline',
} as const;

type MenuProps = { onLongPress?(): void };
type SubjectProps = MenuProps & { id: string; linkToken?: string | null };

/** Loads the card's subject through its own query, so it shows only what the reader may see. */
export function ResourceCard({
  card: { kind, id, linkToken },
  onLongPress,
}: MenuProps & { card: MessageCard }) {
  const Card = { list: ListCard, plan: PlanCard, meetup: MeetupCard }[kind];
  return id ? (
    <Card id={id} linkToken={linkToken} onLongPress={onLongPress} />
  ) : (
    <MissingCard kind={kind} onLongPress={onLongPress} />
  );
}

const isNotFound = (query: UseQueryResult) =>
  getErrorCode(query.error) === 'not_found';

type MissingProps = MenuProps & { kind: CardKind; query?: UseQueryResult };

/** Without `query`, the subject was deleted. */
function MissingCard({ kind, query, onLongPress }: MissingProps) {
  const { t } = useTranslation();
  const isUnavailable = !query || isNotFound(query);
  const loadState = query?.isError || query?.isPaused ? 'notLoaded' : 'loading';
  return (
    <CardPlaceholder
      icon={ICONS[kind]}
      text={t(
        isUnavailable
          ? `chats.cards.${kind}.unavailable`
          : `chats.cards.${loadState}`,
      )}
      onLongPress={onLongPress}
    />
  );
}

function ListCard({ id, onLongPress }: SubjectProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useList(id);
  const list = query.data;
  if (!list) {
    return <MissingCard kind="list" query={query} onLongPress={onLongPress} />;
  }
  return (
    <CardFrame
      photoKeys={list.coverPhotoKeys}
      title={list.name}
      details={describeList(list)}
      actionLabel={t('chats.cards.list.open')}
      onPress={() => navigation.navigate('List', { listId: id }, { pop: true })}
      onLongPress={onLongPress}
    />
  );
}

function PlanCard({ id, linkToken, onLongPress }: SubjectProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePlan(id);
  const plan = query.data;
  if (!plan) {
    return linkToken && isNotFound(query) ? (
      <PlanLinkCard token={linkToken} onLongPress={onLongPress} />
    ) : (
      <MissingCard kind="plan" query={query} onLongPress={onLongPress} />
    );
  }
  const stops = plan.days.flatMap(day => day.stops);
  return (
    <CardFrame
      photoKeys={stops.map(stop => stop.place?.photoKey)}
      title={formatPlanTitle(plan)}
      details={joinDetails(
        !!plan.name && t('plans.dayCount', { count: plan.days.length }),
        t('plans.stopCount', { count: stops.length }),
      )}
      actionLabel={t('plans.open')}
      onPress={() => navigation.navigate('Plan', { planId: id }, { pop: true })}
      onLongPress={onLongPress}
    />
  );
}

/** For a reader who is not a member of the plan. */
function PlanLinkCard({ token, onLongPress }: MenuProps & { token: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLinkPreview(token);
  const preview = query.data;
  if (!preview) {
    return <MissingCard kind="plan" query={query} onLongPress={onLongPress} />;
  }
  return (
    <CardFrame
      photoKeys={preview.places.map(place => place.photoKey)}
      title={t('chats.cards.plan.linkTitle', { city: preview.title })}
      details={t('plans.stopCount', { count: preview.placeCount })}
      actionLabel={t('plans.open')}
      onPress={() => navigation.navigate('ShareLink', { token })}
      onLongPress={onLongPress}
    />
  );
}

function MeetupCard({ id, onLongPress }: SubjectProps) {
  const query = useMeetup(id);
  return query.data ? (
    <LoadedMeetupCard meetup={query.data} onLongPress={onLongPress} />
  ) : (
    <MissingCard kind="meetup" query={query} onLongPress={onLongPress} />
  );
}

function LoadedMeetupCard({
  meetup,
  onLongPress,
}: MenuProps & { meetup: MeetupDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startLabel, statusLabel } = useMeetupTime(meetup);
  return (
    <CardFrame
      photoKeys={[meetup.place?.photoKey]}
      title={meetup.title}
      details={joinDetails(
        statusLabel ?? startLabel,
        meetup.location?.title,
        t('meetups.going', { count: meetup.attendeeCount }),
      )}
      actionLabel={t('chats.cards.meetup.open')}
      onPress={() => navigation.navigate('Meetup', { meetupId: meetup.id })}
      onLongPress={onLongPress}
    />
  );
}
