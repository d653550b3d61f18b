import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { SectionHeader } from './SectionHeader';

type Props = { title?: string; children: ReactNode };

/** A titled card of `ListRow`s or `SwitchRow`s, as in Settings. */
export function RowGroup({ title, children }: Props) {
  const styles = useStyles();
  return (
    <View>
      {title && <SectionHeader title={title} />}
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSecondary,
  },
}));
