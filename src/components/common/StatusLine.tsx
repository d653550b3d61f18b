import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; text: string; tone?: ColorName };

/** One centered line above a form's button. */
export function StatusLine({ icon, text, tone = 'accent' }: Props) {
  return (
    <View role="status" style={styles.line}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText
        variant="smallBold"
        tone={tone}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
