import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RegisterAssetScreen } from '@/components/screens/assets/RegisterAssetScreen';

type RouteParameters = { code?: string; duplicateOf?: string; locationId?: string; returnOnSave?: string };

export default function RegisterAssetRoute(): ReactElement {
  const { code, duplicateOf, locationId, returnOnSave } = useLocalSearchParams<RouteParameters>();
  return <RegisterAssetScreen {...{ code, duplicateOf, locationId }} returnsOnSave={returnOnSave === '1'} />;
}
