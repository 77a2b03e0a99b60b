import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

type ChipRowProps = {
  /** One line that scrolls into the page margins, instead of wrapping. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
};

export function ChipRow({ isScrollable = false, children }: ChipRowProps): ReactElement {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
});
