import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Category, PlaceSummary } from '../../api/generated';
import { CaptureView } from '../../components/camera/CaptureView';
import type { Capture } from '../../components/camera/Viewfinder';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { PUBLISH_DELAY_MIN } from '../../config/limits';
import { usePlaceOrSummary } from '../../hooks/queries/places';
import { hasDependentRecords } from '../../hooks/queries/privatePlaces';
import { useBackButton } from '../../hooks/useBackButton';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { useTemporaryFile } from '../../hooks/useTemporaryFile';
import { useNative } from '../../native/NativeCapabilities';
import { enqueueWrite } from '../../outbox/actions';
import { storeCapture } from '../../outbox/handlers/queuedPhoto';
import { showToast } from '../../stores/toasts';
import { cleanText } from '../../utils/text';
import { PlaceForm } from './components/PlaceForm';
import { EMPTY_DRAFT, type Audience, type PlaceDraft } from './placeDraft';

/** `sourcePlaceId` is a private place without a photo, which fills in the form. */
type Props = StaticScreenProps<{ sourcePlaceId: string } | undefined>;

export function CreatePlaceScreen({ route }: Props) {
  const placeId = route.params?.sourcePlaceId;
  return placeId ? <PrefilledCreation placeId={placeId} /> : <PlaceCreation />;
}

function PrefilledCreation({ placeId }: { placeId: string }) {
  const { place } = usePlaceOrSummary(placeId);
  // The id may come from a deep link, and only an own place has no photo.
  return (
    <PlaceCreation source={place?.photoKey === null ? place : undefined} />
  );
}

function PlaceCreation({ source }: { source?: PlaceSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useNative();
  const { showPosition } = useMapNavigation();
  const [capture, setCapture] = useState<Capture | null>(null);
  const [isRetaking, setIsRetaking] = useState(false);
  const [draft, setDraft] = useState<PlaceDraft>({
    ...EMPTY_DRAFT,
    ...(source && { title: source.title, category: source.category }),
  });
  const [status, setStatus] = useState<'editing' | 'storing' | 'queued'>(
    'editing',
  );

  useTemporaryFile(capture?.uri);
  useBackButton(isRetaking, () => setIsRetaking(false));

  async function queuePlace(
    acceptedCapture: Capture,
    category: Category,
    { visibility, isDelayed }: Audience,
  ) {
    setStatus('storing');
    try {
      enqueueWrite({
        type: 'createPlace',
        placeId: createUuid(),
        title: cleanText(draft.title),
        category,
        note: cleanText(draft.note),
        visibility,
        publishDelayMin: isDelayed ? PUBLISH_DELAY_MIN : 0,
        privateNote: source?.privateNote ?? undefined,
        replacedPlaceId:
          source && !hasDependentRecords(source) ? source.id : undefined,
        photo: await storeCapture(files, acceptedCapture),
      });
    } catch {
      showToast({ kind: 'error', message: t('createPlace.storeFailed') });
      setStatus('editing');
      return;
    }
    setStatus('queued');
  }

  return (
    <>
      {capture && !isRetaking ? (
        <PlaceForm
          capture={capture}
          draft={draft}
          sourcePlaceId={source?.id}
          isSubmitting={status !== 'editing'}
          onChange={changes => setDraft({ ...draft, ...changes })}
          onRetake={() => setIsRetaking(true)}
          onSubmit={(category, audience) =>
            queuePlace(capture, category, audience)
          }
        />
      ) : (
        <CaptureView
          allowsInaccurateFix
          title={t('createPlace.cameraTitle')}
          onCapture={newCapture => {
            setCapture(newCapture);
            setIsRetaking(false);
          }}
          onClose={isRetaking ? () => setIsRetaking(false) : navigation.goBack}
        />
      )}
      <DiscardGuard
        hasChanges={capture !== null}
        isSaved={status === 'queued'}
        onSaved={() => capture && showPosition(capture.fix)}
      />
    </>
  );
}
