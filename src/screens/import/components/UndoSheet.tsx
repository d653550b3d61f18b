import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useUndoImport } from '../../../hooks/queries/imports';
import { showToast } from '../../../stores/toasts';

type Props = { importId: string | null; onClose(): void; onUndone?(): void };

/** Open while `importId` is set. */
export function UndoSheet({ importId, onClose, onUndone }: Props) {
  const { t } = useTranslation();
  const undoing = useUndoImport();

  function handleSuccess() {
    onClose();
    onUndone?.();
    showToast({ message: t('imports.undone') });
  }

  return (
    <ConfirmSheet
      isOpen={importId !== null}
      onClose={onClose}
      title={t('imports.undoTitle')}
      message={t('imports.undoMessage')}
      confirm={{
        label: t('imports.undoImport'),
        isLoading: undoing.isPending,
        requiresNetwork: true,
        onPress: () =>
          importId && undoing.mutate(importId, { onSuccess: handleSuccess }),
      }}
    />
  );
}
