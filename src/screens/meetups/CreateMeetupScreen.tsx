import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { TextButton } from '../../components/common/TextButton';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { PlacePicker } from '../../components/place/PlacePicker';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useCreateMeetup } from '../../hooks/queries/meetups';
import { usePlace } from '../../hooks/queries/places';
import { showToast } from '../../stores/toasts';
import { MeetupForm } from './components/MeetupForm';
import { EMPTY_DRAFT } from './meetupDraft';

type Props = StaticScreenProps<{ placeId?: string } | undefined>;

export function CreateMeetupScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createMeetup = useCreateMeetup();
  const [meetupId] = useState(() => createUuid());
  const [placeId, setPlaceId] = useState(route.params?.placeId);
  const [isChangingPlace, setIsChangingPlace] = useState(false);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { isSuccess } = createMeetup;

  useEffect(() => {
    if (isSuccess) {
      showToast({ message: t('meetups.created') });
      navigation.dispatch(StackActions.replace('Meetup', { meetupId }));
    }
  }, [isSuccess, meetupId, navigation, t]);

  function selectPlace(place: { id: string }) {
    setPlaceId(place.id);
    setIsChangingPlace(false);
  }

  return (
    <>
      {placeId && !isChangingPlace ? (
        <PlaceLoadingForm
          screenTitle={t('meetups.hostMeetup')}
          submitLabel={t('meetups.create')}
          placeId={placeId}
          placeAction={
            <TextButton
              label={t('meetups.changePlace')}
              onPress={() => setIsChangingPlace(true)}
            />
          }
          draft={draft}
          mutation={createMeetup}
          onChange={setDraft}
          onSubmit={localStartsAt =>
            createMeetup.mutate({
              ...draft,
              id: meetupId,
              placeId,
              localStartsAt,
            })
          }
        />
      ) : (
        <Screen
          title={t('meetups.choosePlace')}
          onBack={placeId ? () => setIsChangingPlace(false) : undefined}
        >
          <PlacePicker onPick={selectPlace} />
        </Screen>
      )}
      <DiscardGuard
        hasChanges={draft !== EMPTY_DRAFT && !isSuccess}
        isSaving={createMeetup.isPending}
      />
    </>
  );
}

type FormProps = Omit<ComponentProps<typeof MeetupForm>, 'place'> & {
  placeId: string;
};

function PlaceLoadingForm({ placeId, ...props }: FormProps) {
  const query = usePlace(placeId);
  return query.data ? (
    <MeetupForm place={query.data} {...props} />
  ) : (
    <FallbackScreen query={query} title={props.screenTitle} />
  );
}
