import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useItemBalances } from '@/hooks/stock/useStockItems';
import { usePermission } from '@/hooks/useProfile';

/** Disburse. While no store has the item, Receive for the roles that may. */
export function ItemPrimaryButton({ itemId }: { readonly itemId: string }): ReactElement {
  const { t } = useTranslation('stock');
  const canManage = usePermission('manageStock');
  const isOutOfStock = useItemBalances(itemId).data?.every(({ quantity }) => quantity === 0) ?? false;
  const params = { itemId };

  if (!isOutOfStock) {
    return (
      <Button
        icon="arrow-up"
        label={t('form.disburse.title')}
        onPress={() => router.push({ pathname: '/disburse', params })}
      />
    );
  }
  return (
    <Button
      icon={canManage ? 'arrow-down' : undefined}
      label={t(canManage ? 'form.receive.title' : 'levels.out')}
      isDisabled={!canManage}
      onPress={() => router.push({ pathname: '/receive', params })}
    />
  );
}
