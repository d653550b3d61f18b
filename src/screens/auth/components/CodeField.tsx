import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SIGN_IN_CODE_LENGTH } from '../../../config/limits';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

type Props = {
  value: string;
  error: string | null;
  onChange(code: string): void;
};

/** Six boxes under one invisible input, so that paste and the keyboard's code suggestion work. */
export function CodeField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.activeBox,
                !!error && styles.invalidBox,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code')}
          value={value}
          onChangeText={text =>
            onChange(text.replace(/[^0-9]/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      {error && (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  activeBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is below 0.01, so the text is transparent instead.
  input: { ...StyleSheet.absoluteFill, color: 'transparent' },
}));
