import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

/** Returns a function that gives "62.5 litres". `unit` is null while the item has not reached the device. */
export function useQuantityText(): (quantity: number, unit: string | null) => string {
  const { t } = useTranslation('stock');
  const { formatNumber } = useFormat();
  return (quantity, unit) =>
    t('quantity.withUnit', { quantity: formatNumber(quantity), unit: unit ?? '' }).trim();
}
