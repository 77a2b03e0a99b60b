import { parse as parseUuid } from 'uuid';

/** Crockford's base 32, which has no letters that read like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code such as "7KQ2M-X94TD" with 50 random bits of `randomUuid`, so devices need not coordinate. */
export function generateCode(randomUuid: string): string {
  const bytes = parseUuid(randomUuid);
  const encodeBytes = (start: number): string =>
    Array.from(bytes.subarray(start, start + 5), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
  // Bytes 6 and 8 hold the UUID's version and variant.
  return `${encodeBytes(0)}-${encodeBytes(11)}`;
}
