import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MovementForm } from '@/components/checkout/MovementForm';
import { MovementOutcome } from '@/components/checkout/MovementOutcome';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useServices } from '@/context/ServicesContext';
import { findRows } from '@/db/rows';
import {
  acceptCustody,
  createDraft,
  createItem,
  hasAnnotations,
  type DraftKind,
  type MovementDraft,
} from '@/domain/checkout/movement-draft';
import { NO_POSITION } from '@/domain/position/position-stamp';
import type { Asset } from '@/domain/rows';
import { useMovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useMovementSubmission } from '@/hooks/checkout/useMovementSubmission';
import { usePositionFix } from '@/hooks/position/usePositionFix';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDraft, type Draft } from '@/hooks/useDraft';
import { requestConfirmation } from '@/store/feedback-store';
import { sortNaturally } from '@/utils/search-index';
import { navigateBack } from '@/utils/navigate-back';

export type MovementParams = { readonly assetId?: string; readonly personId?: string };

/** Checks out, checks in or moves the asset `assetId`, or every asset that `personId` holds. */
export function MovementScreen({
  kind,
  assetId = '',
  personId,
}: MovementParams & { readonly kind: DraftKind }): ReactElement {
  const { t } = useTranslation('checkout');
  const draftKey = `${kind}:${personId ?? assetId}`;
  const storedDraft = useDraft<MovementDraft>(draftKey);
  const query = useDatabaseQuery(['movementAssets', draftKey], async (reader) => {
    const filter = personId ? { holder_user_id: personId, deleted_at: null } : { id: assetId };
    const assets = await findRows(reader, 'assets', filter);
    return assets.length === 0 ? null : sortNaturally(assets, ({ code }) => code);
  });
  // The form keeps the assets that it opened with: saving changes which ones the query finds.
  const [openedAssets, setOpenedAssets] = useState<Asset[] | null>(null);
  if (openedAssets === null && query.data && !query.isFetching) setOpenedAssets(query.data);

  if (openedAssets !== null && storedDraft.isLoaded) {
    return <LoadedMovement kind={kind} assets={openedAssets} draftKey={draftKey} storedDraft={storedDraft} />;
  }
  return (
    <StackScreen title={t(`titles.${kind}`)} navigation="close">
      <QueryState query={query}>{() => null}</QueryState>
    </StackScreen>
  );
}

type LoadedMovementProps = {
  readonly kind: DraftKind;
  readonly assets: readonly Asset[];
  readonly draftKey: string;
  readonly storedDraft: Draft<MovementDraft>;
};

function LoadedMovement({ kind, assets, draftKey, storedDraft }: LoadedMovementProps): ReactElement {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { initialValue, saveDraft } = storedDraft;

  function createInitialDraft(): MovementDraft {
    // A transfer keeps the due date unless the user changes it.
    const due_at = kind === 'check_out' ? (assets[0]?.due_at ?? null) : null;
    const draft = initialValue ?? { ...createDraft(kind, createUuid()), due_at };
    const items = assets.map(
      (asset) =>
        draft.items.find(({ base_movement_id }) => base_movement_id === asset.custody_movement_id) ??
        acceptCustody(kind, createItem(asset, createUuid(), NO_POSITION), asset),
    );
    return { ...draft, items };
  }

  const editor = useMovementEditor(createInitialDraft, (draft) =>
    saveDraft(hasAnnotations(draft) ? draft : null),
  );
  const submission = useMovementSubmission(editor, usePositionFix(), draftKey);

  async function closeForm(): Promise<void> {
    const isDiscarded =
      !hasAnnotations(editor.draft) ||
      (await requestConfirmation({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('actions.keepEditing'),
        isDestructive: true,
      }));
    if (!isDiscarded) return;
    saveDraft(null);
    navigateBack();
  }

  if (submission.savedEntries !== null)
    return <MovementOutcome kind={kind} savedEntries={submission.savedEntries} />;
  return <MovementForm editor={editor} submission={submission} onBack={closeForm} />;
}
