import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Category } from '../../api/generated';
import { CaptureView } from '../../components/camera/CaptureView';
import type { Capture } from '../../components/camera/Viewfinder';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { PUBLISH_DELAY_MIN } from '../../config/limits';
import { useBackButton } from '../../hooks/useBackButton';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { useTemporaryFile } from '../../hooks/useTemporaryFile';
import { useNative } from '../../native/NativeCapabilities';
import { enqueueWrite } from '../../outbox/actions';
import { storeCapture } from '../../outbox/handlers/queuedPhoto';
import { showToast } from '../../stores/toasts';
import { cleanText } from '../../utils/text';
import { PlaceForm } from './components/PlaceForm';
import { EMPTY_DRAFT, type Audience } from './placeDraft';

export function CreatePlaceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useNative();
  const { showPosition } = useMapNavigation();
  const [capture, setCapture] = useState<Capture | null>(null);
  const [isRetaking, setIsRetaking] = useState(false);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [status, setStatus] = useState<'editing' | 'storing' | 'queued'>(
    'editing',
  );

  useTemporaryFile(capture?.uri);
  useBackButton(isRetaking, () => setIsRetaking(false));

  // Runs after `DiscardGuard` has rendered without changes.
  useEffect(() => {
    if (status === 'queued' && capture) {
      showPosition(capture.fix);
    }
  }, [capture, showPosition, status]);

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
          isSubmitting={status !== 'editing'}
          onChange={changes => setDraft({ ...draft, ...changes })}
          onRetake={() => setIsRetaking(true)}
          onSubmit={(category, audience) =>
            queuePlace(capture, category, audience)
          }
        />
      ) : (
        <CaptureView
          allowsRoughFix
          title={t('createPlace.cameraTitle')}
          onCapture={newCapture => {
            setCapture(newCapture);
            setIsRetaking(false);
          }}
          onClose={isRetaking ? () => setIsRetaking(false) : navigation.goBack}
        />
      )}
      <DiscardGuard hasChanges={capture !== null && status !== 'queued'} />
    </>
  );
}
