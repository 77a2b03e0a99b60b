import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/sync/OnlineButton';
import { ChoiceField } from '@/components/transfer/ChoiceField';
import { ColumnMapping } from '@/components/transfer/ColumnMapping';
import { getFieldLabel } from '@/components/transfer/get-field-label';
import { QuestionCard } from '@/components/transfer/QuestionCard';
import { StepHeading } from '@/components/transfer/StepHeading';
import { TransferNotice } from '@/components/transfer/TransferNotice';
import { Banner } from '@/components/ui/Banner';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ImportFlow, ReviewedFile } from '@/hooks/transfer/useImportFlow';

const ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'shift_jis',
  'gbk',
  'big5',
  'euc-kr',
] as const;

type ImportColumnsStepProps = { readonly flow: ImportFlow; readonly file: ReviewedFile };

/** Holds the user's mapping until it is confirmed. Key it by sheet and encoding, which change the columns. */
export function ImportColumnsStep({ flow, file }: ImportColumnsStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { document, options, report } = file;
  const [fields, setFields] = useState(() => report.columns.map(({ field }) => field));
  const isEdited = report.columns.some(({ field }, index) => field !== fields[index]);
  const missingField = isEdited ? undefined : report.missing_field;

  return (
    <StackScreen
      title={t('import.title')}
      onBack={() => flow.showStep('file')}
      footer={
        <OnlineButton
          label={t('import.columns.action')}
          isDisabled={missingField !== undefined}
          isLoading={flow.isPending}
          onPress={() => flow.confirmFields(fields)}
        />
      }
    >
      <ScreenScrollView>
        <StepHeading
          stepNumber={2}
          title={t('import.columns.title')}
          message={t('import.fileSummary', { name: document.name, count: report.row_count })}
        />
        <TransferNotice errorMessage={flow.errorMessage} />
        {report.sheet_names.length > 1 && (
          <ChoiceField
            label={t('import.columns.sheet')}
            options={report.sheet_names.map((name) => ({ id: name, title: name }))}
            selectedId={report.sheet}
            isDisabled={flow.isPending}
            onSelect={({ id }) => flow.changeOptions({ sheet: id, fields: undefined })}
          />
        )}
        {report.encoding_sample && (
          <QuestionCard question={t('import.encoding.question')} cell={report.encoding_sample}>
            <ChoiceField
              label={t('import.encoding.label')}
              hint={t('import.encoding.hint')}
              options={ENCODINGS.map((id) => ({ id, title: t(`import.encoding.names.${id}`) }))}
              selectedId={options.encoding}
              isDisabled={flow.isPending}
              onSelect={({ id }) => flow.changeOptions({ encoding: id, fields: undefined })}
            />
          </QuestionCard>
        )}
        {missingField && (
          <Banner
            tone="warning"
            message={t('import.columns.missing', { field: getFieldLabel(t, options.type, missingField) })}
          />
        )}
        <ColumnMapping type={options.type} report={report} fields={fields} onChange={setFields} />
      </ScreenScrollView>
    </StackScreen>
  );
}
