import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AssetDetailScreen } from '@/components/screens/assets/AssetDetailScreen';

export default function AssetDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssetDetailScreen key={id} assetId={id} />;
}
