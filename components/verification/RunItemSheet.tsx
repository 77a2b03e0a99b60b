import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MoveOffer } from '@/components/verification/MoveOffer';
import { RunItemRow } from '@/components/verification/RunItemRow';
import { ScanEditor } from '@/components/verification/ScanEditor';
import type { RunItem } from '@/db/verification/run-items';
import { findMovementRefusal } from '@/domain/checkout/apply-movement';
import type { VerificationRun } from '@/domain/rows';
import { isMovedToFoundRoom } from '@/domain/verification/verification-item';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { usePositionLabel } from '@/hooks/position/usePositionLabel';
import { useWatchedPosition } from '@/hooks/position/useWatchedPosition';
import { useFormat } from '@/hooks/useFormat';
import { usePermission, useProfile } from '@/hooks/useProfile';
import { useToast } from '@/hooks/useToast';
import { useItemActions } from '@/hooks/verification/useItemActions';
import { useRunItem } from '@/hooks/verification/useRun';

type RunItemSheetProps = {
  readonly run: VerificationRun;
  /** Null closes the sheet. */
  readonly itemId: string | null;
  /** The room in which the user is. Without one, a found asset counts as being in its registered room. */
  readonly roomId?: string | null;
  readonly onClose: () => void;
};

type ItemProps = { readonly item: RunItem };

function ItemFacts({ item }: ItemProps): ReactElement {
  const { t } = useTranslation('verification');
  const { formatDateTime } = useFormat();
  const getPositionLabel = usePositionLabel();
  const photos = usePhotos(item.id) ?? [];

  return (
    <>
      <ListGroup>
        <RunItemRow item={{ ...item, note: '', photo_count: 0 }} />
        {item.registered_location_id !== item.found_location_id && (
          <KeyValueRow
            label={t(isMovedToFoundRoom(item, item.asset) ? 'item.movedFrom' : 'item.registeredIn')}
            value={item.registered_room_name ?? t('item.unknownRoom')}
          />
        )}
        {item.found_room_name !== null && (
          <KeyValueRow label={t('item.foundIn')} value={item.found_room_name} />
        )}
        {item.at !== null && (
          <KeyValueRow
            label={t('item.foundBy')}
            value={[item.user_name, formatDateTime(item.at)].filter(Boolean).join(' · ')}
          />
        )}
        {item.at !== null && <KeyValueRow label={t('item.position')} value={getPositionLabel(item)} />}
        {item.note !== '' && <KeyValueRow label={t('item.note')} value={item.note} />}
      </ListGroup>
      <PhotoStrip photos={photos} />
    </>
  );
}

function ItemControls({
  item,
  roomId,
  onClose,
}: ItemProps & Pick<RunItemSheetProps, 'roomId' | 'onClose'>): ReactElement {
  const { t } = useTranslation('verification');
  const toast = useToast();
  const fix = useWatchedPosition();
  const isOwnScan = useProfile().id === item.by_user_id;
  const isManager = usePermission('manageRuns');
  const { saveValues, moveAsset, undoScan } = useItemActions(item, fix);

  async function markFound(): Promise<void> {
    if (await saveValues({ found_location_id: roomId ?? item.asset.location_id })) {
      toast.showSuccess(t('scanner.found', { code: item.asset.code }));
    }
  }

  if (isOwnScan) return <ScanEditor key={item.id} item={item} fix={fix} onUndone={onClose} />;
  // Amending a colleague's record would name the reader as the one who found the asset.
  if (item.at !== null) {
    return (
      <>
        <MoveOffer item={item} onMove={moveAsset} />
        {isManager && (
          <Button
            variant="secondary"
            size="medium"
            icon="arrow-undo-outline"
            label={t('item.undo')}
            onPress={async () => (await undoScan()) && onClose()}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Text variant="caption" tone="secondary" isCentered>
        {t('item.markFoundHint')}
      </Text>
      <Button icon="checkmark" label={t('item.markFound')} onPress={markFound} />
    </>
  );
}

/** What the run recorded for one asset, with the actions that its state allows. */
export function RunItemSheet({ run, itemId, roomId, onClose }: RunItemSheetProps): ReactElement {
  const { t } = useTranslation('verification');
  const item = useRunItem(itemId);

  function openAsset(assetId: string): void {
    onClose();
    router.push(`/asset/${assetId}`);
  }

  return (
    <Sheet isOpen={item !== null} title={item?.asset.code ?? ''} subtitle={run.name} onClose={onClose}>
      {item && (
        <>
          <ItemFacts item={item} />
          {run.status !== 'closed' && findMovementRefusal(item.asset, { kind: 'verify' }) === null && (
            <ItemControls item={item} roomId={roomId} onClose={onClose} />
          )}
          <Button
            variant="text"
            size="medium"
            label={t('item.openAsset')}
            onPress={() => openAsset(item.asset_id)}
          />
        </>
      )}
    </Sheet>
  );
}
