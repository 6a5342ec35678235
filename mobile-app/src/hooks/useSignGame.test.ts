import { act, renderHook } from '@testing-library/react-native';

import { useSignGame } from './useSignGame';
import { createSign } from '../../testing/theoryFactories';

const SIGNS = ['A1', 'A2', 'A3'].map((code) => createSign(code, { name: code }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderGame() {
  return renderHook((isPaused: boolean) => useSignGame(SIGNS, 1, isPaused), {
    initialProps: false,
  });
}

test('the clock waits for the picture', () => {
  const { result, rerender } = renderGame();

  advanceTime(5000);
  rerender(true);

  expect(result.current.state.remainingMs).toBe(60_000);
});

test('a pause stops the clock between two ticks', () => {
  const { result, rerender } = renderGame();
  act(() => result.current.markPictureLoaded());
  advanceTime(1050);

  rerender(true);
  advanceTime(5000);

  expect(result.current.state.remainingMs).toBe(58_950);
});

test('a running clock does not render the game again', () => {
  const { result } = renderGame();
  act(() => result.current.markPictureLoaded());
  const renderedGame = result.current;

  advanceTime(5000);

  expect(result.current).toBe(renderedGame);
});

test('the time runs out without an answer', () => {
  const { result } = renderGame();
  act(() => result.current.markPictureLoaded());

  advanceTime(60_000);

  expect(result.current.state.remainingMs).toBe(0);
});

test('the clock is stopped while a wrong answer is explained', () => {
  const { result, rerender } = renderGame();
  act(() => result.current.markPictureLoaded());

  act(() => result.current.submitAnswer('Wrong'));
  advanceTime(5000);
  rerender(true);

  expect(result.current.state.remainingMs).toBe(57_000);
});
