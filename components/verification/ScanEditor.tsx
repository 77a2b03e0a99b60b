import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConditionField } from '@/components/assets/ConditionField';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { Button } from '@/components/ui/Button';
import { MoveOffer } from '@/components/verification/MoveOffer';
import { ScanNoteSheet } from '@/components/verification/ScanNoteSheet';
import { SPACING } from '@/constants/layout';
import type { RunItem } from '@/db/verification/run-items';
import { LIMITS } from '@/domain/limits';
import type { PositionFix } from '@/hooks/position/usePositionFix';
import { useProfile } from '@/hooks/useProfile';
import { useItemActions } from '@/hooks/verification/useItemActions';

type ScanEditorProps = {
  readonly item: RunItem;
  readonly fix: PositionFix;
  readonly onUndone: () => void;
  /** Offers to correct the current room, for a user who walked on without changing it. */
  readonly onRoomCorrected?: (roomId: string) => void;
};

/** Everything that can follow a scan: condition, move, photo, note and undo. Give it the item's id as its key. */
export function ScanEditor({ item, fix, onUndone, onRoomCorrected }: ScanEditorProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const actions = useItemActions(item, fix);
  const isOwnScan = useProfile().id === item.by_user_id;
  const [openSheet, setOpenSheet] = useState<'photo' | 'note' | null>(null);
  const { asset } = item;

  async function correctRoom(): Promise<void> {
    const isSaved = await actions.saveValues({ found_location_id: asset.location_id });
    if (isSaved) onRoomCorrected?.(asset.location_id);
  }

  return (
    <>
      <MoveOffer item={item} onMove={actions.moveAsset} onCorrectRoom={onRoomCorrected && correctRoom} />
      <ConditionField
        label={t('item.condition')}
        isLabelHidden
        condition={asset.condition}
        onChange={(condition) => condition !== asset.condition && void actions.saveValues({ condition })}
      />
      <View style={styles.actions}>
        <Button
          {...ACTION_PROPS}
          icon="camera-outline"
          label={t('item.photo')}
          accessibilityLabel={t('item.addPhoto')}
          onPress={() => setOpenSheet('photo')}
        />
        <Button
          {...ACTION_PROPS}
          icon="create-outline"
          label={t('item.note')}
          accessibilityLabel={t(item.note === '' ? 'item.addNote' : 'item.editNote')}
          onPress={() => setOpenSheet('note')}
        />
        {isOwnScan && (
          <Button
            {...ACTION_PROPS}
            icon="arrow-undo-outline"
            label={t('common:actions.undo')}
            accessibilityLabel={t('item.undo')}
            onPress={async () => (await actions.undoScan()) && onUndone()}
          />
        )}
      </View>
      <PhotoSourceSheet
        isOpen={openSheet === 'photo'}
        remainingCount={LIMITS.photoCount - item.photo_count}
        onAdd={actions.addPhotos}
        onClose={() => setOpenSheet(null)}
      />
      <ScanNoteSheet
        item={item}
        isOpen={openSheet === 'note'}
        onSave={(note) => actions.saveValues({ note })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});

const ACTION_PROPS = { variant: 'secondary', size: 'small', style: styles.action } as const;
