import { useTranslation } from 'react-i18next';

import { getVisibleInput, toCustomInputs } from '@/domain/assets/custom-inputs';
import type { FormField } from '@/domain/rows';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';

/** Returns a function that words a stored custom value, or gives null when there is none to show. */
export function useCustomValueText(): (field: FormField, value: unknown) => string | null {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const language = useLanguage();

  return (field, value) => {
    const input = getVisibleInput(field, toCustomInputs({ [field.key]: value ?? '' }));
    if (input === '') return null;
    if (field.type === 'date') return formatDay(input);
    if (field.type === 'bool') return t(input === 'true' ? 'values.yes' : 'values.no');
    if (typeof value !== 'number') return input;
    // A four-digit number is often a year.
    return value.toLocaleString(language, {
      maximumFractionDigits: 15,
      useGrouping: Math.abs(value) >= 10_000,
    });
  };
}
