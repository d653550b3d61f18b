import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = ComponentProps<typeof TextField> & {
  onChangeText(text: string): void;
};

export function SearchField(props: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearText')}
      color={colors.textTertiary}
      onPress={() => props.onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      isRound
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
