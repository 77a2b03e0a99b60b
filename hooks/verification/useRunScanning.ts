import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { listLocationAncestry } from '@/db/locations/location-tree';
import { findRow } from '@/db/rows';
import { lookUpCode, type CodeLookup } from '@/db/scan/look-up-code';
import type { Asset, Location, VerificationRun } from '@/domain/rows';
import { buildScanChange } from '@/domain/verification/build-scan-change';
import { getItemId } from '@/domain/verification/verification-item';
import type { PositionFix } from '@/hooks/position/usePositionFix';
import type { ScanFeedback } from '@/hooks/scan/useScanner';
import { useAction } from '@/hooks/useAction';
import { useCurrentRoom } from '@/hooks/verification/useCurrentRoom';

type RunLookup = CodeLookup<'asset' | 'location'>;

export type RunScanning = {
  roomId: string | null;
  /** The item of the last scanned asset. */
  lastItemId: string | null;
  /** The last scan, when its code has no match or several. */
  unresolvedLookup: RunLookup | null;
  changeRoom(roomId: string): void;
  scanCode(code: string): Promise<ScanFeedback>;
  /** Throws a `RuleError` when the asset cannot be verified. */
  recordAsset(asset: Asset): Promise<ScanFeedback>;
  /** Opens the registration form. The new asset is recorded in the run on returning. */
  registerCode(code: string): void;
  clearLastScan(): void;
};

export function useRunScanning(run: VerificationRun, fix: PositionFix): RunScanning {
  const { t } = useTranslation(['verification', 'scan']);
  const { database, queueChanges } = useAccount();
  const { roomId, changeRoom } = useCurrentRoom(run);
  const [lastItemId, setLastItemId] = useState<string | null>(null);
  const [unresolvedLookup, setUnresolvedLookup] = useState<RunLookup | null>(null);

  function showLastScan(itemId: string | null, lookup: RunLookup | null = null): void {
    setLastItemId(itemId);
    setUnresolvedLookup(lookup);
  }

  async function recordAsset({ id, code, location_id }: Asset): Promise<ScanFeedback> {
    const itemId = getItemId(run.id, id);
    const item = await database.read((reader) => findRow(reader, 'verification_items', itemId));
    const isRepeated = item?.is_scanned === true && (roomId === null || roomId === item.found_location_id);
    if (!isRepeated) {
      await queueChanges({
        changes: [buildScanChange(run.id, id, { found_location_id: roomId, ...fix.getStamp() })],
      });
    }
    showLastScan(itemId);

    if (isRepeated) return { outcome: 'repeated', message: t('scanner.repeated', { code }) };
    if (!item?.is_expected) return { outcome: 'flagged', message: t('scanner.unexpected', { code }) };
    if (roomId !== null && roomId !== location_id)
      return { outcome: 'flagged', message: t('scanner.misplaced', { code }) };
    return { outcome: 'found', message: t('scanner.found', { code }) };
  }

  async function enterRoom({ id, name }: Location): Promise<ScanFeedback> {
    const ancestry = await database.read((reader) => listLocationAncestry(reader, id));
    if (!ancestry.some((location) => location.id === run.location_id)) {
      return { outcome: 'unknown', message: t('scanner.roomOutsideRun', { room: name }) };
    }
    changeRoom(id);
    showLastScan(null);
    return { outcome: 'found', message: t('scanner.roomChanged', { room: name }) };
  }

  async function scanCode(code: string): Promise<ScanFeedback> {
    const lookup = await database.read((reader) => lookUpCode(reader, code, ['asset', 'location']));
    const [match] = lookup.matches;
    if (match !== undefined && lookup.matches.length === 1) {
      return match.kind === 'asset' ? recordAsset(match.row) : enterRoom(match.row);
    }
    showLastScan(null, lookup);
    return match === undefined
      ? { outcome: 'unknown', message: t('scan:result.unknownCode', { code }) }
      : { outcome: 'flagged', message: t('scan:result.matchCount', { count: lookup.matches.length }) };
  }

  const isFocused = useIsFocused();
  const registeredCodeRef = useRef<string | null>(null);
  const rescan = useAction(scanCode);
  const rescanRegisteredCode = useEffectEvent(() => {
    if (registeredCodeRef.current !== null) void rescan.run(registeredCodeRef.current);
    registeredCodeRef.current = null;
  });
  useEffect(() => {
    if (isFocused) rescanRegisteredCode();
  }, [isFocused]);

  function registerCode(code: string): void {
    registeredCodeRef.current = code;
    const params = { code, returnOnSave: '1', ...(roomId !== null && { locationId: roomId }) };
    router.push({ pathname: '/asset/new', params });
  }

  return {
    roomId,
    lastItemId,
    unresolvedLookup,
    changeRoom,
    scanCode,
    recordAsset,
    registerCode,
    clearLastScan: () => showLastScan(null),
  };
}
