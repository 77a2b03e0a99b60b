import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/sync/OnlineButton';
import { ImportCounts } from '@/components/transfer/ImportCounts';
import { ImportQuestions } from '@/components/transfer/ImportQuestions';
import { ImportReportList } from '@/components/transfer/ImportReportList';
import { StepHeading } from '@/components/transfer/StepHeading';
import { TransferNotice } from '@/components/transfer/TransferNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { hasOpenQuestion } from '@/domain/transfer/import-report';
import type { ImportFlow, ReviewedFile } from '@/hooks/transfer/useImportFlow';

type ImportPreviewStepProps = { readonly flow: ImportFlow; readonly file: ReviewedFile };

export function ImportPreviewStep({ flow, file }: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { counts } = file.report;
  const isUnsettled = hasOpenQuestion(file.report, file.options);
  const changeCount = counts.created + counts.updated;
  const hasNoChanges = !isUnsettled && changeCount === 0;

  const footer = hasNoChanges ? (
    <Button label={t('import.preview.chooseAnother')} onPress={() => flow.showStep('file')} />
  ) : (
    <OnlineButton
      label={
        isUnsettled ? t('import.preview.answerFirst') : t('import.preview.action', { count: changeCount })
      }
      isDisabled={isUnsettled}
      isLoading={flow.isPending}
      onPress={flow.startImport}
    />
  );

  return (
    <StackScreen title={t('import.title')} onBack={() => flow.showStep('columns')} footer={footer}>
      <ImportReportList file={file}>
        <StepHeading
          stepNumber={3}
          title={t(hasNoChanges ? 'import.preview.noChanges' : 'import.preview.title')}
          message={t('import.preview.message')}
        />
        {flow.isOutcomeUnknown && flow.errorMessage !== null ? (
          <Banner tone="warning" message={t('import.preview.outcomeUnknown')} />
        ) : (
          <TransferNotice errorMessage={flow.errorMessage} />
        )}
        <ImportQuestions flow={flow} file={file} />
        {!isUnsettled && <ImportCounts file={file} />}
      </ImportReportList>
    </StackScreen>
  );
}
