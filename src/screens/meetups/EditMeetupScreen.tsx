import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import type { MeetupDetail } from '../../api/generated';
import { ListRow } from '../../components/common/ListRow';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import {
  getDurationMin,
  MEETUP_CLOCK_INTERVAL_MS,
} from '../../components/meetup/meetupTime';
import { PlaceRow } from '../../components/place/PlaceRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useMeetup, useUpdateMeetup } from '../../hooks/queries/meetups';
import { useNow } from '../../hooks/useNow';
import { getLocalTime, getLocalTimeAt } from '../../utils/placeTime';
import { MeetupForm } from './components/MeetupForm';
import type { MeetupDraft } from './meetupDraft';

type Props = StaticScreenProps<{ meetupId: string }>;

export function EditMeetupScreen({ route }: Props) {
  const query = useMeetup(route.params.meetupId);
  return query.data ? (
    <EditMeetupForm meetup={query.data} />
  ) : (
    <FallbackScreen query={query} />
  );
}

function EditMeetupForm({ meetup }: { meetup: MeetupDetail }) {
  const { t } = useTranslation();
  const updateMeetup = useUpdateMeetup(meetup.id);
  const nowMs = useNow(MEETUP_CLOCK_INTERVAL_MS);
  // An ongoing meetup's unchanged start is in the past, so the start is sent only once picked.
  const [initialDraft] = useState<MeetupDraft>({
    title: meetup.title,
    localStartsAt: null,
    durationMin: getDurationMin(meetup),
    audience: meetup.audience,
  });
  const [draft, setDraft] = useState(initialDraft);
  const { place, location } = meetup;

  return (
    <>
      <MeetupForm
        screenTitle={t('meetups.edit')}
        submitLabel={t('common.saveChanges')}
        place={place}
        placeRow={
          place ? (
            <PlaceRow place={place} />
          ) : (
            <ListRow
              icon="location-outline"
              title={location?.title ?? t('meetups.placeGone')}
            />
          )
        }
        draft={draft}
        localStartsAt={draft.localStartsAt ?? getLocalTime(meetup.startsAt)}
        localNow={getLocalTimeAt(nowMs, meetup.startsAt)}
        mutation={updateMeetup}
        onChange={setDraft}
        onSubmit={() => updateMeetup.mutate(draft)}
      />
      <ConfirmSheet
        isOpen={getErrorCode(updateMeetup.error) === 'meetup_end_past'}
        onClose={updateMeetup.reset}
        title={t('meetups.endNowTitle')}
        message={t('meetups.endNowMessage')}
        cancelLabel={t('meetups.keepEditing')}
        confirm={{
          label: t('meetups.endNow'),
          requiresNetwork: true,
          onPress: () =>
            updateMeetup.mutate({ ...draft, isEndConfirmed: true }),
        }}
      />
      <DiscardGuard
        hasChanges={draft !== initialDraft}
        isSaving={updateMeetup.isPending}
        isSaved={updateMeetup.isSuccess}
      />
    </>
  );
}
