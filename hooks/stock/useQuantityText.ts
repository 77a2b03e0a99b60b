import { useTranslation } from 'react-i18next';

import { useUnits } from '@/hooks/stock/useUnits';
import { useFormat } from '@/hooks/useFormat';

/** Returns a function that gives "62.5 litres". `unit` is null while the item has not reached the device. */
export function useQuantityText(): (quantity: number, unit: string | null) => string {
  const { t } = useTranslation('stock');
  const { formatNumber } = useFormat();
  const { inflectUnit } = useUnits();
  return (quantity, unit) =>
    t('quantity.withUnit', { quantity: formatNumber(quantity), unit: inflectUnit(quantity, unit) }).trim();
}
