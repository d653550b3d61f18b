import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/common/Button';
import { SwitchRow } from '../../components/common/SwitchRow';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { PlacePicker } from '../../components/place/PlacePicker';
import { useCreateMeetup, usePlaceTime } from '../../hooks/queries/meetups';
import { usePlace } from '../../hooks/queries/places';
import { useBackButton } from '../../hooks/useBackButton';
import { useShareLink } from '../../hooks/useShareLink';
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

export function CreateMeetupScreen({ route: { params } }: Props) {
  const [placeId, setPlaceId] = useState(params?.placeId);
  return placeId ? (
    <MeetupCreation
      placeId={placeId}
      listId={params?.listId}
      onChangePlace={setPlaceId}
    />
  ) : (
    <PlaceStep onPick={setPlaceId} />
  );
}

type PlaceStepProps = { onPick(placeId: string): void; onBack?(): void };

function PlaceStep({ onPick, onBack }: PlaceStepProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('meetups.choosePlace')} onBack={onBack}>
      <PlacePicker onPick={place => onPick(place.id)} />
    </Screen>
  );
}

type CreationProps = {
  placeId: string;
  listId?: string;
  onChangePlace(placeId: string): void;
};

function MeetupCreation({ placeId, listId, onChangePlace }: CreationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createMeetup = useCreateMeetup();
  const { shareLink } = useShareLink();
  const placeQuery = usePlace(placeId);
  const timeQuery = usePlaceTime(placeId);
  const candidates = useInviteeCandidates(listId);
  const [meetupId] = useState(() => createUuid());
  const [step, setStep] = useState<'form' | 'place' | 'invitees'>('form');
  const [isLinkRequested, setIsLinkRequested] = useState(false);
  // Null until the user changes them, for which the server invites the list's members.
  const [inviteeIds, setInviteeIds] = useState<string[] | null>(null);
  const selectedIds = (inviteeIds ?? candidates.memberIds).filter(id =>
    candidates.users.some(user => user.id === id),
  );
  const inviteeProps = {
    candidates,
    selectedIds,
    onToggle: (id: string) => setInviteeIds(toggleId(selectedIds, id)),
  };
  const showForm = () => setStep('form');
  useBackButton(step !== 'form', showForm);

  const screenTitle = t('meetups.hostMeetup');
  const { list } = candidates;
  const venue = placeQuery.data &&
    timeQuery.data && {
      place: placeQuery.data,
      subtitle: list && t('meetups.fromList', { name: list.name }),
      defaultLocalStartsAt: getDefaultStart(timeQuery.data.time),
      localNow: getLocalTime(timeQuery.data.time),
      onChange: () => setStep('place'),
    };

  function openMeetup() {
    const { audience, title } = createMeetup.data!;
    showToast({ message: t(`meetups.created.${audience}`) });
    if (isLinkRequested) {
      shareLink({ targetType: 'meetup', targetId: meetupId, title });
    }
    navigation.dispatch(StackActions.replace('Meetup', { meetupId }));
  }

  function renderStep() {
    if (step === 'place') {
      return (
        <PlaceStep
          onBack={showForm}
          onPick={pickedId => {
            onChangePlace(pickedId);
            showForm();
          }}
        />
      );
    }
    if (step === 'invitees') {
      return (
        <Screen
          title={t('meetups.invitePeople')}
          onBack={showForm}
          footer={<Button label={t('common.done')} onPress={showForm} />}
        >
          <InviteeSearch {...inviteeProps} />
        </Screen>
      );
    }
    const query = placeQuery.data ? timeQuery : placeQuery;
    return !venue && <FallbackScreen query={query} title={screenTitle} />;
  }

  return (
    <MeetupForm
      screenTitle={screenTitle}
      submitLabel={
        selectedIds.length > 0
          ? t('meetups.createAndInvite', { count: selectedIds.length })
          : t('meetups.create')
      }
      initialDraft={createDraft(listId)}
      venue={venue}
      step={renderStep()}
      hasOtherChanges={!!inviteeIds}
      mutation={createMeetup}
      onSubmit={draft =>
        createMeetup.mutate({
          ...draft,
          id: meetupId,
          placeId,
          listId,
          inviteeIds: inviteeIds && selectedIds,
          localStartsAt: draft.localStartsAt ?? venue?.defaultLocalStartsAt,
        })
      }
      onSaved={openMeetup}
    >
      <InviteeStrip {...inviteeProps} onSearch={() => setStep('invitees')} />
      <SwitchRow
        icon="link-outline"
        title={t('meetups.getLink')}
        subtitle={t('meetups.getLinkHint')}
        value={isLinkRequested}
        onChange={setIsLinkRequested}
      />
    </MeetupForm>
  );
}
