import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { ConfirmSheet } from './ConfirmSheet';

type Props = { name: string; message: string; onConfirm(): void };

/** Removes a row's subject after a confirmation. In a recycled row, key it by the subject's id. */
export function RemoveButton({ name, message, onConfirm }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        requiresNetwork
        icon="remove-circle-outline"
        color={colors.danger}
        label={t('common.removeNamed', { name })}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common.removeTitle', { name })}
        message={message}
        confirm={{
          label: t('common.remove'),
          requiresNetwork: true,
          onPress: () => {
            setIsOpen(false);
            onConfirm();
          },
        }}
      />
    </>
  );
}
