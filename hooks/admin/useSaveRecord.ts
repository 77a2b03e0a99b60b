import { useTranslation } from 'react-i18next';

import type { ChangeInput, ChangePayloads } from '@/domain/changes/change';
import { pickChangedValues } from '@/domain/changes/editable-values';
import type { Row } from '@/domain/rows';
import type { ActionOptions } from '@/hooks/useAction';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { navigateBack } from '@/utils/navigate-back';

type EditableTable = 'organisations' | 'user_profiles' | 'locations';

export type RecordSubmission<Table extends EditableTable> = {
  id: string;
  /** The row as it was when the form opened. Null creates the record. */
  base: Row<Table> | null;
  /** For the toast. */
  name: string;
  values: ChangePayloads[`${Table}.update`];
};

function buildChanges<Table extends EditableTable>(
  table: Table,
  { id, base, values }: RecordSubmission<Table>,
): ChangeInput[] {
  if (base === null) return [{ type: `${table}.insert`, record_id: id, payload: values } as ChangeInput];
  const payload = pickChangedValues(base, values);
  if (Object.keys(payload).length === 0) return [];
  return [{ type: `${table}.update`, record_id: id, payload, base_row: base } as ChangeInput];
}

/** Returns a function that queues a form's insert or its changed fields, and then leaves the screen. */
export function useSaveRecord<Table extends EditableTable>(
  table: Table,
  draftKey: string,
  options?: ActionOptions,
): (submission: RecordSubmission<Table>) => Promise<void> {
  const { t } = useTranslation('admin');
  const toast = useToast();
  const { queueChanges } = useQueueChanges(options);

  return async (submission) => {
    const changes = buildChanges(table, submission);
    if (!(await queueChanges({ changes, draftKey }))) return;
    if (changes.length > 0) toast.showSuccess(t('saved', { name: submission.name.trim() }));
    navigateBack();
  };
}
