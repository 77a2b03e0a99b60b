import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/transfer/ChoiceField';
import { DownloadSheet } from '@/components/transfer/DownloadSheet';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { listExportSources } from '@/db/transfer/export-sources';
import type { Schemas } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import type { Download } from '@/services/transfer/download-file';

export type ExportType = Schemas['ExportType'];

type ExportSheetProps = {
  readonly isOpen: boolean;
  readonly type: ExportType;
  /** The run or the take. Without it, the sheet offers all of them and starts with the latest. */
  readonly source?: { readonly id: string; readonly title: string };
  readonly onClose: () => void;
};

const FORMATS = ['xlsx', 'csv'] as const;

export function ExportSheet({ type, source, ...sheetProps }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatDate } = useFormat();
  const language = useLanguage();
  const [format, setFormat] = useState<Schemas['ExportFormat']>('xlsx');
  const [chosenSourceId, setChosenSourceId] = useState<string>();
  const sourceType = (type === 'run' || type === 'take') && source === undefined ? type : null;
  const { data: sources } = useDatabaseQuery(
    ['exportSources', sourceType],
    async (reader) => (sourceType ? listExportSources(reader, sourceType) : []),
    { isEnabled: sheetProps.isOpen },
  );
  const sourceOptions = sources?.map(({ id, name, created_at }) => ({
    id,
    title: name,
    subtitle: formatDate(created_at),
  }));
  const currentSource =
    source ?? sourceOptions?.find(({ id }) => id === chosenSourceId) ?? sourceOptions?.[0];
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
      download={sourceType && !currentSource ? null : download}
    >
      {sourceType && sources?.length === 0 && (
        <Banner tone="neutral" message={t(`export.noSources.${sourceType}`)} />
      )}
      {sourceType && currentSource && (
        <ChoiceField
          label={t(`export.sources.${sourceType}`)}
          options={sourceOptions}
          selectedId={currentSource.id}
          onSelect={({ id }) => setChosenSourceId(id)}
        />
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
