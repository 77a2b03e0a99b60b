import { useContext, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { BottomClearanceContext } from '@/context/BottomClearanceContext';

/** The scrolling body of a screen frame, with page margins, a gap between children and bottom clearance. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { readonly ref?: Ref<ScrollView> }): ReactElement {
  const paddingBottom = useContext(BottomClearanceContext) + SPACING.page;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SPACING.page },
});
