import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnotationFields } from '@/components/checkout/AnnotationFields';
import { BatchSummary } from '@/components/checkout/BatchSummary';
import { CheckInFields } from '@/components/checkout/CheckInFields';
import { CheckOutFields } from '@/components/checkout/CheckOutFields';
import { ConditionSheet } from '@/components/checkout/ConditionSheet';
import { EntryList } from '@/components/checkout/EntryList';
import { MoveFields } from '@/components/checkout/MoveFields';
import { SubmitBar } from '@/components/checkout/SubmitBar';
import { FormScreen } from '@/components/ui/FormScreen';
import { isDestinationMissing } from '@/domain/checkout/movement-draft';
import type { AssetEntry, MovementEditor } from '@/hooks/checkout/useMovementEditor';
import type { MovementSubmission } from '@/hooks/checkout/useMovementSubmission';

type MovementFormProps = {
  readonly editor: MovementEditor;
  readonly submission: MovementSubmission;
  /** The form follows a scan list, to which `onBack` returns. */
  readonly isBatch?: boolean;
  readonly onBack: () => void;
};

export function MovementForm({
  editor,
  submission,
  isBatch = false,
  onBack,
}: MovementFormProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { draft, entries } = editor;
  const [conditionEntry, setConditionEntry] = useState<AssetEntry | null>(null);
  const hasDestinationError = submission.submitCount > 0 && isDestinationMissing(draft);
  const hasSeveralAssets = entries.length > 1;

  return (
    <FormScreen
      title={t(`titles.${submission.action}`)}
      navigation={isBatch ? 'back' : 'close'}
      onBack={onBack}
      submitCount={submission.submitCount}
      footer={<SubmitBar submission={submission} />}
    >
      {isBatch ? (
        <BatchSummary editor={editor} onPress={onBack} />
      ) : (
        <EntryList
          editor={editor}
          isRemovable={hasSeveralAssets}
          onConditionPress={draft.kind === 'check_in' && hasSeveralAssets ? setConditionEntry : undefined}
        />
      )}
      {draft.kind === 'check_out' && (
        <CheckOutFields editor={editor} isRecipientMissing={hasDestinationError} />
      )}
      {draft.kind === 'check_in' && <CheckInFields editor={editor} />}
      {draft.kind === 'move' && <MoveFields editor={editor} isDestinationMissing={hasDestinationError} />}
      <AnnotationFields editor={editor} recipientName={submission.destinationName} />
      <ConditionSheet editor={editor} entry={conditionEntry} onClose={() => setConditionEntry(null)} />
    </FormScreen>
  );
}
