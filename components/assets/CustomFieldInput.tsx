import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { getVisibleInput, type CustomInputs } from '@/domain/assets/custom-inputs';
import type { FormField } from '@/domain/rows';

type CustomFieldInputProps = {
  readonly field: FormField;
  readonly inputs: CustomInputs;
  readonly error?: string;
  readonly onChange: (inputs: CustomInputs) => void;
};

/** The decimal pad of iOS has no minus sign. */
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The control for one field of a form template. */
export function CustomFieldInput({ field, inputs, error, onChange }: CustomFieldInputProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fieldProps = { label: field.label, isRequired: field.required, error };
  const input = getVisibleInput(field, inputs);
  const setInput = (text: string): void => onChange({ ...inputs, [field.key]: text });

  switch (field.type) {
    case 'text':
      return <TextField {...fieldProps} value={input} onChangeText={setInput} />;
    case 'number':
      return (
        <TextField
          {...fieldProps}
          value={input}
          onChangeText={setInput}
          keyboardType={NUMBER_KEYBOARD}
          autoCorrect={false}
        />
      );
    case 'date':
      return <DateField {...fieldProps} day={input || null} onChange={(day) => setInput(day ?? '')} />;
    case 'bool':
      return (
        <Field {...fieldProps}>
          <ChipRow>
            {Object.entries({ true: t('values.yes'), false: t('values.no') }).map(([value, label]) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                accessibilityLabel={t('form.labelWithValue', { label: field.label, value: label })}
                isSelected={input === value}
                onPress={() => setInput(input === value ? '' : value)}
              />
            ))}
          </ChipRow>
        </Field>
      );
    case 'choice':
      return (
        <>
          <SelectField
            {...fieldProps}
            value={input}
            onPress={() => setIsPickerOpen(true)}
            onClear={() => setInput('')}
          />
          <PickerSheet
            isOpen={isPickerOpen}
            title={field.label}
            options={field.options.map((option) => ({ id: option, title: option }))}
            selectedIds={[input]}
            onSelect={({ id }) => setInput(id)}
            onClose={() => setIsPickerOpen(false)}
          />
        </>
      );
  }
}
