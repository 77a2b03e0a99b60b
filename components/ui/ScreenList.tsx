import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type ReactElement, type Ref } from 'react';

import { ListGroupItem } from '@/components/ui/ListGroup';
import { SPACING } from '@/constants/layout';
import { BottomClearanceContext } from '@/context/BottomClearanceContext';

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'contentContainerStyle'> & {
  readonly ref?: Ref<FlashListRef<Item>>;
  /** Draws all items as the rows of one card. */
  readonly isGrouped?: boolean;
};

/** The virtualised body of a screen frame, with page margins and bottom clearance. */
export function ScreenList<Item>({
  isGrouped = false,
  renderItem,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useContext(BottomClearanceContext) + SPACING.page;
  const lastIndex = (props.data?.length ?? 0) - 1;

  const renderGroupedItem: typeof renderItem = (info) => (
    <ListGroupItem isFirst={info.index === 0} isLast={info.index === lastIndex}>
      {renderItem?.(info)}
    </ListGroupItem>
  );

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would hide a row that is inserted at the top, and hold the offset when a search changes.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      renderItem={isGrouped ? renderGroupedItem : renderItem}
      contentContainerStyle={{ paddingTop: SPACING.xs, paddingHorizontal: SPACING.page, paddingBottom }}
    />
  );
}
