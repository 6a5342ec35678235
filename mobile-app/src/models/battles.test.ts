import { convertBattle, getResumeIndex, getTimeMarginSec, listRivalUsernames } from './battles';
import { buildBattle } from '../../testing/battles';
import type { BattleRead } from '../services/api/generated';

const challengerResult = { challengerScore: 0, challengerMs: 90_000, challengerAnswers: [0] };
const bothResults = {
  ...challengerResult,
  opponentScore: 0,
  opponentMs: 102_400,
  opponentAnswers: [1],
};

test.each<[string, string, Partial<BattleRead>]>([
  ['invitation', 'opponent', { status: 'invited' }],
  ['playable', 'challenger', { status: 'invited' }],
  ['playable', 'opponent', {}],
  ['started', 'opponent', { hasStartedRound: true }],
  ['awaitingAcceptance', 'challenger', { status: 'invited', ...challengerResult }],
  ['awaitingResult', 'challenger', challengerResult],
  ['wonByDefault', 'challenger', { outcome: 'won', ...challengerResult }],
  ['lostByDefault', 'opponent', { outcome: 'lost' }],
  ['wonByTime', 'challenger', { outcome: 'won', ...bothResults }],
  ['lostByScore', 'challenger', { outcome: 'lost', ...bothResults, opponentScore: 1 }],
  ['noResult', 'challenger', { outcome: 'no_result' }],
])('the state is %s for the %s', (expectedState, userId, fields) => {
  expect(convertBattle(buildBattle(fields), userId).state).toBe(expectedState);
});

test('the rival of the opponent is the challenger', () => {
  const battle = convertBattle(buildBattle(bothResults), 'opponent');

  expect(battle.rival).toEqual({
    user: { id: 'challenger', username: 'alva' },
    result: { score: 0, durationMs: 90_000, answers: [0] },
  });
});

test.each([
  [102_400, 12],
  [90_040, 0.04],
])('%i ms against 90 s is a margin of %d s', (opponentMs, expectedMargin) => {
  const battle = convertBattle(buildBattle({ ...bothResults, opponentMs }), 'challenger');

  expect(getTimeMarginSec(battle)).toBe(expectedMargin);
});

test.each([
  [[null, null, null], 0],
  [[0, null, null], 1],
  [[0, 2, 1], 2],
])('a round with the answers %j resumes at index %i', (answers, expectedIndex) => {
  expect(getResumeIndex(answers)).toBe(expectedIndex);
});

test('rivals are listed once, and deleted ones not at all', () => {
  const battles = [{}, {}, { opponentId: null, opponentUsername: null }].map((fields) =>
    convertBattle(buildBattle(fields), 'challenger'),
  );

  expect(listRivalUsernames(battles)).toEqual(['noah']);
});
