import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplateScreen } from '@/components/screens/templates/TemplateScreen';

export default function TemplateRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TemplateScreen key={id} categoryId={id} />;
}
