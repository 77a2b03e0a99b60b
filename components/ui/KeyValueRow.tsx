import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextTone } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/layout';

type KeyValueRowProps = {
  readonly label: string;
  readonly value: string;
  readonly tone?: TextTone;
  readonly isMono?: boolean;
};

/** A row for a `ListGroup`. A long `value` moves below `label`. */
export function KeyValueRow({ label, value, tone, isMono }: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="label" tone="secondary" style={styles.text}>
        {label}
      </Text>
      <Text tone={tone} isMono={isMono} selectable style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});
