import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/transfer/ChoiceField';
import { DownloadSheet } from '@/components/transfer/DownloadSheet';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { listExportSources } from '@/db/transfer/export-sources';
import type { Schemas } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import type { Download } from '@/services/transfer/download-file';

export type ExportType = Schemas['ExportType'];

type Source = { readonly id: string; readonly title: string };

type ExportSheetProps = {
  readonly isOpen: boolean;
  readonly type: ExportType;
  /** The run or the take. Without it, the sheet asks for one. */
  readonly source?: Source;
  readonly onClose: () => void;
};

const FORMATS = ['xlsx', 'csv'] as const;

export function ExportSheet({ type, source, ...sheetProps }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  const language = useLanguage();
  const [format, setFormat] = useState<Schemas['ExportFormat']>('xlsx');
  const [chosenSource, setChosenSource] = useState<Source>();
  const needsSource = type === 'run' || type === 'take';
  const currentSource = source ?? chosenSource;
  const title = t(`export.types.${type}.title`);

  const download: Download = {
    path: `/exports/${type}?format=${format}&language=${language}${currentSource ? `&id=${currentSource.id}` : ''}`,
    title: `${title} ${currentSource?.title ?? ''}`,
    extension: format,
  };

  return (
    <DownloadSheet
      {...sheetProps}
      title={title}
      subtitle={source?.title ?? t(`export.types.${type}.hint`)}
      actionLabel={t('export.action')}
      download={needsSource && !currentSource ? null : download}
    >
      {needsSource && !source && (
        <SourceField type={type} selectedId={chosenSource?.id} onSelect={setChosenSource} />
      )}
      <Field label={t('export.format')} hint={t(`export.formats.${format}.hint`)}>
        <Segmented
          label={t('export.format')}
          options={FORMATS.map((value) => ({ value, label: t(`export.formats.${value}.title`) }))}
          value={format}
          onChange={setFormat}
        />
      </Field>
    </DownloadSheet>
  );
}

type SourceFieldProps = {
  readonly type: 'run' | 'take';
  readonly selectedId: string | undefined;
  readonly onSelect: (source: Source) => void;
};

function SourceField({ type, ...fieldProps }: SourceFieldProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatDate } = useFormat();
  const sources = useDatabaseQuery(['exportSources', type], (reader) => listExportSources(reader, type)).data;
  return (
    <ChoiceField
      {...fieldProps}
      label={t(`export.sources.${type}`)}
      options={sources?.map(({ id, name, created_at }) => ({
        id,
        title: name,
        subtitle: formatDate(created_at),
      }))}
    />
  );
}
