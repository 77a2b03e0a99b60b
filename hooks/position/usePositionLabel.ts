import { useTranslation } from 'react-i18next';

import { isLowAccuracy, type PositionStamp } from '@/domain/position/position-stamp';

/** Returns a function that labels a saved stamp: "GPS ±8 m", "GPS ±240 m, low accuracy" or "no location". */
export function usePositionLabel(): (stamp: PositionStamp) => string {
  const { t } = useTranslation('checkout');
  return ({ lat, accuracy_m }) => {
    if (lat === null) return t('stamp.none');
    if (accuracy_m === null) return t('stamp.unknownAccuracy');
    return t(isLowAccuracy(accuracy_m) ? 'stamp.lowAccuracy' : 'stamp.accuracy', {
      metres: Math.round(accuracy_m),
    });
  };
}
