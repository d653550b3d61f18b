import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Category } from '../../api/generated';
import { CaptureView, type Capture } from '../../components/camera/CaptureView';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useBackButton } from '../../hooks/useBackButton';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { useNative } from '../../native/NativeCapabilities';
import { showToast } from '../../stores/toasts';
import { addUpload } from '../../stores/uploadQueue';
import { PlaceForm } from './components/PlaceForm';
import { EMPTY_DRAFT } from './placeDraft';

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

  useBackButton(isRetaking, () => setIsRetaking(false));

  // Runs after `DiscardGuard` has rendered without changes.
  useEffect(() => {
    if (status === 'queued' && capture) {
      showPosition(capture.fix);
    }
  }, [capture, showPosition, status]);

  async function queuePlace(
    { uri, fix, capturedAtMs }: Capture,
    category: Category,
  ) {
    const submittedAtMs = Date.now();
    const photoId = createUuid();
    const fileName = `${photoId}.jpg`;
    setStatus('storing');
    try {
      await files.storeFile(uri, fileName);
    } catch {
      showToast({ kind: 'error', message: t('createPlace.storeFailed') });
      setStatus('editing');
      return;
    }
    addUpload({
      ...draft,
      title: draft.title.trim(),
      category,
      placeId: createUuid(),
      photoId,
      fileName,
      fix,
      capturedAtMs,
      submittedAtMs,
      status: 'waiting',
      hasBeenSent: false,
    });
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
          onSubmit={category => queuePlace(capture, category)}
        />
      ) : (
        <CaptureView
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
