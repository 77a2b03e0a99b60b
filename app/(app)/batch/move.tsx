import type { ReactElement } from 'react';

import { BatchScreen } from '@/components/screens/checkout/BatchScreen';

export default function BatchMoveRoute(): ReactElement {
  return <BatchScreen kind="move" />;
}
