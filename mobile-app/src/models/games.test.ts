import { countStars, findNextStarThreshold, isNewBest, recordScore, suggestLevel } from './games';

test.each([
  [99, 0],
  [100, 1],
  [300, 2],
  [600, 3],
])('%i points in the sign game give %i stars', (score, starCount) => {
  expect(countStars('signs', score)).toBe(starCount);
});

test('the next star is the lowest one not yet reached', () => {
  expect(findNextStarThreshold('signs', 100)).toBe(300);
});

test('a higher score replaces only the best of its own game and level', () => {
  const bestScores = { signs: { 1: 100, 2: 50 }, braking: { 1: 70 } };

  expect(recordScore(bestScores, { game: 'signs', level: 1, score: 120 })).toEqual({
    signs: { 1: 120, 2: 50 },
    braking: { 1: 70 },
  });
});

test('a lower score leaves the best unchanged', () => {
  const bestScores = { signs: { 1: 100 } };

  expect(recordScore(bestScores, { game: 'signs', level: 1, score: 90 })).toEqual(bestScores);
});

test('a first score of 0 is no personal best', () => {
  expect(isNewBest({}, { game: 'signs', level: 1, score: 0 })).toBe(false);
});

test('the suggested level is the first with fewer than two stars', () => {
  expect(suggestLevel('signs', { 1: 300, 2: 299 })).toBe(2);
});
