import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { LightStatusBar } from '../../../components/layout/LightStatusBar';
import {
  fixedColors,
  MOTION_DURATION_MS,
  spacing,
} from '../../../styles/tokens';
import { ZoomablePhoto } from './ZoomablePhoto';

type Props = {
  photoKeys: string[];
  index: number;
  onIndexChange(index: number): void;
  caption?: ReactNode;
};

export function PhotoPager({
  photoKeys,
  index,
  onIndexChange,
  caption,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(withTiming(index, { duration: MOTION_DURATION_MS }));
  }, [index, position]);

  function moveIndex(step: number) {
    if (photoKeys[index + step]) {
      onIndexChange(index + step);
    }
  }

  return (
    <View
      style={styles.screen}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      <LightStatusBar />
      {photoKeys.map(
        (photoKey, photoIndex) =>
          layout &&
          Math.abs(photoIndex - index) <= 1 && (
            <ZoomablePhoto
              key={photoKey}
              photoKey={photoKey}
              index={photoIndex}
              position={position}
              layout={layout}
              onSwipe={moveIndex}
              onDismiss={navigation.goBack}
            />
          ),
      )}
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton
          icon="close"
          variant="onPhoto"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {photoKeys.length > 1 && (
          <View style={styles.paging}>
            <IconButton
              icon="chevron-back"
              variant="onPhoto"
              label={t('place.viewer.previous')}
              disabled={index === 0}
              style={index === 0 && styles.disabled}
              onPress={() => moveIndex(-1)}
            />
            <AppText variant="smallBold" color={fixedColors.white}>
              {t('place.viewer.position', {
                number: index + 1,
                count: photoKeys.length,
              })}
            </AppText>
            <IconButton
              icon="chevron-forward"
              variant="onPhoto"
              label={t('place.viewer.next')}
              disabled={index === photoKeys.length - 1}
              style={index === photoKeys.length - 1 && styles.disabled}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </View>
      {caption && (
        <View
          style={[
            styles.caption,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          {caption}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: fixedColors.black,
  },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  paging: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: 0.35 },
  caption: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: fixedColors.scrim,
  },
});
