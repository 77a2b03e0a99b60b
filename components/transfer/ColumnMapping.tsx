import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFieldLabel } from '@/components/transfer/get-field-label';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Pill } from '@/components/ui/Pill';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import {
  assignField,
  type ImportField,
  type ImportReport,
  type ImportType,
} from '@/domain/transfer/import-report';
import { useIsCompact } from '@/hooks/useIsCompact';

type ColumnMappingProps = {
  readonly type: ImportType;
  readonly report: ImportReport;
  readonly fields: readonly ImportField[];
  readonly onChange: (fields: ImportField[]) => void;
};

const FIELD_TONES: Partial<Record<ImportField, Tone>> = { ignored: 'neutral', custom: 'info' };

/** The file's columns, each with the field that it fills. */
export function ColumnMapping({ type, report, fields, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation('transfer');
  const isCompact = useIsCompact();
  const [editedIndex, setEditedIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const columns = report.columns.map((column, index) => ({ ...column, field: fields[index] ?? 'ignored' }));
  const isUnused = ({ field, sample }: (typeof columns)[number]): boolean =>
    field === 'ignored' && sample !== '';
  const unusedCount = columns.filter(isUnused).length;

  function openPicker(index: number): void {
    setEditedIndex(index);
    setIsPickerOpen(true);
  }

  return (
    <>
      <ListGroup>
        {columns.map(({ header, sample, field }, index) => {
          const label = getFieldLabel(t, type, field);
          const pill = (
            <Pill
              label={label}
              tone={FIELD_TONES[field] ?? 'brand'}
              style={isCompact ? styles.pillBelow : styles.pillBeside}
            />
          );
          return (
            <ListRow
              key={index}
              title={header}
              subtitle={sample === '' ? t('import.columns.empty') : sample}
              subtitleLineCount={2}
              trailing={!isCompact && pill}
              accessibilityLabel={`${header}: ${label}`}
              hasChevron
              onPress={() => openPicker(index)}
            >
              {isCompact && pill}
            </ListRow>
          );
        })}
      </ListGroup>
      {report.available_fields.includes('custom') && unusedCount > 0 && (
        <Button
          variant="secondary"
          size="medium"
          icon="add"
          label={t('import.columns.keepUnused', { count: unusedCount })}
          onPress={() => onChange(columns.map((column) => (isUnused(column) ? 'custom' : column.field)))}
        />
      )}
      <PickerSheet
        isOpen={isPickerOpen}
        title={columns[editedIndex]?.header ?? ''}
        options={report.available_fields.map((id) => ({ id, title: getFieldLabel(t, type, id) }))}
        selectedIds={fields.slice(editedIndex, editedIndex + 1)}
        onSelect={({ id }) => onChange(assignField(fields, editedIndex, id))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pillBelow: { marginTop: SPACING.xs },
  pillBeside: { maxWidth: 150 },
});
