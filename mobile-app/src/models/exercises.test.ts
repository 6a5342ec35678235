import { applyChoice, NO_EXERCISE_PROGRESS, shuffleOptions } from './exercises';

function applyChoices(choices: string[]) {
  return choices.reduce(
    (progress, choice) => applyChoice(progress, ['A', 'B'], choice),
    NO_EXERCISE_PROGRESS,
  );
}

test('a wrong choice keeps the earlier correct ones', () => {
  expect(applyChoices(['A', 'C'])).toEqual({ correctCount: 1, mistakeCount: 1, wrongChoice: 'C' });
});

test('a double tap on a correct choice is no mistake', () => {
  expect(applyChoices(['A', 'A']).mistakeCount).toBe(0);
});

test('a solved exercise ignores further choices', () => {
  expect(applyChoices(['A', 'B', 'C'])).toEqual(applyChoices(['A', 'B']));
});

test('options never start in the order of the answer', () => {
  const options = shuffleOptions(['A', 'B', 'C'], () => 0.5);

  expect(options.map(({ choice }) => choice)).not.toEqual(['A', 'B', 'C']);
});
