import {
  advanceQuestion,
  answerQuestion,
  createSignGame,
  isSignGameOver,
  type SignGameState,
  subtractTime,
} from './signGame';
import { createSign } from '../../testing/theoryFactories';

const WARNING_SIGNS = Array.from({ length: 20 }, (_, index) =>
  createSign(`A${index}`, { name: `Warning ${index}` }),
);

const POLICE_SIGNS = ['Stopp', 'Stopp', 'Stopp', 'Kör fram'].map((name, index) =>
  createSign(`P${index}`, { name, group: 'police' }),
);

function createGame(level: 1 | 3 = 1) {
  return createSignGame([...POLICE_SIGNS, ...WARNING_SIGNS], level, Math.random);
}

function answerCorrectly(initialState: SignGameState, answerCount: number) {
  let state = initialState;
  for (let index = 0; index < answerCount; index += 1) {
    state = advanceQuestion(answerQuestion(state, state.questions[state.questionIndex].sign.name));
  }
  return state;
}

describe('questions', () => {
  test('level 1 asks each sign of its groups once', () => {
    const codes = createGame().questions.map(({ sign }) => sign.code);

    expect(codes.sort()).toEqual(WARNING_SIGNS.map(({ code }) => code).sort());
  });

  test('the options include the name of the sign', () => {
    for (const { sign, options } of createGame().questions) {
      expect(options).toContain(sign.name);
    }
  });

  test('the options are distinct when signs share a name', () => {
    for (const { options } of createGame(3).questions) {
      expect(new Set(options).size).toBe(4);
    }
  });

  test('level 3 offers the signs with adjacent codes', () => {
    const question = createGame(3).questions.find(({ sign }) => sign.code === 'A10');

    expect(question?.options).toEqual(expect.arrayContaining(['Warning 9', 'Warning 11']));
  });
});

describe('score', () => {
  test.each([
    [3, 30],
    [4, 50],
    [10, 220],
    [14, 380],
  ])('a streak of %i gives %i points', (answerCount, score) => {
    expect(answerCorrectly(createGame(), answerCount).score).toBe(score);
  });

  test('a wrong answer resets the multiplier', () => {
    const state = advanceQuestion(answerQuestion(answerCorrectly(createGame(), 3), 'Wrong'));

    expect(answerCorrectly(state, 1).score).toBe(40);
  });

  test('a second answer to a question is ignored', () => {
    const state = answerQuestion(createGame(), 'Wrong');

    expect(answerQuestion(state, state.questions[0].sign.name)).toBe(state);
  });
});

describe('time', () => {
  test('a wrong answer costs 3 seconds', () => {
    expect(answerQuestion(createGame(), 'Wrong').remainingMs).toBe(57_000);
  });

  test('the game is over after 60 seconds', () => {
    expect(isSignGameOver(subtractTime(createGame(), 60_000))).toBe(true);
  });

  test('a wrong answer in the last seconds is shown before the game ends', () => {
    const state = answerQuestion(subtractTime(createGame(), 59_000), 'Wrong');

    expect([state, advanceQuestion(state)].map(isSignGameOver)).toEqual([false, true]);
  });

  test('the game is over after the last question', () => {
    expect(isSignGameOver(answerCorrectly(createGame(), WARNING_SIGNS.length))).toBe(true);
  });
});
