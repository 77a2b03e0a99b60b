/** The character classes of the index's tokenizer. */
const TOKEN_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/** Thai, Lao, Myanmar, Khmer, kana and Han, which have no spaces between words. */
const UNSPACED_SCRIPT_PATTERN = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF]/;
/** Starts each code suffix in the index. */
const CODE_SUFFIX_MARKER = '\uE000';

export type ParsedSearch = {
  /** An FTS5 query in which the user's text is only ever a quoted token. Null when there is no token. */
  matchExpression: string | null;
  /** Words that the index cannot find inside a longer run of text. */
  substrings: string[];
};

export function listTokens(text: string): string[] {
  return text.normalize('NFC').toLowerCase().match(TOKEN_PATTERN) ?? [];
}

function buildWordExpression(tokens: readonly string[], minCodePartLength: number): string {
  const prefixes = tokens.map((token) => `"${token}"*`).join(' AND ');
  const codePart = tokens.join('');
  return codePart.length < minCodePartLength
    ? `(${prefixes})`
    : `(${prefixes} OR "${CODE_SUFFIX_MARKER}${codePart}"*)`;
}

/** Every word must start a word of the asset, or be a part of its code. */
export function parseSearch(searchText: string): ParsedSearch {
  const words = searchText
    .split(/\s+/)
    .map(listTokens)
    .filter((tokens) => tokens.length > 0);
  const isUnspaced = (tokens: readonly string[]): boolean => UNSPACED_SCRIPT_PATTERN.test(tokens.join(''));
  // Beside other words, a short number is a room or a size: "room 12" must not match every code that contains 12.
  const minCodePartLength = words.length === 1 ? 2 : 4;
  const expressions = words
    .filter((tokens) => !isUnspaced(tokens))
    .map((tokens) => buildWordExpression(tokens, minCodePartLength));
  return { matchExpression: expressions.join(' AND ') || null, substrings: words.filter(isUnspaced).flat() };
}
