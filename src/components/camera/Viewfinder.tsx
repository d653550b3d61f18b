import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useFreshFix } from '../../hooks/useLocation';
import type { CameraHandle } from '../../native/camera';
import { formatAccuracy } from '../../i18n/format';
import type { LocationFix } from '../../native/location';
import { useNative } from '../../native/NativeCapabilities';
import { showToast } from '../../stores/toasts';
import { fixedColors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PhotoPill } from '../common/PhotoPill';
import { StateView } from '../common/StateView';
import { Touchable } from '../common/Touchable';
import { LightStatusBar } from '../layout/LightStatusBar';
import { Screen } from '../layout/Screen';
import { getFixQuality } from './fixQuality';

export type Capture = { uri: string; fix: LocationFix; capturedAtMs: number };

export type ViewfinderProps = {
  title: string;
  /** For a photo that may stay private, which needs no accurate fix. */
  allowsInaccurateFix?: boolean;
  onCapture(capture: Capture): void;
  onClose(): void;
};

export function Viewfinder({
  title,
  allowsInaccurateFix,
  onCapture,
  onClose,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const { Camera } = useNative();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const fix = useFreshFix();
  const quality = getFixQuality(fix);
  const isReady = quality === 'fixReady';
  const isPrivateOnly = allowsInaccurateFix && quality === 'fixInaccurate';
  const canCapture = isReady || isPrivateOnly;

  async function takePhoto() {
    if (!fix || !cameraRef.current) {
      return;
    }
    setIsCapturing(true);
    try {
      const uri = await cameraRef.current.capturePhoto({
        position: fix,
        isFlashOn,
      });
      onCapture({ uri, fix, capturedAtMs: Date.now() });
    } catch {
      showToast({ kind: 'error', message: t('camera.captureFailed') });
    }
    setIsCapturing(false);
  }

  if (hasFailed) {
    return (
      <Screen title={title} onBack={onClose}>
        <StateView
          icon="videocam-off"
          title={t('camera.unavailableTitle')}
          message={t('camera.unavailableMessage')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => setHasFailed(false),
          }}
        />
      </Screen>
    );
  }
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <LightStatusBar />
      <View style={styles.header}>
        <IconButton
          icon="close"
          label={t('common.close')}
          color={fixedColors.white}
          onPress={onClose}
        />
        <AppText
          role="heading"
          variant="subhead"
          color={fixedColors.white}
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off-outline'}
          label={t(isFlashOn ? 'camera.flashOff' : 'camera.flashOn')}
          color={fixedColors.white}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>
      <View style={styles.preview}>
        <Camera
          ref={cameraRef}
          facing={isFrontFacing ? 'front' : 'back'}
          isActive={isFocused && isAppActive}
          onError={() => setHasFailed(true)}
        />
        <PhotoPill
          icon={isReady ? 'checkmark-circle' : 'time'}
          iconColor={isReady ? fixedColors.ready : fixedColors.pending}
          text={t(`camera.${quality}`, {
            accuracy: formatAccuracy(fix?.accuracyM ?? 0),
          })}
        />
      </View>
      <AppText
        variant="small"
        color={fixedColors.cameraHint}
        isCentered
        style={styles.hint}
      >
        {t(`camera.${isPrivateOnly ? 'privateOnly' : quality}Hint`)}
      </AppText>
      <View style={styles.controls}>
        <Touchable
          label={t('camera.shutter')}
          disabled={!canCapture || isCapturing}
          onPress={takePhoto}
          style={[styles.shutter, !canCapture && styles.shutterDisabled]}
        >
          <View style={styles.shutterCore} />
        </Touchable>
        <IconButton
          icon="camera-reverse-outline"
          label={t('camera.flip')}
          color={fixedColors.white}
          onPress={() => setIsFrontFacing(!isFrontFacing)}
          style={styles.flipButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  preview: {
    flexShrink: 1,
    width: '100%',
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: fixedColors.cameraControl,
  },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  controls: {
    flexGrow: 1,
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shutter: {
    width: 80,
    height: 80,
    padding: 5,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: fixedColors.white,
  },
  shutterDisabled: { opacity: 0.3 },
  shutterCore: {
    flex: 1,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
  },
  flipButton: {
    position: 'absolute',
    right: '12%',
    backgroundColor: fixedColors.cameraControl,
  },
});
