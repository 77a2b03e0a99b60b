import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MovementScreen, type MovementParams } from '@/components/screens/checkout/MovementScreen';

export default function CheckOutRoute(): ReactElement {
  return <MovementScreen {...useLocalSearchParams<MovementParams>()} kind="check_out" />;
}
