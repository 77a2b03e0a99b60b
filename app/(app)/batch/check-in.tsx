import type { ReactElement } from 'react';

import { BatchScreen } from '@/components/screens/checkout/BatchScreen';

export default function BatchCheckInRoute(): ReactElement {
  return <BatchScreen kind="check_in" />;
}
