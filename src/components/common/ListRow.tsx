import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing, type ColorName } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** At a font scale of 1. With less room than this, `trailing` moves to a line of its own. */
const MIN_CONTENT_WIDTH = 108;

type Props = {
  title: string;
  subtitle?: string | null;
  tone?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** What a screen reader says for `leading`, after the title and the subtitle. */
  leadingLabel?: string;
  /** Outside the row's own press area, so it may be a control. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  requiresNetwork?: boolean;
  onPress?(): void;
};

/** A row without horizontal padding; its list or card supplies the gutter. */
export function ListRow({
  title,
  subtitle,
  tone,
  icon,
  leading,
  leadingLabel,
  trailing,
  hasChevron,
  requiresNetwork,
  onPress,
}: Props) {
  // Larger text needs more lines for the same words.
  const { fontScale } = useWindowDimensions();
  const scaleLineCount = (lineCount: number) =>
    Math.round(lineCount * Math.max(1, fontScale));

  const contentStyle = [
    styles.content,
    { flexBasis: MIN_CONTENT_WIDTH * fontScale },
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant="bodyBold"
          tone={tone}
          numberOfLines={scaleLineCount(2)}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="small"
            tone="textSecondary"
            numberOfLines={scaleLineCount(3)}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {hasChevron && (
        <Icon name="chevron-forward" size={18} tone="textTertiary" />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={[title, subtitle, leadingLabel].filter(Boolean).join(', ')}
          requiresNetwork={requiresNetwork}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
