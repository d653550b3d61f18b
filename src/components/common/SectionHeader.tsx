import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

type Props = {
  title: string;
  action?: { label: string; requiresNetwork?: boolean; onPress(): void };
};

export function SectionHeader({ title, action }: Props) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subhead" style={styles.title}>
        {title}
      </AppText>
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
  title: { flex: 1 },
});
