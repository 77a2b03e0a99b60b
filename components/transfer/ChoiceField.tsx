import { useState, type ReactElement } from 'react';

import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';

type ChoiceFieldProps<Option extends PickerOption> = Omit<SelectFieldProps, 'value' | 'onPress'> & {
  /** Undefined while loading. */
  readonly options: readonly Option[] | undefined;
  readonly selectedId: string | undefined;
  readonly onSelect: (option: Option) => void;
};

/** A `SelectField` with its own picker. */
export function ChoiceField<Option extends PickerOption>({
  options,
  selectedId,
  onSelect,
  ...fieldProps
}: ChoiceFieldProps<Option>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options?.find(({ id }) => id === selectedId)?.title}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        {...{ isOpen, options, onSelect }}
        title={fieldProps.label}
        selectedIds={selectedId === undefined ? [] : [selectedId]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
