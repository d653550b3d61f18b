import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '../../components/layout/FallbackScreen';
import {
  getDurationMin,
  MEETUP_CLOCK_INTERVAL_MS,
} from '../../components/meetup/meetupTime';
import { useMeetup, useUpdateMeetup } from '../../hooks/queries/meetups';
import { useNow } from '../../hooks/useNow';
import { getLocalTime, getLocalTimeAt } from '../../utils/placeTime';
import { MeetupForm } from './components/MeetupForm';

type Props = StaticScreenProps<{ meetupId: string }>;

export function EditMeetupScreen({ route }: Props) {
  const { meetupId } = route.params;
  const { t } = useTranslation();
  const query = useMeetup(meetupId);
  const updateMeetup = useUpdateMeetup(meetupId);
  const nowMs = useNow(MEETUP_CLOCK_INTERVAL_MS);

  const meetup = query.data;
  if (!meetup) {
    return <FallbackScreen query={query} />;
  }
  return (
    <MeetupForm
      screenTitle={t('meetups.edit')}
      submitLabel={t('common.saveChanges')}
      initialDraft={{
        title: meetup.title,
        // An ongoing meetup's unchanged start is in the past, so the start is sent only once picked.
        localStartsAt: null,
        durationMin: getDurationMin(meetup),
        audience: meetup.audience,
      }}
      venue={{
        place: meetup.place,
        fallbackTitle: meetup.location?.title,
        defaultLocalStartsAt: getLocalTime(meetup.startsAt),
        localNow: getLocalTimeAt(nowMs, meetup.startsAt),
      }}
      mutation={updateMeetup}
      onSubmit={updateMeetup.mutate}
    />
  );
}
