import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuantityStepper, type QuantityInputProps } from '@/components/stock/QuantityStepper';
import { VariancePill } from '@/components/stock/VariancePill';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { TakeLine } from '@/db/stock/stock-takes';
import { parseQuantity, subtractQuantity } from '@/domain/stock/quantity';
import { useFormat } from '@/hooks/useFormat';

type CountFieldsProps = QuantityInputProps & {
  readonly line: TakeLine;
  /** Makes an empty `text` an error. */
  readonly isSubmitted: boolean;
};

/** The input for the count of `line`, with its variance and the count that it replaces. */
export function CountFields({ line, isSubmitted, ...inputProps }: CountFieldsProps): ReactElement {
  const { t } = useTranslation('stock');
  const { formatNumber, formatDateTime } = useFormat();
  const { quantity, error } = parseQuantity(inputProps.text, { isZeroAllowed: true });
  const isErrorShown = error !== null && (error !== 'empty' || isSubmitted);

  return (
    <>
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
        {...inputProps}
        label={t('count.quantityLabel')}
        error={isErrorShown ? t(`quantity.errors.${error}`) : null}
      />
      <View style={styles.comparison}>
        <Text variant="caption" tone="secondary">
          {t('count.systemQuantity', { quantity: formatNumber(line.quantity) })}
        </Text>
        {quantity !== null && <VariancePill isLive variance={subtractQuantity(quantity, line.quantity)} />}
      </View>
    </>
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
