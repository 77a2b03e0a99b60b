import { useRef, type ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

export type SheetAction = {
  readonly label: string;
  readonly description?: string;
  readonly icon: IconName;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
};

type ActionSheetProps = {
  readonly isOpen: boolean;
  readonly title: string;
  readonly subtitle?: string;
  /** False entries are skipped, so `isAllowed && action` works. */
  readonly actions: readonly (SheetAction | false)[];
  readonly onClose: () => void;
};

/** A menu. The chosen action runs after the sheet has closed, so keep the sheet mounted and toggle `isOpen`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleTone={action.isDestructive ? 'danger' : 'default'}
              subtitle={action.description}
              leading={
                <IconTile icon={action.icon} size="small" tone={action.isDestructive ? 'danger' : 'brand'} />
              }
              isDisabled={action.isDisabled}
              onPress={() => {
                chosenActionRef.current = action;
                sheetProps.onClose();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
