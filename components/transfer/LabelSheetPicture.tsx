import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countLabels, LABEL_LAYOUTS, type LabelLayout } from '@/components/transfer/label-layouts';
import { useTheme } from '@/hooks/useTheme';

type LabelSheetPictureProps = {
  readonly layout: LabelLayout;
  readonly skipCount: number;
  /** Undefined when only the server knows it. */
  readonly printCount: number | undefined;
};

/** A miniature of the first sheet, with the labels that will be printed in colour. */
export function LabelSheetPicture({
  layout,
  skipCount,
  printCount = Infinity,
}: LabelSheetPictureProps): ReactElement {
  const { colors } = useTheme();
  const { columnCount, rowCount } = LABEL_LAYOUTS[layout];
  const cellSize = { width: `${99.9 / columnCount}%`, height: `${100 / rowCount}%` } as const;
  const isPrinted = (index: number): boolean => index >= skipCount && index < skipCount + printCount;
  return (
    <View aria-hidden style={[styles.page, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {Array.from({ length: countLabels(layout) }, (_, index) => (
        <View key={index} style={[styles.cell, cellSize]}>
          <View
            style={[styles.label, { backgroundColor: isPrinted(index) ? colors.progress : colors.fill }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: 76,
    height: 106,
    padding: 5,
    borderWidth: 1,
    borderRadius: 6,
  },
  cell: { padding: 1 },
  label: { flex: 1, borderRadius: 2 },
});
