import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '../common/Button';
import { DiscardGuard } from '../sheets/DiscardGuard';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

type LayoutProps = {
  title: string;
  submitLabel: string;
  mutation: Pick<UseMutationResult, 'isPending' | 'isSuccess'>;
  /** False for a write that goes through the outbox. */
  requiresNetwork?: boolean;
  isSubmitDisabled?: boolean;
  onSubmit(): void;
  children: ReactNode;
};

/** For a form whose screen has several steps, and so renders its own `DiscardGuard`. */
export function FormLayout({
  title,
  submitLabel,
  mutation: { isPending, isSuccess },
  requiresNetwork = true,
  isSubmitDisabled,
  onSubmit,
  children,
}: LayoutProps) {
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
    </Screen>
  );
}

type Props = LayoutProps & {
  hasChanges: boolean;
  /** Goes back by default. */
  onSaved?(): void;
};

/** A form that closes when its mutation succeeds, and asks before it discards changes. */
export function FormScreen({ hasChanges, onSaved, ...props }: Props) {
  return (
    <>
      <FormLayout {...props} />
      <DiscardGuard
        hasChanges={hasChanges}
        isSaving={props.mutation.isPending}
        isSaved={props.mutation.isSuccess}
        onSaved={onSaved}
      />
    </>
  );
}
