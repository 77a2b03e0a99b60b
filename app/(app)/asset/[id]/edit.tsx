import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditAssetScreen } from '@/components/screens/assets/EditAssetScreen';

export default function EditAssetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditAssetScreen key={id} assetId={id} />;
}
