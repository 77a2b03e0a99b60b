import { useState, type ReactElement } from 'react';

import { getCategoryIcon } from '@/components/assets/category-icons';
import { CategoryPickerSheet } from '@/components/assets/CategoryPickerSheet';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { useRow } from '@/hooks/useRow';

type CategoryFieldProps = Omit<SelectFieldProps, 'value' | 'onPress'> & {
  readonly categoryId: string | null;
  readonly isAddHidden?: boolean;
  readonly onChange: (categoryId: string) => void;
};

export function CategoryField({
  categoryId,
  isAddHidden,
  onChange,
  ...fieldProps
}: CategoryFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const category = useRow('categories', categoryId).data;

  return (
    <>
      <SelectField
        icon={getCategoryIcon(category?.icon)}
        {...fieldProps}
        value={category?.name}
        onPress={() => setIsOpen(true)}
      />
      <CategoryPickerSheet
        isOpen={isOpen}
        isAddHidden={isAddHidden}
        title={fieldProps.label}
        selectedIds={categoryId === null ? [] : [categoryId]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
