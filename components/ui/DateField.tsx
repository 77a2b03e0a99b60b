import { useState, type ReactElement } from 'react';

import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { useFormat } from '@/hooks/useFormat';

/** Days are `YYYY-MM-DD` strings. */
type DateFieldProps = FieldProps & {
  readonly day: string | null;
  readonly minimumDay?: string;
  readonly placeholder?: string;
  /** Receives null when the user clears the field. */
  readonly onChange: (day: string | null) => void;
};

export function DateField({ day, minimumDay, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { formatDay } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        value={day && formatDay(day)}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <DatePickerSheet
        isOpen={isOpen}
        title={fieldProps.label}
        day={day}
        minimumDay={minimumDay}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
