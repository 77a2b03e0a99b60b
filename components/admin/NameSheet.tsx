import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { findTextError } from '@/domain/assets/custom-inputs';
import type { ChangeInput } from '@/domain/changes/change';
import { LIMITS } from '@/domain/limits';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { confirmDiscard } from '@/store/confirm-discard';
import { foldText } from '@/utils/matches-search';

/** `row` is null for a new record. */
export type NameSubject = { id: string; row: { name: string; version: number } | null };

type NameSheetProps = {
  readonly table: 'categories' | 'cost_centres';
  readonly subject: NameSubject;
  /** For the warning about a name that is taken. */
  readonly records: readonly { id: string; nameKey: string }[];
  readonly isOpen: boolean;
  readonly onSaved?: (id: string) => void;
  readonly onClose: () => void;
};

export function NameSheet({
  table,
  subject: { id, row },
  records,
  isOpen,
  onSaved,
  onClose,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const toast = useToast();
  const getErrorMessage = useInputErrorMessage();
  const { queueChanges } = useQueueChanges();
  const savedName = row?.name ?? '';

  const form = useDraftForm({
    createValues: () => ({ name: savedName }),
    findErrors: ({ name }) => ({ name: findTextError(name, true, LIMITS.nameLength) }),
    async onSubmit(values) {
      const payload = { name: values.name.trim() };
      if (payload.name === savedName) return onClose();
      const change: ChangeInput = row
        ? { type: `${table}.update`, record_id: id, payload, base_row: row }
        : { type: `${table}.insert`, record_id: id, payload };
      if (!(await queueChanges({ changes: [change] }))) return;
      onClose();
      toast.showSuccess(t('saved', payload));
      onSaved?.(id);
    },
  });
  const nameKey = foldText(form.values.name.trim());
  const isNameTaken = records.some((record) => record.id !== id && record.nameKey === nameKey);

  async function closeSheet(): Promise<void> {
    if (form.values.name !== savedName && !(await confirmDiscard())) return;
    form.setValues({ name: savedName });
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={row ? t('rename') : t(`${table}.add`)}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={() => form.submit()}
        />
      }
      onClose={() => void closeSheet()}
    >
      <TextField
        label={t('name')}
        value={form.values.name}
        error={getErrorMessage(form.errors.name)}
        warning={isNameTaken ? t('nameTaken') : null}
        autoFocus
        returnKeyType="done"
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={() => form.submit()}
      />
    </Sheet>
  );
}
