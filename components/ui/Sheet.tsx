import type { ReactElement, ReactNode } from 'react';

import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { Overlay } from '@/components/ui/Overlay';
import { SheetPanel, type SheetPanelProps } from '@/components/ui/SheetPanel';

export type SheetProps = SheetPanelProps & {
  readonly isOpen: boolean;
  /** Called once the sheet is gone. Open a system picker or the share sheet from here. */
  readonly onClosed?: () => void;
  readonly children: ReactNode;
};

const SLIDE_DISTANCE = 160;

/**
 * A bottom sheet, centred on tablets. Its children mount on opening. To open a sheet above this one,
 * render it among the children: iOS cannot present two siblings.
 */
export function Sheet({ isOpen, onClosed, ...panelProps }: SheetProps): ReactElement {
  return (
    <Overlay
      isOpen={isOpen}
      label={panelProps.title}
      slideDistance={SLIDE_DISTANCE}
      onClose={panelProps.onClose}
      onClosed={onClosed}
      foreground={<FeedbackHost toastPosition="top" />}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
