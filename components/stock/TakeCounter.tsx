import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountCard } from '@/components/stock/CountCard';
import { ItemPickerSheet } from '@/components/stock/ItemPickerSheet';
import { ItemPrompt } from '@/components/stock/ItemPrompt';
import { ItemScanSheet } from '@/components/stock/ItemScanSheet';
import { TakeBanners } from '@/components/stock/TakeBanners';
import { TakeLineList } from '@/components/stock/TakeLineList';
import { TakeProgress } from '@/components/stock/TakeProgress';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/StackScreen';
import type { TakeLine, TakeLineGroup, TakeSummary } from '@/db/stock/stock-takes';
import { useCountEntry, type CountEntry } from '@/hooks/stock/useCountEntry';
import type { Draft } from '@/hooks/useDraft';

type TakeCounterProps = { readonly take: TakeSummary; readonly draft: Draft<CountEntry> };

/** The count screen of an open take. */
export function TakeCounter({ take, draft }: TakeCounterProps): ReactElement {
  const { t } = useTranslation('stock');
  const listRef = useRef<FlashListRef<TakeLine>>(null);
  const state = useCountEntry(take.id, draft);
  const { entry, line } = state;
  const isComplete = take.uncounted_count === 0 && take.counted_count > 0;
  const [chosenGroup, setChosenGroup] = useState<TakeLineGroup | null>(null);
  const [openSheet, setOpenSheet] = useState<'scan' | 'pick' | null>(null);
  // An input cannot take the focus while the scanner's modal covers it.
  const [hasScannerClosed, setHasScannerClosed] = useState(false);

  function selectItem(itemId: string, isScanned = false): void {
    setHasScannerClosed(false);
    state.selectItem(itemId, isScanned);
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  async function leaveEntry(onLeft?: () => void): Promise<void> {
    if (!(await state.confirmLeavingEntry())) return;
    state.selectItem(null);
    onLeft?.();
  }

  function startScan(): void {
    // iOS cannot present the scanner while the confirmation closes, so a discard ends at the prompt.
    if (entry?.quantityText) void leaveEntry();
    else setOpenSheet('scan');
  }

  async function saveEntry(): Promise<void> {
    const isScanned = entry?.isScanned;
    if ((await state.saveEntry()) && isScanned) setOpenSheet('scan');
  }

  return (
    <StackScreen
      title={t('count.title', { store: take.location_name ?? '' })}
      actions={<IconButton icon="barcode-outline" label={t('scan.title')} onPress={startScan} />}
      toolbar={<TakeProgress take={take} />}
      footer={
        <Button
          variant={isComplete && entry === null ? 'primary' : 'secondary'}
          label={t('count.review')}
          onPress={() => leaveEntry(() => router.push(`/take/${take.id}/review`))}
        />
      }
    >
      <TakeLineList
        ref={listRef}
        take={take}
        groups={['uncounted', 'counted']}
        group={chosenGroup ?? (isComplete ? 'counted' : 'uncounted')}
        selectedItemId={entry?.itemId}
        onGroupChange={setChosenGroup}
        onLinePress={({ item_id }) => leaveEntry(() => selectItem(item_id))}
      >
        <TakeBanners take={take} />
        {entry !== null && line !== null ? (
          <CountCard
            state={state}
            entry={entry}
            line={line}
            isFocusRequested={entry.isScanned && hasScannerClosed}
            onSave={saveEntry}
            onClose={leaveEntry}
          />
        ) : (
          <ItemPrompt
            title={t(isComplete ? 'count.completeTitle' : 'count.promptTitle')}
            message={t(isComplete ? 'count.completeMessage' : 'count.promptMessage')}
            isComplete={isComplete}
            onScan={() => setOpenSheet('scan')}
            onPick={() => setOpenSheet('pick')}
          />
        )}
      </TakeLineList>
      <ItemScanSheet
        isOpen={openSheet === 'scan'}
        onSelect={(itemId) => selectItem(itemId, true)}
        onClose={() => setOpenSheet(null)}
        onClosed={() => setHasScannerClosed(true)}
      />
      <ItemPickerSheet
        isOpen={openSheet === 'pick'}
        onSelect={selectItem}
        onClose={() => setOpenSheet(null)}
      />
    </StackScreen>
  );
}
