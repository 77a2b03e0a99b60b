import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children);
  const cellStyle = [styles.cell, buttons.length === 2 && styles.pairedCell];
  return (
    <View style={styles.row}>
      {Children.map(buttons, (button) => (
        <View style={cellStyle}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
  // Keeps a short label such as "Save" from getting the smaller button.
  pairedCell: { minWidth: '40%' },
});
