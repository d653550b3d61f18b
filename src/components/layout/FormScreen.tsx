import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';

type Props = {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  mutation: Pick<UseMutationResult, 'isPending' | 'isSuccess'>;
  /** False for a write that goes through the outbox. */
  requiresNetwork?: boolean;
  onSubmit(): void;
  children: ReactNode;
};

/** A form that closes when its mutation succeeds, and asks before it discards changes. */
export function FormScreen({
  title,
  submitLabel,
  hasChanges,
  mutation: { isPending, isSuccess },
  requiresNetwork = true,
  onSubmit,
  children,
}: Props) {
  const navigation = useNavigation();

  // Runs after `DiscardGuard` has rendered without changes.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={submitLabel}
          isLoading={isPending || isSuccess}
          requiresNetwork={requiresNetwork}
          onPress={onSubmit}
        />
      }
    >
      <ScrollBody>{children}</ScrollBody>
      <DiscardGuard
        hasChanges={hasChanges && !isSuccess}
        isSaving={isPending}
      />
    </Screen>
  );
}
