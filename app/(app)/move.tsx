import type { ReactElement } from 'react';

import { MovementScreen } from '@/components/screens/checkout/MovementScreen';

export default function MoveRoute(): ReactElement {
  return <MovementScreen kind="move" />;
}
