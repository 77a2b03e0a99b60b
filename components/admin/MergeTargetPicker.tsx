import type { ReactElement } from 'react';

import { CategoryPickerSheet } from '@/components/assets/CategoryPickerSheet';
import { LocationPickerSheet } from '@/components/pickers/LocationPickerSheet';
import { PersonPickerSheet } from '@/components/pickers/PersonPickerSheet';
import type { RecordPickerProps } from '@/components/pickers/RecordPickerSheet';
import type { MergeableTable } from '@/db/admin/record-usage';
import type { Row } from '@/domain/rows';

type MergeTargetPickerProps = RecordPickerProps & {
  readonly source: Row<MergeableTable>;
  readonly isAddHidden: boolean;
};

/** Offers the records of the source's own kind. An account can be merged only into another account. */
export function MergeTargetPicker({ source, ...pickerProps }: MergeTargetPickerProps): ReactElement {
  if ('email' in source)
    return (
      <PersonPickerSheet {...pickerProps} excludedId={source.id} isAccountsOnly={source.email !== null} />
    );
  if ('kind' in source) return <LocationPickerSheet {...pickerProps} excludedId={source.id} />;
  return <CategoryPickerSheet {...pickerProps} excludedId={source.id} />;
}
