import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

type Props = {
  title: string;
  /** A short status beside `title`, such as "None yet". */
  hint?: string;
  action?: { label: string; requiresNetwork?: boolean; onPress(): void };
};

export function SectionHeader({ title, hint, action }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText role="heading" variant="subhead">
          {title}
        </AppText>
        {hint && (
          <AppText variant="small" tone="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
