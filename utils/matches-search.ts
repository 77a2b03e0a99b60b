/** Removes case, accents and apostrophes: iOS types ’ where Android and imported files have '. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** True when `text` contains every word of `searchText`, ignoring case, accents and apostrophes. */
export function matchesSearch(text: string, searchText: string): boolean {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
