import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetupDetail, PlaceSummary } from '../../api/generated';
import { getDurationMin } from '../../components/meetup/meetupTime';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useUpdateMeetup } from '../../hooks/queries/meetups';
import { getLocalTime } from '../../utils/placeTime';
import { MeetupForm } from './components/MeetupForm';
import type { MeetupDraft } from './meetupDraft';

type Props = StaticScreenProps<{ meetup: MeetupDetail; place: PlaceSummary }>;

export function EditMeetupScreen({ route }: Props) {
  const { meetup, place } = route.params;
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
