import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionCard } from '@/components/transfer/QuestionCard';
import { Segmented } from '@/components/ui/Segmented';
import type { ImportFlow, ReviewedFile } from '@/hooks/transfer/useImportFlow';

const DATE_ORDERS = ['day_first', 'month_first'] as const;
const DECIMAL_SEPARATORS = ['point', 'comma'] as const;

type ImportQuestionsProps = { readonly flow: ImportFlow; readonly file: ReviewedFile };

/** Asks how to read the dates and numbers that the file leaves ambiguous. */
export function ImportQuestions({ flow, file: { report, options } }: ImportQuestionsProps): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <>
      {report.ambiguous_date && (
        <QuestionCard question={t('import.dates.question')} cell={report.ambiguous_date}>
          <Segmented
            label={t('import.dates.question')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`import.dates.${value}`) }))}
            value={options.date_order ?? null}
            isDisabled={flow.isPending}
            onChange={(date_order) => flow.changeOptions({ date_order })}
          />
        </QuestionCard>
      )}
      {report.ambiguous_number && (
        <QuestionCard question={t('import.numbers.question')} cell={report.ambiguous_number}>
          <Segmented
            label={t('import.numbers.question')}
            options={DECIMAL_SEPARATORS.map((value) => ({ value, label: t(`import.numbers.${value}`) }))}
            value={options.decimal_separator ?? null}
            isDisabled={flow.isPending}
            onChange={(decimal_separator) => flow.changeOptions({ decimal_separator })}
          />
        </QuestionCard>
      )}
    </>
  );
}
