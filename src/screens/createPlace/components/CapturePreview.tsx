import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Capture } from '../../../components/camera/CaptureView';
import { PhotoPill } from '../../../components/common/PhotoPill';
import { Touchable } from '../../../components/common/Touchable';
import { useNearestCity } from '../../../hooks/queries/cities';
import { formatAccuracy } from '../../../i18n/format';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

/** In a shorter window, the photo would push the title field out of view. */
const MIN_TALL_WINDOW_HEIGHT = 740;

type Props = { capture: Capture; onRetake(): void };

export function CapturePreview({ capture, onRetake }: Props) {
  const { t } = useTranslation();
  const { data: city } = useNearestCity(capture.fix);
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={[styles.frame, isWindowShort && styles.shortFrame]}>
      <Image
        alt={t('createPlace.photo')}
        source={{ uri: capture.uri }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.pills}>
        <PhotoPill
          icon="location"
          text={joinDetails(city?.name, formatAccuracy(capture.fix.accuracyM))}
        />
        <Touchable
          label={t('createPlace.retake')}
          onPress={onRetake}
          style={styles.retakeButton}
        >
          <PhotoPill icon="refresh" text={t('createPlace.retake')} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2.6,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  shortFrame: { aspectRatio: 4 },
  pills: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  retakeButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
