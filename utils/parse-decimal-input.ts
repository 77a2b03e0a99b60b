const DECIMAL_PATTERN = /^(-?)(\d*)(?:[.,](\d*))?$/;

/**
 * Converts typed `text` with a decimal point or comma to a canonical decimal string such as "-2.5".
 * Returns null for anything else, including thousands separators next to a decimal separator.
 */
export function parseDecimalInput(text: string): string | null {
  const [, sign = '', integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (integerDigits === '' && fractionDigits === '') return null;

  const integer = integerDigits.replace(/^0+/, '') || '0';
  const fraction = fractionDigits.replace(/0+$/, '');
  const magnitude = fraction === '' ? integer : `${integer}.${fraction}`;
  return magnitude === '0' ? magnitude : sign + magnitude;
}
