import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { SIZES } from '@/constants/layout';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useHasOverlay } from '@/hooks/useOverlayPresence';
import { useTheme } from '@/hooks/useTheme';

type SplitViewProps = {
  readonly list: ReactNode;
  /** Null while nothing is selected. Phones never render it: they push the detail route instead. */
  readonly detail: ReactNode;
  readonly placeholder: EmptyStateProps;
};

/** Follows the window's width, except that an open sheet keeps the detail pane: unmounting it would lose typed text. */
function useIsSplit(): boolean {
  const isTablet = useIsTablet();
  const hasOverlay = useHasOverlay();
  const [wasSplit, setWasSplit] = useState(isTablet);
  const isSplit = isTablet || (wasSplit && hasOverlay);
  if (isSplit !== wasSplit) setWasSplit(isSplit);
  return isSplit;
}

export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactElement {
  const { colors } = useTheme();
  const isSplit = useIsSplit();

  // `list` keeps its position in the tree, so that rotation preserves its state.
  return (
    <View style={styles.container}>
      <View style={isSplit ? [styles.listPane, { borderColor: colors.border }] : styles.pane}>{list}</View>
      {isSplit && <View style={styles.pane}>{detail || <EmptyState {...placeholder} />}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: '46%', maxWidth: SIZES.listPane, borderRightWidth: 1 },
  pane: { flex: 1 },
});
