import { getCodeKey } from '@/domain/assets/normalise-code';
import { LIMITS } from '@/domain/limits';

/** The keys under which a record can be found. */
export type CodeKeys = { code_key: string; alternate_keys?: readonly string[] };

/** Near matches ignore these characters. The lookup indexes of the database must ignore them too. */
const PUNCTUATION_PATTERN = /[-_./:,#* ]/g;
const LEADING_ZEROS_PATTERN = /(^|\D)0+(?=\d)/g;
const GTIN_PATTERN = /^\d{12,14}$/;
const GTIN_LENGTHS = [12, 13, 14];
/** Application identifier 01, bare or in brackets, after an optional symbology identifier and group separator. */
const GS1_PATTERN = /^(?:\][a-z]\d)?\u001d?(?:01|\(01\))(\d{14})/;
const URL_PATH_PATTERN = /^https?:\/\/[^/?#]+([^?#]*)/;

function listGtinForms(digits: string): string[] {
  const significantDigits = digits.replace(/^0+/, '');
  return GTIN_LENGTHS.filter((length) => length >= significantDigits.length).map((length) =>
    significantDigits.padStart(length, '0'),
  );
}

function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    // A label may hold a percent sign that starts no escape sequence.
    return segment;
  }
}

/** A segment of digits is another system's row number, not a code. */
function listUrlKeys(key: string): string[] {
  const segment = URL_PATH_PATTERN.exec(key)?.[1]?.split('/').filter(Boolean).at(-1);
  return segment === undefined || /^\d+$/.test(segment) ? [] : [getCodeKey(decodePathSegment(segment))];
}

/** The part of a GS1 string that names the product. The rest, such as a batch or an expiry date, varies by label. */
export function findGs1Gtin(code: string): string | undefined {
  return GS1_PATTERN.exec(getCodeKey(code))?.[1];
}

/** The keys that a scanned `code` may stand for, in groups of decreasing priority. */
export function listKeyGroups(code: string): string[][] {
  const key = getCodeKey(code);
  const gs1Gtin = findGs1Gtin(code);
  return [
    [key],
    GTIN_PATTERN.test(key) ? listGtinForms(key) : [],
    gs1Gtin === undefined ? [] : listGtinForms(gs1Gtin),
    listUrlKeys(key),
  ];
}

function listKeys({ code_key, alternate_keys = [] }: CodeKeys): string[] {
  return [code_key, ...alternate_keys];
}

/** The candidates of the first lookup step that finds any. Within a step, a code precedes an alternate key. */
export function selectMatches<Candidate extends CodeKeys>(
  code: string,
  candidates: readonly Candidate[],
): Candidate[] {
  for (const keys of listKeyGroups(code)) {
    const matches = candidates.filter((candidate) => listKeys(candidate).some((key) => keys.includes(key)));
    const codeMatches = matches.filter(({ code_key }) => keys.includes(code_key));
    if (matches.length > 0) return codeMatches.length > 0 ? codeMatches : matches;
  }
  return [];
}

/** Both orders are needed: `10-01` is near `10-1` without its zeros, and near `1001` without its punctuation. */
function listLooseKeys(key: string): string[] {
  return [
    key.replace(LEADING_ZEROS_PATTERN, '$1').replace(PUNCTUATION_PATTERN, ''),
    key.replace(PUNCTUATION_PATTERN, '').replace(LEADING_ZEROS_PATTERN, '$1'),
  ];
}

/** The candidates with a key that differs from `code` only in leading zeros or punctuation. */
export function selectNearMatches<Candidate extends CodeKeys>(
  code: string,
  candidates: readonly Candidate[],
): Candidate[] {
  const looseKeys = listKeyGroups(code).flat().flatMap(listLooseKeys).filter(Boolean);
  return candidates.filter((candidate) =>
    listKeys(candidate)
      .flatMap(listLooseKeys)
      .some((key) => looseKeys.includes(key)),
  );
}

export function isCodeTooLong(code: string): boolean {
  return [...code].length > LIMITS.codeLength;
}

/** The location id in a room's QR label, or null for any other code. */
export function parseLocationLabel(code: string): string | null {
  return /^tagstead:location:([0-9a-f-]{36})$/.exec(getCodeKey(code))?.[1] ?? null;
}
