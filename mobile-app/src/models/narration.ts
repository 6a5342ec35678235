/** Android refuses more than 4,000 characters in one utterance. */
const MAX_UTTERANCE_LENGTH = 3000;

/** The unit that is read aloud and marked. The recording at `audioRef` replaces speech. */
export interface Passage {
  text: string;
  audioRef?: string | null;
}

/** Ends each text as a sentence, so that the voice pauses between a heading or options. */
export function joinSentences(texts: readonly string[]): string {
  return texts
    .map((text) => text.trim())
    .filter((text) => text !== '')
    .map((text) => (/[.!?:]$/.test(text) ? text : `${text}.`))
    .join(' ');
}

/** Splits after a sentence where possible, otherwise after a word. */
export function splitIntoUtterances(text: string): string[] {
  if (text.length <= MAX_UTTERANCE_LENGTH) {
    return [text];
  }
  const head = text.slice(0, MAX_UTTERANCE_LENGTH);
  const boundaryIndex = [head.lastIndexOf('. '), head.lastIndexOf(' ')].find((index) => index > 0);
  const splitIndex = boundaryIndex === undefined ? MAX_UTTERANCE_LENGTH : boundaryIndex + 1;
  return [text.slice(0, splitIndex), ...splitIntoUtterances(text.slice(splitIndex))];
}
