import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { TextButton } from '../../components/common/TextButton';
import { useSetOnboardingStep } from '../../hooks/queries/account';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import {
  TourIllustration,
  type TourTopic,
} from './components/TourIllustration';

const TOPICS: TourTopic[] = ['createPlace', 'explore', 'activeCheckins'];
const MAX_ILLUSTRATION_HEIGHT_FRACTION = 0.43;

export function TourScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const stepUpdate = useSetOnboardingStep();
  const isLastPage = pageIndex === TOPICS.length - 1;
  const illustrationSize = Math.min(
    width - 2 * spacing.xl,
    height * MAX_ILLUSTRATION_HEIGHT_FRACTION,
  );

  const finishTour = () => stepUpdate.mutate('done');
  const showPage = (index: number) =>
    pagerRef.current?.scrollTo({
      x: index * width,
      animated: !isMotionReduced,
    });
  useBackButton(pageIndex > 0, () => showPage(pageIndex - 1));

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <View style={styles.header}>
        <View
          accessible
          role="progressbar"
          aria-label={t('onboarding.progress', {
            step: pageIndex + 1,
            stepCount: TOPICS.length,
          })}
          style={styles.dots}
        >
          {TOPICS.map((topic, index) => (
            <View
              key={topic}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
        <TextButton
          requiresNetwork
          label={t('common.skip')}
          tone="textSecondary"
          onPress={finishTour}
        />
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {TOPICS.map((topic, index) => (
          <ScrollView
            key={topic}
            aria-hidden={index !== pageIndex}
            style={{ width }}
            contentContainerStyle={styles.page}
          >
            <TourIllustration topic={topic} size={illustrationSize} />
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.5}
              isCentered
              style={styles.title}
            >
              {t(`onboarding.tour.${topic}.title`)}
            </AppText>
            <AppText tone="textSecondary" isCentered>
              {t(`onboarding.tour.${topic}.message`)}
            </AppText>
          </ScrollView>
        ))}
      </ScrollView>
      <Button
        requiresNetwork={isLastPage}
        label={t(isLastPage ? 'onboarding.finish' : 'onboarding.next')}
        isLoading={stepUpdate.isPending}
        onPress={isLastPage ? finishTour : () => showPage(pageIndex + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  currentDot: { width: spacing.xl, backgroundColor: colors.text },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  title: { marginTop: spacing.lg },
  button: { marginHorizontal: spacing.xl, marginTop: spacing.sm },
}));
