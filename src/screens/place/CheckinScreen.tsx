import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import type { PlaceSummary } from '../../api/generated';
import { CaptureView, type Capture } from '../../components/camera/CaptureView';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useCreateLiveCheckin } from '../../hooks/queries/checkins';
import { useBackButton } from '../../hooks/useBackButton';
import { createPersistedAccountStore } from '../../stores/accountStores';
import { showToast } from '../../stores/toasts';
import { radii, sizes } from '../../styles/tokens';
import { useCheckinAvailability } from './hooks/useCheckinAvailability';

const useCheckinPreferences = createPersistedAccountStore('checkin', {
  isSharedWithFriends: false,
});

type Props = StaticScreenProps<{ place: PlaceSummary }>;

/** A sheet over the place. It is a route so that its camera can cover the whole screen. */
export function CheckinScreen({ route }: Props) {
  const { place } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkin = useCreateLiveCheckin(place.id);
  const { fix, reason } = useCheckinAvailability(place);
  const { isSharedWithFriends } = useCheckinPreferences();
  const [photo, setPhoto] = useState<Capture | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useBackButton(isCameraOpen, () => setIsCameraOpen(false));

  // Unmounting the sheet also reports a dismissal, after this route has already been left.
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  function changePhoto(newPhoto: Capture | null) {
    checkin.reset();
    setPhoto(newPhoto);
    setIsCameraOpen(false);
  }

  async function submitCheckin() {
    if (!fix) {
      return;
    }
    try {
      await checkin.mutateAsync({ fix, photo, isSharedWithFriends });
      closeScreen();
      showToast({ message: t('place.checkin.success') });
    } catch (error) {
      // The open sheet shows the error itself.
      if (!navigation.isFocused()) {
        showToast({ kind: 'error', message: getErrorMessage(error) });
      }
    }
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
        onClose={closeScreen}
        title={t('place.checkin.title', { title: place.title })}
      >
        {photo ? (
          <ListRow
            title={t('place.checkin.photo')}
            subtitle={t('place.checkin.photoHint')}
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
                disabled={checkin.isPending}
                onPress={() => changePhoto(null)}
              />
            }
            onPress={
              checkin.isPending ? undefined : () => setIsCameraOpen(true)
            }
          />
        ) : (
          <ListRow
            icon="camera-outline"
            title={t('place.checkin.addPhoto')}
            subtitle={t('place.checkin.addPhotoHint')}
            hasChevron
            onPress={
              checkin.isPending ? undefined : () => setIsCameraOpen(true)
            }
          />
        )}
        <SwitchRow
          icon="people-outline"
          title={t('place.checkin.share')}
          subtitle={t('place.checkin.shareHint')}
          value={isSharedWithFriends}
          onChange={value =>
            useCheckinPreferences.setState({ isSharedWithFriends: value })
          }
        />
        {checkin.error && (
          <Banner
            icon="alert-circle-outline"
            title={t('place.checkin.refused')}
            message={
              getErrorCode(checkin.error) === 'photo_capture_expired'
                ? t('place.checkin.photoExpired')
                : getErrorMessage(checkin.error)
            }
          />
        )}
        <Button
          label={t(`place.checkin.${reason ?? 'submit'}`)}
          disabled={!fix}
          isLoading={checkin.isPending}
          requiresNetwork
          onPress={submitCheckin}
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
