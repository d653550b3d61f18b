import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { NameForm } from '../common/NameForm';
import { Sheet } from './Sheet';

type FormProps = {
  subject: ComponentProps<typeof NameForm>['subject'];
  initialName: string;
  mutation: Pick<
    UseMutationResult<unknown, Error, string>,
    'isPending' | 'mutate'
  >;
  onClose(): void;
};

/** A closed sheet unmounts its content, which discards the typed name. */
function RenameForm({ subject, initialName, mutation, onClose }: FormProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);

  return (
    <NameForm
      subject={subject}
      name={name}
      submitLabel={t('common.saveChanges')}
      isSubmitting={mutation.isPending}
      onChange={setName}
      onSubmit={() => mutation.mutate(name, { onSuccess: onClose })}
    />
  );
}

export function RenameSheet({
  isOpen,
  ...props
}: FormProps & { isOpen: boolean }) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={props.onClose}
      title={t(`${props.subject}.rename`)}
    >
      <RenameForm {...props} />
    </Sheet>
  );
}
