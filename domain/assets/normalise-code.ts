export function normaliseCode(code: string): string {
  return code.trim().normalize('NFC');
}

/** Codes are unique, and are looked up, by this key. */
export function getCodeKey(code: string): string {
  return normaliseCode(code).toLowerCase();
}
