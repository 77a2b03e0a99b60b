import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { ImportColumnsStep } from '@/components/transfer/ImportColumnsStep';
import { ImportFileStep } from '@/components/transfer/ImportFileStep';
import { ImportPreviewStep } from '@/components/transfer/ImportPreviewStep';
import { ImportProgressStep } from '@/components/transfer/ImportProgressStep';
import { ImportResultStep } from '@/components/transfer/ImportResultStep';
import { useImportFlow } from '@/hooks/transfer/useImportFlow';

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { step, file } = flow;

  // The system's back button and gesture go back one step, and do nothing while rows are saved.
  usePreventRemove(step !== 'file' && step !== 'result', () => {
    if (step !== 'progress') flow.showStep(step === 'preview' ? 'columns' : 'file');
  });

  if (step === 'file' || file === null) return <ImportFileStep flow={flow} />;
  switch (step) {
    case 'columns':
      return (
        <ImportColumnsStep key={`${file.report.sheet}/${file.options.encoding}`} flow={flow} file={file} />
      );
    case 'preview':
      return <ImportPreviewStep flow={flow} file={file} />;
    case 'progress':
      return <ImportProgressStep ratio={flow.progressRatio} />;
    case 'result':
      return <ImportResultStep flow={flow} file={file} />;
  }
}
