import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, sizes, spacing, typography } from '../../styles/tokens';
import { countCodePoints } from '../../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = Omit<TextInputProps, 'maxLength' | 'style'> & {
  /** Also the default placeholder. */
  label: string;
  value: string;
  icon?: IconName;
  /** In code points. Longer text is kept and flagged, not cut. */
  maxLength?: number;
  hint?: string;
  error?: string | null | false;
  isRound?: boolean;
  trailing?: ReactNode;
};

export function TextField({
  label,
  icon,
  maxLength,
  hint,
  error,
  isRound,
  trailing,
  ...props
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;

  const length = countCodePoints(props.value.trim());
  const excessLength = length - (maxLength ?? Infinity);
  const errorMessage =
    excessLength > 0 ? t('common.tooLong', { count: excessLength }) : error;

  // On a phone the alert role is not announced.
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          isRound && styles.round,
          isFocused && styles.focused,
          !!errorMessage && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} tone="textTertiary" />}
        <Input
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.brand}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={styles.input}
        />
        {maxLength !== undefined && length > 0 && !isRound && (
          <AppText
            variant="captionBold"
            tone={excessLength > 0 ? 'danger' : 'textTertiary'}
          >
            {length}/{maxLength}
          </AppText>
        )}
        {trailing}
      </View>
      {!!(errorMessage || hint) && (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="small"
          tone={errorMessage ? 'danger' : 'textSecondary'}
          style={styles.message}
        >
          {errorMessage || hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: sizes.control / 2 },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 160,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
  message: { paddingHorizontal: spacing.xs },
}));
