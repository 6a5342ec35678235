import { drawBrakingRounds, getSafeSpeedKmh, judgeBraking } from './brakingGame';
import { GAME_LEVELS } from './games';

const ROUND = { surface: 'dry', hazardDistance: 25 } as const;

function judgeRound(speedKmh: number, reactionMs: number | null, hasFalseStart = false) {
  return judgeBraking(ROUND, { speedKmh, reactionMs, hasFalseStart });
}

test.each([
  ['dry', 50],
  ['wet', 40],
  ['snow', 30],
  ['ice', 20],
] as const)('the safe speed for 25 m on %s is %i km/h', (surface, speedKmh) => {
  expect(getSafeSpeedKmh({ surface, hazardDistance: 25 })).toBe(speedKmh);
});

test('the safe speed gives 100 points plus one for each 10 ms under a second', () => {
  expect(judgeRound(50, 400)).toMatchObject({ verdict: 'safeSpeed', points: 160 });
});

test('a lower speed gives points in proportion', () => {
  expect(judgeRound(30, 1200)).toMatchObject({ verdict: 'belowSafeSpeed', points: 60 });
});

test('a stop from above the safe speed gives only the reaction points', () => {
  expect(judgeRound(60, 400)).toMatchObject({ verdict: 'aboveSafeSpeed', points: 60 });
});

test('a slow reaction at the safe speed is a collision without points', () => {
  expect(judgeRound(50, 1500)).toMatchObject({ verdict: 'collision', points: 0 });
});

test('without braking, the impact is at full speed', () => {
  expect(judgeRound(50, null).impactSpeedKmh).toBe(50);
});

test('a false start forfeits the reaction points', () => {
  expect(judgeRound(50, 400, true).points).toBe(100);
});

test.each(GAME_LEVELS)('a normal reaction can win all five rounds of level %i', (level) => {
  const verdicts = drawBrakingRounds(level, Math.random).map((round) => {
    const input = { speedKmh: getSafeSpeedKmh(round), reactionMs: 1000, hasFalseStart: false };
    return judgeBraking(round, input).verdict;
  });

  expect(verdicts).toEqual(Array(5).fill('safeSpeed'));
});
