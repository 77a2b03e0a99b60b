import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MovementScreen, type MovementParams } from '@/components/screens/checkout/MovementScreen';

export default function CheckInRoute(): ReactElement {
  return <MovementScreen {...useLocalSearchParams<MovementParams>()} kind="check_in" />;
}
