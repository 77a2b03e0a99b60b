import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextTone } from '@/components/ui/Text';
import { useUnits } from '@/hooks/stock/useUnits';
import { useFormat } from '@/hooks/useFormat';

type QuantityLabelProps = {
  readonly quantity: number;
  readonly unit: string | null;
  /** Shows a plus sign before a positive quantity. */
  readonly isSigned?: boolean;
  readonly tone?: TextTone;
};

/** A quantity above its unit, for the end of a row. */
export function QuantityLabel({ quantity, unit, isSigned, tone }: QuantityLabelProps): ReactElement {
  const { formatNumber, formatSignedNumber } = useFormat();
  const { inflectUnit } = useUnits();
  return (
    <View style={styles.label}>
      <Text variant="headline" tone={tone} style={styles.value}>
        {isSigned ? formatSignedNumber(quantity) : formatNumber(quantity)}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {inflectUnit(quantity, unit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'flex-end', maxWidth: '36%' },
  value: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
