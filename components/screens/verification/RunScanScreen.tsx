import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionStatus } from '@/components/checkout/PositionStatus';
import { LocationPickerSheet } from '@/components/pickers/LocationPickerSheet';
import { LinkCodeSheet } from '@/components/scan/LinkCodeSheet';
import { LookupResult } from '@/components/scan/LookupResult';
import { Scanner } from '@/components/scan/Scanner';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { RoomRemainder } from '@/components/verification/RoomRemainder';
import { RunItemRow } from '@/components/verification/RunItemRow';
import { RunItemSheet } from '@/components/verification/RunItemSheet';
import { ScanEditor } from '@/components/verification/ScanEditor';
import { SPACING } from '@/constants/layout';
import type { RunWithProgress } from '@/db/verification/runs';
import { getProgressRatio } from '@/domain/verification/get-progress-ratio';
import { useWatchedPosition } from '@/hooks/position/useWatchedPosition';
import { useAction } from '@/hooks/useAction';
import { useRow } from '@/hooks/useRow';
import { useRun, useRunItem } from '@/hooks/verification/useRun';
import { useRunScanning } from '@/hooks/verification/useRunScanning';

function RunScanner({ run }: { readonly run: RunWithProgress }): ReactElement {
  const { t } = useTranslation('verification');
  const fix = useWatchedPosition();
  const scanning = useRunScanning(run, fix);
  const { roomId, unresolvedLookup: lookup } = scanning;
  const recording = useAction(scanning.recordAsset);
  const room = useRow('locations', roomId).data?.name;
  const lastItem = useRunItem(scanning.lastItemId);
  const [isRoomPickerOpen, setIsRoomPickerOpen] = useState(false);
  const [linkedCode, setLinkedCode] = useState<string | null>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const progress = t('run.progress', { found: run.found_count, expected: run.expected_count });

  return (
    <>
      <Scanner
        title={run.name}
        hint={t('scanner.hint')}
        isPanelFixed
        onScan={scanning.scanCode}
        toolbar={
          <View style={styles.room}>
            <Chip
              icon="location"
              trailingIcon="chevron-down"
              label={room ?? t('scanner.chooseRoom')}
              accessibilityLabel={room && t('scanner.changeRoom', { room })}
              onPress={() => setIsRoomPickerOpen(true)}
            />
          </View>
        }
      >
        <View style={styles.progress}>
          <View style={styles.progressText}>
            <Text variant="headline">{progress}</Text>
            <PositionStatus fix={fix} />
          </View>
          <ProgressBar ratio={getProgressRatio(run)} label={progress} />
        </View>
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
        {roomId !== null && <RoomRemainder runId={run.id} roomId={roomId} onOpenItem={setOpenItemId} />}
        {roomId === null && !lookup && !lastItem && (
          <EmptyState icon="barcode-outline" title={t('scanner.introTitle')} message={t('scanner.intro')} />
        )}
      </Scanner>
      <LocationPickerSheet
        isOpen={isRoomPickerOpen}
        title={t('scanner.roomTitle')}
        rootId={run.location_id}
        selectedIds={roomId === null ? [] : [roomId]}
        onSelect={(id) => {
          scanning.changeRoom(id);
          scanning.clearLastScan();
        }}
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

const styles = StyleSheet.create({
  room: { alignItems: 'center' },
  progress: { gap: SPACING.sm },
  progressText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
