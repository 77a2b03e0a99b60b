import type { ReactElement } from 'react';

import { MovementScreen } from '@/components/screens/checkout/MovementScreen';

export default function CheckOutRoute(): ReactElement {
  return <MovementScreen kind="check_out" />;
}
