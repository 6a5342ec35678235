import { drawPriorityRounds, scorePriorityRound } from './priorityGame';

function createRound(id: string, level = 1) {
  return {
    id,
    level,
    backgroundRef: '/media/course/junction.svg',
    roadUsers: [],
    order: ['B', 'A'],
    explanation: 'B comes from the right.',
    source: '1998:1276 3 kap. 18 §',
  };
}

const ROUNDS = Array.from({ length: 30 }, (_, index) => createRound(`${index}`, 1 + (index % 3)));

test('a game has six different rounds', () => {
  expect(new Set(drawPriorityRounds(ROUNDS, 2, Math.random)).size).toBe(6);
});

test('every round is of the chosen level', () => {
  const levels = drawPriorityRounds(ROUNDS, 2, Math.random).map(({ level }) => level);

  expect(new Set(levels)).toEqual(new Set([2]));
});

test.each([
  [0, 150],
  [5000, 125],
  [60_000, 100],
])('two road users ordered in %i ms give %i points', (elapsedMs, points) => {
  expect(scorePriorityRound(createRound('1'), { mistakeCount: 0, elapsedMs })).toBe(points);
});

test('a round with a mistake gives no points', () => {
  expect(scorePriorityRound(createRound('1'), { mistakeCount: 1, elapsedMs: 0 })).toBe(0);
});
