import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetPickerSheet } from '@/components/assets/AssetPickerSheet';
import { CheckInOptions } from '@/components/checkout/CheckInOptions';
import { ConditionSheet } from '@/components/checkout/ConditionSheet';
import { EntryList } from '@/components/checkout/EntryList';
import { SubmitBar } from '@/components/checkout/SubmitBar';
import { UnresolvedCode } from '@/components/checkout/UnresolvedCode';
import { LocationPickerSheet } from '@/components/pickers/LocationPickerSheet';
import { Scanner } from '@/components/scan/Scanner';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { hasAsset, removeItem } from '@/domain/checkout/movement-draft';
import { useBatchScanning } from '@/hooks/checkout/useBatchScanning';
import type { AssetEntry, MovementEditor } from '@/hooks/checkout/useMovementEditor';
import type { MovementSubmission } from '@/hooks/checkout/useMovementSubmission';

type BatchScannerProps = {
  readonly editor: MovementEditor;
  readonly submission: MovementSubmission;
  readonly onContinue: () => void;
  readonly onClose: () => void;
};

/** The camera above the list of scanned assets. A check-in is confirmed here; the others continue to the form. */
export function BatchScanner({ editor, submission, onContinue, onClose }: BatchScannerProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { draft, entries, eligibleEntries } = editor;
  const { unresolvedCode, dismissCode, addAsset, scanCode } = useBatchScanning(editor, submission.fix);
  const [openPicker, setOpenPicker] = useState<'assets' | 'location' | null>(null);
  const [conditionEntry, setConditionEntry] = useState<AssetEntry | null>(null);
  const isCheckIn = draft.kind === 'check_in';
  const count = eligibleEntries.length;

  function toggleAsset(asset: AssetSummary): void {
    if (hasAsset(draft, asset.id)) editor.updateDraft((current) => removeItem(current, asset.id));
    else addAsset(asset);
  }

  const footer = isCheckIn ? (
    <>
      {count > 0 && (
        <CheckInOptions
          editor={editor}
          onLocationPress={() => setOpenPicker('location')}
          onDetailsPress={onContinue}
        />
      )}
      <SubmitBar submission={submission} />
    </>
  ) : (
    <Button
      label={count === 0 ? t('common:actions.continue') : t('batch.continue', { count })}
      trailingIcon="arrow-forward"
      isDisabled={count === 0}
      onPress={onContinue}
    />
  );

  return (
    <>
      <Scanner
        title={t(`titles.${draft.kind}`)}
        isPaused={openPicker !== null || conditionEntry !== null || submission.isSaving}
        footer={footer}
        onScan={scanCode}
        onClose={onClose}
      >
        <SectionHeader
          title={entries.length === 0 ? t('batch.emptyTitle') : t('batch.scanned', { count: entries.length })}
          action={{ label: t('batch.addFromList'), onPress: () => setOpenPicker('assets') }}
        />
        {unresolvedCode !== null && (
          <UnresolvedCode code={unresolvedCode} onSelect={addAsset} onDismiss={dismissCode} />
        )}
        {entries.length === 0 && unresolvedCode === null && (
          <Text tone="secondary">{t(`batch.empty.${draft.kind}`)}</Text>
        )}
        {entries.length > 0 && (
          <EntryList
            editor={editor}
            isRemovable
            onConditionPress={isCheckIn ? setConditionEntry : undefined}
          />
        )}
      </Scanner>
      <AssetPickerSheet
        isOpen={openPicker === 'assets'}
        isMultiple
        title={t('batch.addFromList')}
        statuses={isCheckIn ? ['checked_out', 'missing'] : undefined}
        selectedIds={draft.items.map(({ asset_id }) => asset_id)}
        onSelect={toggleAsset}
        onClose={() => setOpenPicker(null)}
      />
      <LocationPickerSheet
        isOpen={openPicker === 'location'}
        title={t('checkIn.returnTo')}
        selectedIds={draft.to_location_id === null ? [] : [draft.to_location_id]}
        onSelect={(to_location_id) => editor.setDetails({ to_location_id })}
        onClear={() => editor.setDetails({ to_location_id: null })}
        onClose={() => setOpenPicker(null)}
      />
      <ConditionSheet editor={editor} entry={conditionEntry} onClose={() => setConditionEntry(null)} />
    </>
  );
}
