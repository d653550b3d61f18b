import { useState, type ComponentProps } from 'react';

import { Chip } from '../../../../components/common/Chip';
import { MenuSheet } from '../../../../components/sheets/MenuSheet';

type Props<Value> = Omit<ComponentProps<typeof Chip>, 'onPress' | 'text'> & {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

/** Shows the chosen option, and opens a menu of all. */
export function ChoiceChip<Value>({
  title,
  options,
  value,
  onChange,
  ...chipProps
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        {...chipProps}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        items={options.map(option => ({
          label: option.label,
          icon: option.value === value ? 'radio-button-on' : 'radio-button-off',
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
