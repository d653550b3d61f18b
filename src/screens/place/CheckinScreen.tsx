import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { CaptureView } from '../../components/camera/CaptureView';
import type { Capture } from '../../components/camera/Viewfinder';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Sheet } from '../../components/sheets/Sheet';
import {
  ACTIVE_CHECKIN_DURATION_MS,
  MAX_SUBMIT_DELAY_MS,
  SUBMIT_MARGIN_MS,
} from '../../config/limits';
import {
  usePlaceOrSummary,
  type LoadingPlace,
} from '../../hooks/queries/places';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/format';
import type { LocationFix } from '../../native/location';
import { useTemporaryFile } from '../../hooks/useTemporaryFile';
import { useNative } from '../../native/NativeCapabilities';
import { enqueueWrite } from '../../outbox/actions';
import { storeCapture } from '../../outbox/handlers/queuedPhoto';
import { createPersistedAccountStore } from '../../stores/accountStores';
import { showToast } from '../../stores/toasts';
import { radii, sizes } from '../../styles/tokens';
import { useCheckinAvailability } from './hooks/useCheckinAvailability';

const useCheckinPreferences = createPersistedAccountStore('checkin', {
  isSharedWithFriends: false,
});

type Props = StaticScreenProps<{ placeId: string }>;

/** A sheet over the place. It is a route so that its camera can cover the whole screen. */
export function CheckinScreen({ route }: Props) {
  const navigation = useNavigation();
  const { place } = usePlaceOrSummary(route.params.placeId);
  // Unmounting the sheet also reports a dismissal, after this route has already been left.
  const closeScreen = useLatestCallback(
    () => navigation.isFocused() && navigation.goBack(),
  );
  const isGone = !place;

  useEffect(() => {
    if (isGone) {
      closeScreen();
    }
  }, [isGone, closeScreen]);

  return place && <CheckinForm place={place} onClose={closeScreen} />;
}

type FormProps = { place: LoadingPlace; onClose(): void };

/** After today's check-in, it adds a photo to that one. */
function CheckinForm({ place, onClose }: FormProps) {
  const { t } = useTranslation();
  const { files } = useNative();
  const isOnline = useIsOnline();
  const { fix, reason } = useCheckinAvailability(place);
  const { isSharedWithFriends } = useCheckinPreferences();
  const [existingId] = useState(
    place.nextCheckinAt && isFuture(place.nextCheckinAt)
      ? place.todayCheckin?.id
      : undefined,
  );
  const [photo, setPhoto] = useState<Capture | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const nowMs = useNow(1_000);
  const isPhotoExpired =
    !!photo &&
    nowMs > photo.capturedAtMs + MAX_SUBMIT_DELAY_MS - SUBMIT_MARGIN_MS;
  useTemporaryFile(photo?.uri);
  useBackButton(isCameraOpen, () => setIsCameraOpen(false));

  function changePhoto(newPhoto: Capture | null) {
    setPhoto(newPhoto);
    setIsCameraOpen(false);
  }

  async function submitCheckin(currentFix: LocationFix) {
    setIsSubmitting(true);
    try {
      enqueueWrite({
        type: 'checkin',
        checkinId: existingId ?? createUuid(),
        place,
        visit: existingId ? null : { fix: currentFix, isSharedWithFriends },
        photo: photo && (await storeCapture(files, photo)),
      });
    } catch {
      showToast({ kind: 'error', message: t('createPlace.storeFailed') });
      setIsSubmitting(false);
      return;
    }
    onClose();
    const checkinKey = isOnline ? 'success' : 'queued';
    showToast({
      message: t(`place.checkin.${existingId ? 'photoAdded' : checkinKey}`),
    });
  }

  return (
    <>
      {isCameraOpen && (
        <CaptureView
          title={place.title}
          onCapture={changePhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      <Sheet
        isOpen={!isCameraOpen}
        onClose={onClose}
        title={
          existingId
            ? t('place.checkin.photoTitle')
            : t('place.checkin.title', { title: place.title })
        }
      >
        {photo ? (
          <ListRow
            title={t('place.checkin.photo')}
            subtitle={t(
              `place.checkin.${isSharedWithFriends && !existingId ? 'sharedPhotoHint' : 'photoHint'}`,
              {
                time: formatTime(new Date(nowMs + ACTIVE_CHECKIN_DURATION_MS)),
              },
            )}
            leading={
              <Image
                alt={t('place.checkin.photo')}
                source={{ uri: photo.uri }}
                style={styles.thumbnail}
              />
            }
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('place.checkin.removePhoto')}
                onPress={() => changePhoto(null)}
              />
            }
            onPress={() => setIsCameraOpen(true)}
          />
        ) : (
          <ListRow
            icon="camera-outline"
            title={t('place.checkin.addPhoto')}
            subtitle={t('place.checkin.addPhotoHint')}
            hasChevron
            onPress={() => setIsCameraOpen(true)}
          />
        )}
        {!existingId && (
          <SwitchRow
            icon="people-outline"
            title={t('place.checkin.share')}
            subtitle={t('place.checkin.shareHint')}
            value={isSharedWithFriends}
            onChange={value =>
              useCheckinPreferences.setState({ isSharedWithFriends: value })
            }
          />
        )}
        {isPhotoExpired && (
          <Banner
            icon="alert-circle-outline"
            title={t('place.checkin.photoExpired')}
          />
        )}
        <Button
          label={t(
            `place.checkin.${reason ?? (existingId ? 'submitPhoto' : 'submit')}`,
          )}
          disabled={!fix || isPhotoExpired || (!!existingId && !photo)}
          isLoading={isSubmitting}
          onPress={() => fix && submitCheckin(fix)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
  },
});
