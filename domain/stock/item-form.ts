import { normaliseCode } from '@/domain/assets/normalise-code';
import type { ChangeInput } from '@/domain/changes/change';
import { pickChangedValues } from '@/domain/changes/editable-values';
import type { StockItem } from '@/domain/rows';
import { parseQuantity, type ParsedQuantity, type QuantityError } from '@/domain/stock/quantity';

export type ItemFormValues = {
  /** The row as it was when the edit began, and null for a new item. */
  baseItem: StockItem | null;
  code: string;
  name: string;
  unit: string;
  reorderLevelText: string;
};

export type ItemFormErrors = {
  isCodeMissing: boolean;
  isNameMissing: boolean;
  isUnitMissing: boolean;
  reorderLevelError: QuantityError | null;
};

/** Empty `text` is zero, which means no reorder level. */
function parseReorderLevel(text: string): ParsedQuantity {
  return parseQuantity(text.trim() || '0', { isZeroAllowed: true });
}

export function findItemFormErrors(values: ItemFormValues): ItemFormErrors {
  return {
    isCodeMissing: values.code.trim() === '',
    isNameMissing: values.name.trim() === '',
    isUnitMissing: values.unit.trim() === '',
    reorderLevelError: parseReorderLevel(values.reorderLevelText).error,
  };
}

/** The insert of `newItemId` when `baseItem` is null; otherwise the update of the changed fields, if there are any. */
export function buildItemChanges({ baseItem, ...values }: ItemFormValues, newItemId: string): ChangeInput[] {
  const fields = {
    code: normaliseCode(values.code),
    name: values.name.trim(),
    unit: values.unit.trim(),
    reorder_level: parseReorderLevel(values.reorderLevelText).quantity ?? 0,
  };
  if (baseItem === null) return [{ type: 'stock_items.insert', record_id: newItemId, payload: fields }];
  const payload = pickChangedValues(baseItem, fields);
  if (Object.keys(payload).length === 0) return [];
  return [{ type: 'stock_items.update', record_id: baseItem.id, payload, base_row: baseItem }];
}
