import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { CONDITIONS } from '@/domain/assets/conditions';
import type { Condition } from '@/domain/rows';

type ConditionFieldProps = FieldProps & {
  readonly condition: Condition;
  readonly onChange: (condition: Condition) => void;
};

export function ConditionField({ condition, onChange, ...fieldProps }: ConditionFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Segmented
        label={fieldProps.label}
        options={CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }))}
        value={condition}
        onChange={onChange}
      />
    </Field>
  );
}
