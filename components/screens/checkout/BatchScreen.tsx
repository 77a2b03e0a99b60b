import { useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchScanner } from '@/components/checkout/BatchScanner';
import { MovementForm } from '@/components/checkout/MovementForm';
import { MovementOutcome } from '@/components/checkout/MovementOutcome';
import { StackScreen } from '@/components/ui/StackScreen';
import { useServices } from '@/context/ServicesContext';
import {
  createDraft,
  hasAnnotations,
  updateDetails,
  type DraftKind,
  type MovementDraft,
} from '@/domain/checkout/movement-draft';
import { useMovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useMovementSubmission } from '@/hooks/checkout/useMovementSubmission';
import { useWatchedPosition } from '@/hooks/position/useWatchedPosition';
import { useDraft, type Draft } from '@/hooks/useDraft';
import { requestConfirmation } from '@/store/feedback-store';
import { navigateBack } from '@/utils/navigate-back';

const getDraftKey = (kind: DraftKind): string => `batch:${kind}`;

/** Scans many assets for one check-out, check-in or move. `personId` or `locationId` presets the destination. */
export function BatchScreen({ kind }: { readonly kind: DraftKind }): ReactElement {
  const { t } = useTranslation('checkout');
  const storedDraft = useDraft<MovementDraft>(getDraftKey(kind));
  if (!storedDraft.isLoaded)
    return (
      <StackScreen title={t(`titles.${kind}`)} navigation="close">
        {null}
      </StackScreen>
    );
  return <BatchSteps kind={kind} storedDraft={storedDraft} />;
}

type BatchStepsProps = { readonly kind: DraftKind; readonly storedDraft: Draft<MovementDraft> };

function BatchSteps({ kind, storedDraft: { initialValue, saveDraft } }: BatchStepsProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { createUuid } = useServices();
  const { personId, locationId } = useLocalSearchParams<{ personId?: string; locationId?: string }>();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function createInitialDraft(): MovementDraft {
    const draft = initialValue ?? createDraft(kind, createUuid());
    if (personId) return updateDetails(draft, { recipient_type: 'person', to_user_id: personId });
    if (locationId) return updateDetails(draft, { recipient_type: 'location', to_location_id: locationId });
    return draft;
  }

  const editor = useMovementEditor(createInitialDraft, (draft) =>
    saveDraft(draft.items.length > 0 || hasAnnotations(draft) ? draft : null),
  );
  const submission = useMovementSubmission(editor, useWatchedPosition(), getDraftKey(kind));
  const { savedEntries } = submission;

  // The system's back action returns from the form to the scan list.
  usePreventRemove(isFormOpen && savedEntries === null, () => setIsFormOpen(false));

  async function closeBatch(): Promise<void> {
    const count = editor.draft.items.length;
    const isDiscarded =
      count === 0 ||
      (await requestConfirmation({
        title: t('batch.discardTitle', { count }),
        message: t('batch.discardMessage'),
        confirmLabel: t('common:actions.discard'),
        cancelLabel: t('batch.keep'),
        isDestructive: true,
      }));
    if (isDiscarded) saveDraft(null);
    navigateBack();
  }

  if (savedEntries !== null) return <MovementOutcome kind={kind} savedEntries={savedEntries} />;
  if (isFormOpen)
    return (
      <MovementForm editor={editor} submission={submission} isBatch onBack={() => setIsFormOpen(false)} />
    );
  return (
    <BatchScanner
      editor={editor}
      submission={submission}
      onContinue={() => setIsFormOpen(true)}
      onClose={closeBatch}
    />
  );
}
