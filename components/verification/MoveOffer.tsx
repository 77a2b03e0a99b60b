import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RADII, SPACING } from '@/constants/layout';
import type { RunItem } from '@/db/verification/run-items';
import { isMisplaced } from '@/domain/verification/verification-item';
import { useTheme } from '@/hooks/useTheme';

type MoveOfferProps = {
  readonly item: RunItem;
  readonly onMove: () => void;
  /** Set in the scanner, where the user may have walked on without changing the current room. */
  readonly onCorrectRoom?: () => void;
};

/** What to do about an asset that was found in another room than its registered one. Otherwise nothing. */
export function MoveOffer({ item, onMove, onCorrectRoom }: MoveOfferProps): ReactElement | null {
  const { t } = useTranslation('verification');
  const backgroundColor = useTheme().tones.warning.tint;
  // An asset that was moved after the scan is no longer where the scan found it.
  if (!isMisplaced(item) || item.asset.location_id !== item.registered_location_id) return null;
  const room = item.registered_room_name ?? t('item.unknownRoom');

  return (
    <View style={[styles.offer, { backgroundColor }]}>
      <Banner tone="warning" icon="location" message={t('item.belongsIn', { room })} />
      <View style={styles.actions}>
        <Button
          size="small"
          label={onCorrectRoom ? t('item.moveHere') : t('item.moveTo', { room: item.found_room_name })}
          onPress={onMove}
          style={styles.action}
        />
        {onCorrectRoom && item.is_expected && (
          <Button
            variant="secondary"
            size="small"
            label={t('scanner.switchRoom', { room })}
            onPress={onCorrectRoom}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingBottom: SPACING.md, borderRadius: RADII.input },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});
