import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFieldLabel } from '@/components/transfer/get-field-label';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Schemas } from '@/domain/rows';
import type { ImportType } from '@/domain/transfer/import-report';
import type { ReviewedFile } from '@/hooks/transfer/useImportFlow';

type ImportReportListProps = { readonly file: ReviewedFile; readonly children: ReactNode };

/** `children`, every refusal that the server sent, and then examples of the accepted rows. */
export function ImportReportList({ file, children }: ImportReportListProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { counts, refusals, created_examples, updated_examples } = file.report;
  const unlistedCount = counts.refused - new Set(refusals.map(({ cell }) => cell.row)).size;

  return (
    <ScreenList
      isGrouped
      // No row takes focus, so a keyboard scrolls the list itself.
      tabIndex={0}
      data={refusals}
      renderItem={({ item }) => <RefusalRow type={file.options.type} refusal={item} />}
      ListHeaderComponent={
        <View style={[styles.section, refusals.length > 0 && styles.aboveRefusals]}>
          {children}
          {refusals.length > 0 && (
            <SectionHeader size="small" tone="danger" title={t('import.counts.refused')} />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.section, styles.belowRefusals]}>
          {counts.refused > 0 && (
            <Text variant="caption" tone="secondary">
              {unlistedCount > 0 && `${t('import.moreRefused', { count: unlistedCount })} `}
              {t('import.refusedHint')}
            </Text>
          )}
          <Examples title={t('import.counts.created')} examples={created_examples} total={counts.created} />
          <Examples title={t('import.counts.updated')} examples={updated_examples} total={counts.updated} />
        </View>
      }
    />
  );
}

type RefusalRowProps = { readonly type: ImportType; readonly refusal: Schemas['ImportRefusal'] };

function RefusalRow({ type, refusal: { cell, field, reason, limit } }: RefusalRowProps): ReactElement {
  const { t } = useTranslation('transfer');
  const column = cell.column === '' ? getFieldLabel(t, type, field) : cell.column;
  const isWholeRow = reason === 'extra_cells';
  const reasonKey = reason === 'invalid_choice' && field === 'condition' ? 'invalid_condition' : reason;
  return (
    <ListRow
      title={isWholeRow ? t('import.row', { row: cell.row }) : t('import.cell', { row: cell.row, column })}
    >
      {cell.value !== '' && <Text variant="code">{cell.value}</Text>}
      <Text variant="caption" tone="danger">
        {t(`import.reasons.${reasonKey}`, { limit })}
      </Text>
    </ListRow>
  );
}

type ExamplesProps = {
  readonly title: string;
  readonly examples: readonly Schemas['ImportExample'][];
  readonly total: number;
};

function Examples({ title, examples, total }: ExamplesProps): ReactElement | null {
  const { t } = useTranslation('transfer');
  if (examples.length === 0) return null;
  return (
    <>
      <SectionHeader size="small" title={title} />
      <ListGroup>
        {examples.map(({ row, code, name }) => (
          <ListRow
            key={row}
            title={name}
            code={code === '' ? undefined : code}
            subtitle={t('import.row', { row })}
          />
        ))}
      </ListGroup>
      {total > examples.length && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('import.moreRows', { count: total - examples.length })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  aboveRefusals: { paddingBottom: SPACING.md },
  belowRefusals: { paddingTop: SPACING.md },
});
