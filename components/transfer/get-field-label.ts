import type { TFunction } from 'i18next';

import type { ImportField, ImportType } from '@/domain/transfer/import-report';

const PERSON_FIELDS: readonly ImportField[] = ['first_name', 'last_name', 'staff_number', 'email'];

/** In a file of assets, the fields of a person describe the holder. */
export function getFieldLabel(t: TFunction<'transfer'>, type: ImportType, field: ImportField): string {
  const label = t(`import.fields.${field}`);
  return type === 'assets' && PERSON_FIELDS.includes(field) ? t('import.holderField', { label }) : label;
}
