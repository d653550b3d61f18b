import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError } from '../../api/errors';
import type { MeetupDetail, PlaceSummary } from '../../api/generated';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { getDurationMin } from '../../components/meetup/meetupTime';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useMeetup, useUpdateMeetup } from '../../hooks/queries/meetups';
import { getLocalTime } from '../../utils/placeTime';
import { MeetupForm } from './components/MeetupForm';
import type { MeetupDraft } from './meetupDraft';

type Props = StaticScreenProps<{ meetupId: string }>;

export function EditMeetupScreen({ route }: Props) {
  const query = useMeetup(route.params.meetupId);
  const meetup = query.data;
  return meetup?.place ? (
    <EditMeetupForm meetup={meetup} place={meetup.place} />
  ) : (
    <FallbackScreen query={meetup ? PLACE_GONE : query} />
  );
}

/** A meetup outlives its place, but can then no longer be edited. */
const PLACE_GONE = {
  error: new AppError('not_found'),
  isFetching: false,
  refetch() {},
};

type FormProps = { meetup: MeetupDetail; place: PlaceSummary };

function EditMeetupForm({ meetup, place }: FormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMeetup = useUpdateMeetup(meetup.id);
  const [initialDraft] = useState<MeetupDraft>({
    title: meetup.title,
    localStartsAt: getLocalTime(meetup.startsAt),
    durationMin: getDurationMin(meetup),
  });
  const [draft, setDraft] = useState(initialDraft);
  const { isSuccess } = updateMeetup;

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  function submitChanges(localStartsAt: string) {
    // An ongoing meetup's unchanged start is in the past, which the server would refuse.
    const isMoved = localStartsAt !== initialDraft.localStartsAt;
    updateMeetup.mutate({
      ...draft,
      localStartsAt: isMoved ? localStartsAt : null,
    });
  }

  return (
    <>
      <MeetupForm
        screenTitle={t('meetups.edit')}
        submitLabel={t('common.saveChanges')}
        place={place}
        draft={draft}
        mutation={updateMeetup}
        onChange={setDraft}
        onSubmit={submitChanges}
      />
      <DiscardGuard
        hasChanges={draft !== initialDraft && !isSuccess}
        isSaving={updateMeetup.isPending}
      />
    </>
  );
}
