import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { Sheet } from './Sheet';

type Props = {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message: string;
  /** The `danger` variant by default. */
  confirm: ComponentProps<typeof Button>;
  cancelLabel?: string;
};

export function ConfirmSheet({ confirm, cancelLabel, ...sheetProps }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Button variant="danger" {...confirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
