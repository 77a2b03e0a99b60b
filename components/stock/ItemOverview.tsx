import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StockLevelPill } from '@/components/stock/StockLevelPill';
import { UnconfirmedCalls } from '@/components/stock/UnconfirmedCalls';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { StockItem } from '@/domain/rows';
import { sumQuantities } from '@/domain/stock/quantity';
import { getStockLevel } from '@/domain/stock/stock-level';
import { useQuantityText } from '@/hooks/stock/useQuantityText';
import { useItemBalances } from '@/hooks/stock/useStockItems';
import { useUnits } from '@/hooks/stock/useUnits';
import { useFormat } from '@/hooks/useFormat';
import { usePermission } from '@/hooks/useProfile';

/** Everything above an item's ledger: its name, what each store holds, and a controller's actions. */
export function ItemOverview({ item }: { readonly item: StockItem }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatNumber } = useFormat();
  const { inflectUnit } = useUnits();
  const getQuantityText = useQuantityText();
  const canManage = usePermission('manageStock');
  const balances = useItemBalances(item.id).data;
  const total = sumQuantities(balances?.map(({ quantity }) => quantity) ?? []);
  const params = { itemId: item.id };

  return (
    <View style={styles.overview}>
      <View style={styles.titles}>
        <View style={styles.pills}>
          <Text variant="code" tone="secondary" selectable style={styles.shrinking}>
            {item.code}
          </Text>
          {balances && <StockLevelPill level={getStockLevel(total, item.reorder_level)} />}
          <SyncStatePill recordId={item.id} />
        </View>
        <Text role="heading" variant="title">
          {item.name}
        </Text>
      </View>
      <UnconfirmedCalls />
      <Card>
        <View style={styles.line}>
          <Text variant="label" tone="secondary">
            {t('item.onHand')}
          </Text>
          {item.reorder_level > 0 && (
            <Text variant="label" tone="secondary">
              {t('item.reorderAt', { quantity: formatNumber(item.reorder_level) })}
            </Text>
          )}
        </View>
        {balances === undefined ? (
          <Skeleton width="40%" height={46} />
        ) : (
          <Text variant="display" maxFontSizeMultiplier={1.4} style={styles.total}>
            {formatNumber(total)}{' '}
            <Text tone="secondary" style={styles.unit}>
              {inflectUnit(total, item.unit)}
            </Text>
          </Text>
        )}
        {balances?.length === 0 && <Text tone="secondary">{t('item.noStock')}</Text>}
        {balances?.map(({ id, location_name, quantity }) => (
          <View key={id} style={styles.store}>
            <View accessible style={styles.line}>
              <Text style={styles.shrinking}>{location_name}</Text>
              <Text variant="bodyStrong">{getQuantityText(quantity, item.unit)}</Text>
            </View>
            {balances.length > 1 && (
              <ProgressBar ratio={quantity / total} label={t('item.share', { store: location_name ?? '' })} />
            )}
          </View>
        ))}
      </Card>
      {canManage && total > 0 && (
        <ButtonRow>
          <Button
            variant="secondary"
            size="medium"
            icon="arrow-down"
            label={t('form.receive.title')}
            onPress={() => router.push({ pathname: '/receive', params })}
          />
          <Button
            variant="secondary"
            size="medium"
            icon="swap-horizontal"
            label={t('form.transfer.title')}
            onPress={() => router.push({ pathname: '/transfer-stock', params })}
          />
        </ButtonRow>
      )}
      <SectionHeader title={t('ledger.title')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.sm },
  titles: { gap: SPACING.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  total: { marginTop: -SPACING.sm },
  unit: { letterSpacing: 0 },
  store: { gap: SPACING.xs },
  shrinking: { flexShrink: 1 },
});
