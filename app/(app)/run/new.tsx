import type { ReactElement } from 'react';

import { RunFormScreen } from '@/components/screens/verification/RunFormScreen';

export default function NewRunRoute(): ReactElement {
  return <RunFormScreen runId={null} />;
}
