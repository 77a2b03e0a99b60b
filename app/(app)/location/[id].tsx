import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LocationScreen } from '@/components/screens/checkout/LocationScreen';

export default function LocationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LocationScreen key={id} id={id} />;
}
