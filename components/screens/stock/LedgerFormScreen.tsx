import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerForm } from '@/components/stock/LedgerForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { LedgerFormKind, LedgerFormValues } from '@/domain/stock/ledger-form';
import { useDraft } from '@/hooks/useDraft';
import { useProfile } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';

type LedgerFormScreenProps = {
  readonly kind: LedgerFormKind;
  readonly itemId?: string;
  /** Makes a disbursement a part of this service job, issued to the user with the job's title as its reason. */
  readonly taskId?: string;
};

export function LedgerFormScreen({ kind, itemId, taskId }: LedgerFormScreenProps): ReactElement {
  const { t } = useTranslation('stock');
  const profile = useProfile();
  const draftKey = `${kind}:${itemId ?? ''}:${taskId ?? ''}`;
  const draft = useDraft<LedgerFormValues>(draftKey);
  const taskQuery = useRow('tasks', taskId ?? null);

  if (!draft.isLoaded || taskQuery.isPending) {
    return (
      <FormScreen title={t(`form.${kind}.title`)}>
        <SkeletonList rowCount={3} />
      </FormScreen>
    );
  }

  const blankValues: LedgerFormValues = {
    itemId: itemId ?? null,
    sourceId: null,
    destinationId: null,
    quantityText: '',
    recipientId: taskId === undefined ? null : profile.id,
    reason: taskQuery.data?.title ?? '',
  };
  // A form opened from an item shows that item, even if its draft moved on to another.
  const isDraftUsable = itemId === undefined || draft.initialValue?.itemId === itemId;
  return (
    <LedgerForm
      kind={kind}
      taskId={taskId ?? null}
      initialValues={(isDraftUsable ? draft.initialValue : null) ?? blankValues}
      draftKey={draftKey}
      saveDraft={draft.saveDraft}
    />
  );
}
