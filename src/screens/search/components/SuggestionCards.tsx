import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Suggestion } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Icon, type IconName } from '../../../components/common/Icon';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { TextButton } from '../../../components/common/TextButton';
import { Touchable } from '../../../components/common/Touchable';
import { CATEGORY_ICONS } from '../../../components/place/categories';
import { useSuggestions } from '../../../hooks/queries/search';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import type { Position } from '../../../utils/geo';

const CARD_SIZE = { width: 148, height: 104 };
const MAX_FONT_SCALE = 1.5;

const TOPIC_ICONS: Record<Suggestion['topic'], IconName> = {
  ...CATEGORY_ICONS,
  plan: 'calendar-outline',
  new: 'flame-outline',
  friends: 'people-outline',
  saved: 'bookmark-outline',
};

type Props = {
  center: Position;
  /** The request on screen, which is not suggested again. */
  currentText?: string;
  onSubmit(text: string): void;
};

export function SuggestionCards({ center, currentText, onSubmit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // A card widens with its text, so that no word is split.
  const width = CARD_SIZE.width * Math.min(fontScale, MAX_FONT_SCALE);
  const query = useSuggestions(center);
  const suggestions = query.data?.filter(({ text }) => text !== currentText);

  if (suggestions ? suggestions.length === 0 : query.isPaused) {
    return null;
  }
  if (!suggestions && query.isError) {
    return (
      <Banner
        icon="alert-circle-outline"
        title={t('search.suggestionsError')}
        style={styles.banner}
      >
        <TextButton label={t('common.tryAgain')} onPress={query.refetch} />
      </Banner>
    );
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('search.suggestions')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {suggestions?.map(({ text, topic }) => (
          <Touchable
            key={text}
            label={text}
            requiresNetwork
            onPress={() => onSubmit(text)}
            style={[styles.card, { width }]}
          >
            <Icon name={TOPIC_ICONS[topic]} size={22} tone="accent" />
            <AppText variant="bodyBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {text}
            </AppText>
          </Touchable>
        )) ?? (
          <SkeletonGroup style={styles.skeletons}>
            {[0, 1, 2].map(index => (
              <Skeleton key={index} {...CARD_SIZE} radius={radii.card} />
            ))}
          </SkeletonGroup>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { marginVertical: spacing.sm },
  banner: { marginVertical: spacing.md },
  // The cards scroll through the page's gutter.
  scroller: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  skeletons: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 0 },
  card: {
    minHeight: CARD_SIZE.height,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSecondary,
  },
}));
