import type { Schemas } from '@/domain/rows';

export type ImportType = Schemas['ImportType'];
export type ImportField = Schemas['ImportField'];
export type ImportOptions = Schemas['ImportOptions'];
export type ImportReport = Schemas['ImportReport'];

/** The server counts no rows until `options` settle what `report` finds ambiguous. */
export function hasOpenQuestion(report: ImportReport, options: ImportOptions): boolean {
  return (
    (report.ambiguous_date !== undefined && options.date_order === undefined) ||
    (report.ambiguous_number !== undefined && options.decimal_separator === undefined)
  );
}

/** Gives the column at `index` a field. Another column that had it is ignored, unless columns can share it. */
export function assignField(
  fields: readonly ImportField[],
  index: number,
  field: ImportField,
): ImportField[] {
  return fields.map((current, currentIndex) => {
    if (currentIndex === index) return field;
    return current === field && field !== 'custom' ? 'ignored' : current;
  });
}
