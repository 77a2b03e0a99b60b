import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { listScanPhotoIds, type RunItem } from '@/db/verification/run-items';
import type { ChangeInput } from '@/domain/changes/change';
import { attachPhotos, type DraftPhoto } from '@/domain/photos/draft-photo';
import { buildScanChange, buildUndoChange, type ScanValues } from '@/domain/verification/build-scan-change';
import { useDistanceConfirmation } from '@/hooks/position/useDistanceConfirmation';
import type { PositionFix } from '@/hooks/position/usePositionFix';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';

/** Each function resolves to whether it saved, and shows a failure itself. */
export type ItemActions = {
  /** Records the asset as found without a scan, or amends its record. */
  saveValues(values: ScanValues): Promise<boolean>;
  addPhotos(photos: readonly DraftPhoto[]): Promise<boolean>;
  /** Moves the asset to the room where it was found. */
  moveAsset(): Promise<boolean>;
  undoScan(): Promise<boolean>;
};

export function useItemActions(item: RunItem, fix: PositionFix): ItemActions {
  const { t } = useTranslation('verification');
  const { createUuid } = useServices();
  const { database, userId } = useAccount();
  const { queueChanges } = useQueueChanges();
  const { queueChanges: queueObservation } = useQueueChanges({ allowsOverlap: true });
  const confirmDistance = useDistanceConfirmation();
  const toast = useToast();
  const { asset, run_id, found_location_id } = item;

  function saveValues(values: ScanValues): Promise<boolean> {
    const scan = { is_scanned: false, found_location_id, ...fix.getStamp(), ...values };
    return queueObservation({ changes: [buildScanChange(run_id, asset.id, scan)] });
  }

  async function moveAsset(): Promise<boolean> {
    const stamp = fix.getStamp();
    if (found_location_id === null || !(await confirmDistance(found_location_id, stamp))) return false;
    const payload = {
      kind: 'move' as const,
      asset_id: asset.id,
      base_movement_id: asset.custody_movement_id,
      to_location_id: found_location_id,
      ...stamp,
    };
    const isSaved = await queueChanges({
      changes: [{ type: 'movements.insert', record_id: createUuid(), payload }],
    });
    if (isSaved) toast.showSuccess(t('item.moveSaved', { room: item.found_room_name }));
    return isSaved;
  }

  function confirmUndo(): Promise<boolean> {
    return requestConfirmation({
      title: t('item.undoTitle'),
      message: t('item.undoMessage'),
      confirmLabel: t('item.undo'),
      cancelLabel: t('item.keepScan'),
      isDestructive: true,
    });
  }

  async function undoScan(): Promise<boolean> {
    const photoIds = await database.read((reader) => listScanPhotoIds(reader, item.id, item.by_user_id));
    const isRepeatable = item.by_user_id === userId && photoIds.length === 0 && item.note === '';
    if (!isRepeatable && !(await confirmUndo())) return false;
    const photoDeletions = photoIds.map((record_id): ChangeInput => ({
      type: 'photos.delete',
      record_id,
      payload: {},
    }));
    const isSaved = await queueChanges({ changes: [...photoDeletions, buildUndoChange(run_id, asset.id)] });
    if (isSaved) toast.showInfo(t('item.undone', { code: asset.code }));
    return isSaved;
  }

  return {
    saveValues,
    addPhotos: (photos) => queueObservation({ photos: attachPhotos(photos, 'verification', item.id) }),
    moveAsset,
    undoScan,
  };
}
