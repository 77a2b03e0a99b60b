import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPickerSheet } from '@/components/pickers/LocationPickerSheet';
import { LinkCodeSheet } from '@/components/scan/LinkCodeSheet';
import { LookupResult } from '@/components/scan/LookupResult';
import { Scanner } from '@/components/scan/Scanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { RemainingRooms } from '@/components/verification/RemainingRooms';
import { RoomRemainder } from '@/components/verification/RoomRemainder';
import { RunItemRow } from '@/components/verification/RunItemRow';
import { RunItemSheet } from '@/components/verification/RunItemSheet';
import { ScanEditor } from '@/components/verification/ScanEditor';
import { ScannerStatus } from '@/components/verification/ScannerStatus';
import type { RunWithProgress } from '@/db/verification/runs';
import { useWatchedPosition } from '@/hooks/position/useWatchedPosition';
import { useAction } from '@/hooks/useAction';
import { useRun, useRunItem } from '@/hooks/verification/useRun';
import { useRunScanning } from '@/hooks/verification/useRunScanning';

function RunScanner({ run }: { readonly run: RunWithProgress }): ReactElement {
  const { t } = useTranslation('verification');
  const fix = useWatchedPosition();
  const scanning = useRunScanning(run, fix);
  const { roomId, unresolvedLookup: lookup } = scanning;
  const recording = useAction(scanning.recordAsset);
  const lastItem = useRunItem(scanning.lastItemId);
  const [isRoomPickerOpen, setIsRoomPickerOpen] = useState(false);
  const [linkedCode, setLinkedCode] = useState<string | null>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  function selectRoom(selectedRoomId: string): void {
    scanning.changeRoom(selectedRoomId);
    scanning.clearLastScan();
  }

  return (
    <>
      <Scanner title={run.name} hint={t('scanner.hint')} isPanelFixed onScan={scanning.scanCode}>
        <ScannerStatus run={run} roomId={roomId} fix={fix} onRoomPress={() => setIsRoomPickerOpen(true)} />
        {lookup && (
          <LookupResult
            lookup={lookup}
            onSelect={(match) => match.kind === 'asset' && void recording.run(match.row)}
            onRegister={() => scanning.registerCode(lookup.code)}
            onLink={() => setLinkedCode(lookup.code)}
            onDismiss={scanning.clearLastScan}
          />
        )}
        {lastItem?.at && (
          <>
            <ListGroup>
              <RunItemRow item={lastItem} isSyncStateHidden onPress={() => setOpenItemId(lastItem.id)} />
            </ListGroup>
            <ScanEditor
              key={lastItem.id}
              item={lastItem}
              fix={fix}
              onUndone={scanning.clearLastScan}
              onRoomCorrected={scanning.changeRoom}
            />
          </>
        )}
        {roomId !== null && (
          <RoomRemainder
            key={roomId}
            run={run}
            roomId={roomId}
            onOpenItem={setOpenItemId}
            onSelectRoom={selectRoom}
          />
        )}
        {roomId === null && !lookup && (!lastItem || run.missing_count === 0) && (
          <RemainingRooms run={run} onSelect={selectRoom} />
        )}
      </Scanner>
      <LocationPickerSheet
        isOpen={isRoomPickerOpen}
        title={t('scanner.roomTitle')}
        rootId={run.location_id}
        selectedIds={roomId === null ? [] : [roomId]}
        onSelect={selectRoom}
        onClose={() => setIsRoomPickerOpen(false)}
      />
      <LinkCodeSheet code={linkedCode} onLinked={recording.run} onClose={() => setLinkedCode(null)} />
      <RunItemSheet run={run} itemId={openItemId} roomId={roomId} onClose={() => setOpenItemId(null)} />
    </>
  );
}

export function RunScanScreen({ runId }: { readonly runId: string }): ReactElement {
  const { t } = useTranslation('verification');
  const query = useRun(runId);
  if (query.data && query.data.status !== 'closed') return <RunScanner run={query.data} />;
  return (
    <StackScreen title={t('run.title')}>
      <QueryState query={query} notFoundTitle={t('run.notFound')}>
        {() => <EmptyState icon="lock-closed" tone="neutral" title={t('scanner.closed')} />}
      </QueryState>
    </StackScreen>
  );
}
