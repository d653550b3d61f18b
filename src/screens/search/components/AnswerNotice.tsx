import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

type Props = { text: string };

export function AnswerNotice({ text }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="information-circle-outline" size={20} tone="accent" />
      <AppText role="alert" variant="smallBold" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSecondary,
  },
  text: { flex: 1 },
}));
