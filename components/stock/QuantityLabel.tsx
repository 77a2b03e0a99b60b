import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextTone } from '@/components/ui/Text';

type QuantityLabelProps = { readonly value: string; readonly unit: string | null; readonly tone?: TextTone };

/** A formatted quantity above its unit, for the end of a row. */
export function QuantityLabel({ value, unit, tone }: QuantityLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text variant="headline" tone={tone} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'flex-end', maxWidth: '36%' },
  value: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
