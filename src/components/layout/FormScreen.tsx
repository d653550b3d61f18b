import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '../common/Button';
import { DiscardGuard } from '../sheets/DiscardGuard';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

type Props = {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  mutation: Pick<UseMutationResult, 'isPending' | 'isSuccess'>;
  /** False for a write that goes through the outbox. */
  requiresNetwork?: boolean;
  isSubmitDisabled?: boolean;
  onSubmit(): void;
  /** Goes back by default. */
  onSaved?(): void;
  children: ReactNode;
};

/** A form that closes when its mutation succeeds, and asks before it discards changes. */
export function FormScreen({
  title,
  submitLabel,
  hasChanges,
  mutation: { isPending, isSuccess },
  requiresNetwork = true,
  isSubmitDisabled,
  onSubmit,
  onSaved,
  children,
}: Props) {
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={submitLabel}
          disabled={isSubmitDisabled}
          isLoading={isPending || isSuccess}
          requiresNetwork={requiresNetwork}
          onPress={onSubmit}
        />
      }
    >
      <ScrollBody>{children}</ScrollBody>
      <DiscardGuard
        hasChanges={hasChanges}
        isSaving={isPending}
        isSaved={isSuccess}
        onSaved={onSaved}
      />
    </Screen>
  );
}
