import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { StockItem } from '@/domain/rows';
import { useIsCompact } from '@/hooks/useIsCompact';

type ItemHeadingProps = {
  readonly item: Pick<StockItem, 'name' | 'code' | 'unit'>;
  readonly action: ReactNode;
};

/** The top of a card in which a quantity of `item` is entered. */
export function ItemHeading({ item, action }: ItemHeadingProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {!isCompact && <IconTile icon="cube-outline" />}
      <View accessible style={styles.text}>
        <Text variant="headline">{item.name}</Text>
        <Text variant="code" tone="secondary">
          {`${item.code} · ${item.unit}`}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
