import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NoteSummary, ReactionEmoji } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { REACTION_EMOJIS } from '../../../hooks/queries/notes';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';

type Props = { note: NoteSummary; onToggle(emoji: ReactionEmoji): void };

/** Shows the reactions with a nonzero count. A button expands it to all emojis. */
export function ReactionBar({ note, onToggle }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const counts = new Map(
    note.reactions.map(({ emoji, count }) => [emoji, count]),
  );
  const emojis = isExpanded ? REACTION_EMOJIS : [...counts.keys()];

  return (
    <View style={styles.bar}>
      {emojis.map(emoji => {
        const count = counts.get(emoji) ?? 0;
        const isOwn = emoji === note.ownReaction;
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            label={t('place.notes.reaction', {
              name: t(`place.notes.reactionNames.${emoji}`),
              count,
            })}
            aria-checked={isOwn}
            requiresNetwork
            onPress={() => {
              setIsExpanded(false);
              onToggle(emoji);
            }}
            style={styles.target}
          >
            <View style={[styles.pill, isOwn && styles.ownPill]}>
              <AppText
                variant="smallBold"
                tone={isOwn ? 'textInverse' : 'text'}
              >
                {count > 0 ? `${emoji} ${count}` : emoji}
              </AppText>
            </View>
          </Touchable>
        );
      })}
      {emojis.length < REACTION_EMOJIS.length && (
        <Touchable
          label={t('place.notes.react')}
          requiresNetwork
          onPress={() => setIsExpanded(true)}
          style={styles.target}
        >
          <View style={styles.pill}>
            <Icon name="happy-outline" size={18} tone="textSecondary" />
            <Icon name="add" size={12} tone="textSecondary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSecondary,
  },
  ownPill: { backgroundColor: colors.text },
}));
