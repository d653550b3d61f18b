import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** A `Screen`'s scrolling content, with the page gutter and a gap between children. */
export function ScrollBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  const paddingBottom = useBottomInset() + spacing.lg;
  const inputScrollProps = useFocusedInputScroll();
  return (
    <ScrollView
      {...inputScrollProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
