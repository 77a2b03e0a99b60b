import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import { listLocationAncestry } from '@/db/locations/location-tree';
import { findExcessDistance } from '@/domain/position/find-excess-distance';
import type { PositionStamp } from '@/domain/position/position-stamp';
import { useFormat } from '@/hooks/useFormat';
import { requestConfirmation } from '@/store/feedback-store';

/** Resolves to false only when `stamp` is over 500 m from a location and the user does not continue. It asks once. */
export type ConfirmDistance = (
  locationIds: string | readonly string[],
  stamp: PositionStamp,
) => Promise<boolean>;

export function useDistanceConfirmation(): ConfirmDistance {
  const { t } = useTranslation(['checkout', 'common']);
  const { database } = useAccount();
  const { formatNumber } = useFormat();

  function formatDistance(metres: number): string {
    return metres < 1000
      ? t('position.metres', { value: formatNumber(Math.round(metres)) })
      : t('position.kilometres', { value: formatNumber((metres / 1000).toFixed(1)) });
  }

  return async (locationIds, stamp) => {
    for (const locationId of [locationIds].flat()) {
      const ancestry = await database.read((reader) => listLocationAncestry(reader, locationId));
      const distanceMetres = findExcessDistance(stamp, ancestry);
      if (distanceMetres === null) continue;
      return requestConfirmation({
        title: t('position.farTitle', { distance: formatDistance(distanceMetres), name: ancestry[0]?.name }),
        message: t('position.farMessage'),
        confirmLabel: t('common:actions.continue'),
      });
    }
    return true;
  };
}
