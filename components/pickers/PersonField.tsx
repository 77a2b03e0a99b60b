import { useState, type ReactElement } from 'react';

import { PersonPickerSheet, type PersonFilterProps } from '@/components/pickers/PersonPickerSheet';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { useRow } from '@/hooks/useRow';

type PersonFieldProps = Omit<SelectFieldProps, 'value' | 'onPress'> &
  PersonFilterProps & {
    readonly personId: string | null;
    readonly onChange: (personId: string) => void;
  };

export function PersonField({
  personId,
  onChange,
  isAccountsOnly,
  isAddHidden,
  excludedId,
  ...fieldProps
}: PersonFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const person = useRow('user_profiles', personId).data;

  return (
    <>
      <SelectField
        icon="person-outline"
        {...fieldProps}
        value={person?.display_name}
        onPress={() => setIsOpen(true)}
      />
      <PersonPickerSheet
        {...{ isOpen, isAccountsOnly, isAddHidden, excludedId }}
        title={fieldProps.label}
        selectedIds={personId === null ? [] : [personId]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
