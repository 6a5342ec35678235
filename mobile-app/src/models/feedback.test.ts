import { appendSentence, hasFeedbackContent, replaceRating } from './feedback';

test.each([
  ['', 'Second.'],
  ['First.', 'First. Second.'],
  ['First.\n', 'First.\nSecond.'],
])('appendSentence turns %j into %j', (text, expectedText) => {
  expect(appendSentence(text, 'Second.')).toBe(expectedText);
});

test('rating a step again replaces its rating', () => {
  const ratings = replaceRating([{ drivingStepId: 'step-1', rating: 2 }], 'step-1', 4);

  expect(ratings).toEqual([{ drivingStepId: 'step-1', rating: 4 }]);
});

test('a null rating removes the step', () => {
  expect(replaceRating([{ drivingStepId: 'step-1', rating: 2 }], 'step-1', null)).toEqual([]);
});

test('feedback of only whitespace has no content', () => {
  expect(hasFeedbackContent({ text: ' \n', nextPlan: ' ', focusStepIds: [] })).toBe(false);
});

test('a focus step alone is content', () => {
  expect(hasFeedbackContent({ text: '', focusStepIds: ['step-1'] })).toBe(true);
});
