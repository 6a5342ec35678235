const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower case without diacritics, so that "malmo" matches "Malmö". */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

export function splitSearchTerms(searchText: string): string[] {
  return foldText(searchText)
    .split(/\s+/)
    .filter((term) => term !== '');
}

export function matchesTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}
