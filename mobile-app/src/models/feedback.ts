import type { FeedbackWrite, StepRating } from '../services/api/generated';

export function appendSentence(text: string, sentence: string): string {
  return text === '' || /\s$/.test(text) ? text + sentence : `${text} ${sentence}`;
}

/** Sets the rating of one driving step, or removes it if `rating` is null. */
export function replaceRating(
  ratings: readonly StepRating[],
  drivingStepId: string,
  rating: number | null,
): StepRating[] {
  const otherRatings = ratings.filter((other) => other.drivingStepId !== drivingStepId);
  return rating === null ? otherRatings : [...otherRatings, { drivingStepId, rating }];
}

export function hasFeedbackContent(feedback: FeedbackWrite): boolean {
  const { text = '', nextPlan = '', focusStepIds = [], ratings = [] } = feedback;
  return [text.trim(), nextPlan.trim(), focusStepIds, ratings].some(({ length }) => length > 0);
}
