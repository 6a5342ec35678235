import { act, renderHook } from '@testing-library/react-native';

import '../i18n';
import { useBrakingRun } from './useBrakingRun';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function startRun() {
  const { result, rerender } = renderHook(
    (isPaused: boolean) => useBrakingRun({ surface: 'dry', hazardDistance: 25 }, 50, isPaused),
    { initialProps: false },
  );
  act(() => result.current.startDriving());
  return {
    result,
    pause: () => rerender(true),
    waitForHazard: () => advanceTime(result.current.state.hazardDelayMs),
    pressBrake: () => act(() => result.current.pressBrake()),
  };
}

test('the reaction time runs from the hazard to the press', () => {
  const { result, waitForHazard, pressBrake } = startRun();
  waitForHazard();
  advanceTime(400);

  pressBrake();

  expect(result.current.state.outcome?.reactionMs).toBe(400);
});

test('a press before the hazard is a false start', () => {
  const { result, pressBrake } = startRun();

  pressBrake();

  expect(result.current).toMatchObject({ hasFalseStart: true, state: { phase: 'ready' } });
});

test('a press within 100 ms of the hazard is a false start', () => {
  const { result, waitForHazard, pressBrake } = startRun();
  waitForHazard();
  advanceTime(99);

  pressBrake();

  expect(result.current.hasFalseStart).toBe(true);
});

test('without a press, the run ends in a collision at the hazard', () => {
  const { result, waitForHazard } = startRun();
  waitForHazard();

  advanceTime(1800);

  expect(result.current.state).toMatchObject({
    phase: 'finished',
    outcome: { verdict: 'collision', reactionMs: null },
  });
});

test('a pause restarts the run without a penalty', () => {
  const { result, waitForHazard, pause } = startRun();
  waitForHazard();

  pause();
  advanceTime(10_000);

  expect(result.current).toMatchObject({ hasFalseStart: false, state: { phase: 'ready' } });
});
