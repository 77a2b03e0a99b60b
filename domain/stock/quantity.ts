import Big from 'big.js';

import { RuleError } from '@/domain/changes/rule-error';
import { parseDecimalInput } from '@/utils/parse-decimal-input';

// A quantity has at most 15 significant digits, so a `number` carries it without loss. Arithmetic goes through big.js.
const QUANTITY_UPPER_BOUND = new Big('1e12');
const DECIMAL_PLACE_COUNT = 3;

export type QuantityError = 'empty' | 'not_a_number' | 'negative' | 'zero' | 'too_large' | 'too_precise';
export type QuantityOptions = { isZeroAllowed?: boolean };
export type ParsedQuantity = { quantity: number; error: null } | { quantity: null; error: QuantityError };

function findQuantityError(quantity: Big, { isZeroAllowed = false }: QuantityOptions): QuantityError | null {
  if (quantity.lt(0)) return 'negative';
  if (quantity.eq(0) && !isZeroAllowed) return 'zero';
  if (quantity.gte(QUANTITY_UPPER_BOUND)) return 'too_large';
  if (!quantity.round(DECIMAL_PLACE_COUNT).eq(quantity)) return 'too_precise';
  return null;
}

/** Reads typed `text` with a decimal point or comma. */
export function parseQuantity(text: string, options: QuantityOptions = {}): ParsedQuantity {
  if (text.trim() === '') return { quantity: null, error: 'empty' };
  const decimal = parseDecimalInput(text);
  if (decimal === null) return { quantity: null, error: 'not_a_number' };
  const error = findQuantityError(new Big(decimal), options);
  return error === null ? { quantity: Number(decimal), error } : { quantity: null, error };
}

/** The text that `parseQuantity` reads as `quantity`, with the decimal separator of `language`. */
export function formatQuantityInput(quantity: number, language: string): string {
  return quantity.toLocaleString(language, {
    useGrouping: false,
    maximumFractionDigits: DECIMAL_PLACE_COUNT,
  });
}

/** Throws the `RuleError` with which the server refuses `quantity`. */
export function validateQuantity(field: string, quantity: number, options: QuantityOptions = {}): void {
  if (!Number.isFinite(quantity) || findQuantityError(new Big(quantity), options) !== null) {
    throw new RuleError('invalid_quantity', { field });
  }
}

export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce((sum, quantity) => sum.plus(quantity), new Big(0)).toNumber();
}

export function subtractQuantity(minuend: number, subtrahend: number): number {
  return sumQuantities([minuend, -subtrahend]);
}

/** Adds `step` to typed `text`, stopping at zero. Text that is not a quantity counts as zero. */
export function stepQuantity(text: string, step: number): number {
  const { quantity } = parseQuantity(text, { isZeroAllowed: true });
  return Math.max(sumQuantities([quantity ?? 0, step]), 0);
}
