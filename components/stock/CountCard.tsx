import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemHeading } from '@/components/stock/ItemHeading';
import { QuantityStepper } from '@/components/stock/QuantityStepper';
import { VariancePill } from '@/components/stock/VariancePill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { TakeLine } from '@/db/stock/stock-takes';
import { parseQuantity, subtractQuantity } from '@/domain/stock/quantity';
import type { CountEntry, CountEntryState } from '@/hooks/stock/useCountEntry';
import { useFormat } from '@/hooks/useFormat';

type CountCardProps = {
  readonly state: CountEntryState;
  readonly entry: CountEntry;
  readonly line: TakeLine;
  readonly onSave: () => void;
  readonly onClose: () => void;
};

export function CountCard({ state, entry, line, onSave, onClose }: CountCardProps): ReactElement {
  const { t } = useTranslation('stock');
  const { formatNumber, formatDateTime } = useFormat();
  const { quantity } = parseQuantity(entry.quantityText, { isZeroAllowed: true });

  return (
    <Card>
      <ItemHeading
        item={line}
        action={<IconButton variant="plain" icon="close" label={t('count.closeItem')} onPress={onClose} />}
      />
      {line.count_id === null && line.quantity === 0 && <Pill tone="info" label={t('count.unexpected')} />}
      {line.count_id !== null && (
        <Text variant="caption" tone="secondary">
          {t('count.countedBefore', {
            quantity: formatNumber(line.counted_qty),
            name: line.counter_name ?? '',
            time: formatDateTime(line.at),
          })}
        </Text>
      )}
      <QuantityStepper
        label={t('count.quantityLabel')}
        isLabelHidden
        text={entry.quantityText}
        error={state.quantityError && t(`quantity.errors.${state.quantityError}`)}
        onChangeText={state.setQuantityText}
        onSubmitEditing={onSave}
      />
      <View accessible aria-live="polite" style={styles.comparison}>
        <Text variant="caption" tone="secondary">
          {t('count.systemQuantity', { quantity: formatNumber(line.quantity) })}
        </Text>
        {quantity !== null && <VariancePill isNamed variance={subtractQuantity(quantity, line.quantity)} />}
      </View>
      <Button
        label={t(entry.isScanned ? 'count.saveAndScan' : 'count.saveAndNext')}
        isLoading={state.isSaving}
        onPress={onSave}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 26,
  },
});
