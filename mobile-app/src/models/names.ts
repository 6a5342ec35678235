import type { InstructorSummary } from '../services/api/generated';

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

/** The first name, or the full name if another of `instructors` has the same first name. */
export function getShortestName(
  { id, displayName }: InstructorSummary,
  instructors: InstructorSummary[],
): string {
  const firstName = getFirstName(displayName);
  const isAmbiguous = instructors.some(
    (other) => other.id !== id && getFirstName(other.displayName) === firstName,
  );
  return isAmbiguous ? displayName : firstName;
}
