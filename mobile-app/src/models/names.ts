function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? '';
}

/** The first letters of the first and last word, or the first two letters of a single word. */
export function getInitials(name: string): string {
  const [firstWord = [], ...otherWords] = splitWords(name).map((word) => [...word]);
  const lastWord = otherWords.at(-1);
  const letters = lastWord ? [firstWord[0], lastWord[0]] : firstWord.slice(0, 2);
  return letters.join('').toUpperCase();
}
