import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { CONDITIONS } from '@/domain/assets/conditions';
import { getEntryCondition, setEntryCondition } from '@/domain/checkout/draft-entries';
import type { AssetEntry, MovementEditor } from '@/hooks/checkout/useMovementEditor';

type ConditionSheetProps = {
  readonly editor: MovementEditor;
  /** Null closes the sheet. */
  readonly entry: AssetEntry | null;
  readonly onClose: () => void;
};

/** Chooses the condition in which one asset of a batch came back. */
export function ConditionSheet({ editor, entry, onClose }: ConditionSheetProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  return (
    <PickerSheet
      isOpen={entry !== null}
      title={t('checkIn.conditionOf', { code: entry?.asset.code })}
      options={CONDITIONS.map((id) => ({ id, title: t(`common:conditions.${id}`) }))}
      selectedIds={entry === null ? [] : [getEntryCondition(entry)]}
      onSelect={({ id }) => entry && editor.updateDraft((draft) => setEntryCondition(draft, entry, id))}
      onClose={onClose}
    />
  );
}
