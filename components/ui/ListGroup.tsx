import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type ListGroupItemProps = {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
};

/** One slice of a grouped card, for the items of a virtualised list. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** A card with a separator between its children. For long lists use `ScreenList` with `isGrouped`. */
export function ListGroup({ children }: { readonly children: ReactNode }): ReactElement {
  const { shadows } = useTheme();
  const rows = Children.toArray(children);
  return (
    <View style={[styles.group, { boxShadow: shadows.card }]}>
      {Children.map(rows, (row, index) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.card },
  item: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
