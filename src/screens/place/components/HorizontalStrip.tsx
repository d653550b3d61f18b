import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView loses its touches to the sheet's pan gesture on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '../../../styles/tokens';

type Props = { children: ReactNode };

/** A row that scrolls to the edges of the sheet, past its gutter. */
export function HorizontalStrip({ children }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  // The vertical padding keeps the chips' hit slop inside the scroll view.
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
