import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { RunItem } from '@/db/verification/run-items';

type MoveOfferProps = { readonly item: RunItem; readonly onMove: () => void };

export function isMoveOffered({ found_location_id, registered_location_id, asset }: RunItem): boolean {
  // An asset that was moved after the scan is no longer where the scan found it.
  const isUnmoved = asset.location_id === registered_location_id;
  return isUnmoved && found_location_id !== null && found_location_id !== asset.location_id;
}

export function MoveOffer({ item, onMove }: MoveOfferProps): ReactElement | null {
  const { t } = useTranslation('verification');
  if (!isMoveOffered(item)) return null;
  return (
    <Banner
      tone="warning"
      icon="location"
      message={t('item.belongsIn', { room: item.registered_room_name ?? t('item.unknownRoom') })}
      action={{ label: t('item.moveHere'), onPress: onMove }}
    />
  );
}
