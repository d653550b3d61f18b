import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/common/Button';
import { TextButton } from '../../components/common/TextButton';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { PlacePicker } from '../../components/place/PlacePicker';
import { PlaceRow } from '../../components/place/PlaceRow';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useCreateMeetup, usePlaceTime } from '../../hooks/queries/meetups';
import { usePlace } from '../../hooks/queries/places';
import { useBackButton } from '../../hooks/useBackButton';
import { showToast } from '../../stores/toasts';
import { getDefaultStart, getLocalTime } from '../../utils/placeTime';
import { InviteeSearch } from './components/InviteeSearch';
import { InviteeStrip } from './components/InviteeStrip';
import { MeetupForm } from './components/MeetupForm';
import { createDraft, toggleId } from './meetupDraft';
import { useInviteeCandidates } from './useInviteeCandidates';

type Props = StaticScreenProps<
  { placeId?: string; listId?: string } | undefined
>;

export function CreateMeetupScreen({ route }: Props) {
  const listId = route.params?.listId;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createMeetup = useCreateMeetup();
  const candidates = useInviteeCandidates(listId);
  const [meetupId] = useState(() => createUuid());
  const [placeId, setPlaceId] = useState(route.params?.placeId);
  const [step, setStep] = useState<'form' | 'place' | 'invitees'>('form');
  const [initialDraft] = useState(() => createDraft(listId));
  const [draft, setDraft] = useState(initialDraft);
  // Null until the user changes them, for which the server invites the list's members.
  const [inviteeIds, setInviteeIds] = useState<string[] | null>(null);
  const selectedIds = (inviteeIds ?? candidates.memberIds).filter(id =>
    candidates.users.some(user => user.id === id),
  );
  const showForm = () => setStep('form');
  const toggleInvitee = (id: string) =>
    setInviteeIds(toggleId(selectedIds, id));
  useBackButton(step !== 'form', showForm);

  function openMeetup() {
    showToast({ message: t(`meetups.created.${createMeetup.data!.audience}`) });
    navigation.dispatch(StackActions.replace('Meetup', { meetupId }));
  }

  function renderStep() {
    if (!placeId || step === 'place') {
      return (
        <Screen
          title={t('meetups.choosePlace')}
          onBack={placeId ? showForm : undefined}
        >
          <PlacePicker
            onPick={place => {
              setPlaceId(place.id);
              showForm();
            }}
          />
        </Screen>
      );
    }
    if (step === 'invitees') {
      return (
        <Screen
          title={t('meetups.invitePeople')}
          onBack={showForm}
          footer={<Button label={t('common.done')} onPress={showForm} />}
        >
          <InviteeSearch
            candidates={candidates}
            selectedIds={selectedIds}
            onToggle={toggleInvitee}
          />
        </Screen>
      );
    }
    const count = selectedIds.length;
    return (
      <PlaceLoadingForm
        submitLabel={
          count > 0
            ? t('meetups.createAndInvite', { count })
            : t('meetups.create')
        }
        placeId={placeId}
        listName={candidates.list?.name}
        draft={draft}
        mutation={createMeetup}
        onChange={setDraft}
        onChangePlace={() => setStep('place')}
        onSubmit={localStartsAt =>
          createMeetup.mutate({
            ...draft,
            id: meetupId,
            placeId,
            listId,
            inviteeIds: inviteeIds && selectedIds,
            localStartsAt,
          })
        }
      >
        <InviteeStrip
          candidates={candidates}
          selectedIds={selectedIds}
          onToggle={toggleInvitee}
          onSearch={() => setStep('invitees')}
        />
      </PlaceLoadingForm>
    );
  }

  return (
    <>
      {renderStep()}
      <DiscardGuard
        hasChanges={draft !== initialDraft || !!inviteeIds}
        isSaving={createMeetup.isPending}
        isSaved={createMeetup.isSuccess}
        onSaved={openMeetup}
      />
    </>
  );
}

type FormProps = Pick<
  ComponentProps<typeof MeetupForm>,
  'submitLabel' | 'draft' | 'mutation' | 'onChange' | 'children'
> & {
  placeId: string;
  listName?: string;
  onChangePlace(): void;
  onSubmit(localStartsAt: string): void;
};

function PlaceLoadingForm({
  placeId,
  listName,
  onChangePlace,
  onSubmit,
  ...props
}: FormProps) {
  const { t } = useTranslation();
  const placeQuery = usePlace(placeId);
  const timeQuery = usePlaceTime(placeId);
  const title = t('meetups.hostMeetup');
  const place = placeQuery.data;
  if (!place || !timeQuery.data) {
    return (
      <FallbackScreen query={place ? timeQuery : placeQuery} title={title} />
    );
  }
  const { time } = timeQuery.data;
  const localStartsAt = props.draft.localStartsAt ?? getDefaultStart(time);
  return (
    <MeetupForm
      {...props}
      screenTitle={title}
      place={place}
      placeRow={
        <PlaceRow
          place={place}
          subtitle={listName && t('meetups.fromList', { name: listName })}
          trailing={
            <TextButton
              label={t('meetups.changePlace')}
              onPress={onChangePlace}
            />
          }
        />
      }
      localStartsAt={localStartsAt}
      localNow={getLocalTime(time)}
      onSubmit={() => onSubmit(localStartsAt)}
    />
  );
}
