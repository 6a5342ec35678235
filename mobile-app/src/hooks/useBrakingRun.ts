import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTimeout } from './gameTimers';
import {
  type BrakingOutcome,
  type BrakingRound,
  drawHazardDelayMs,
  judgeBraking,
  MIN_REACTION_MS,
} from '../models/brakingGame';
import { getBrakingDurationMs, getTravelDurationMs } from '../models/stoppingDistance';
import { playErrorHaptic, playSelectionHaptic, playSuccessHaptic } from '../services/haptics';

const REDUCED_MOTION_BRAKING_MS = 600;

export type BrakingRunState =
  | { phase: 'ready'; hazardDelayMs: 0; outcome: null }
  | { phase: 'cruising' | 'reacting'; hazardDelayMs: number; outcome: null }
  | { phase: 'braking' | 'finished'; hazardDelayMs: number; outcome: BrakingOutcome };

const READY_STATE: BrakingRunState = { phase: 'ready', hazardDelayMs: 0, outcome: null };

interface BrakingRun {
  state: BrakingRunState;
  hasFalseStart: boolean;
  startDriving: () => void;
  pressBrake: () => void;
}

/** One drive towards the hazard. A pause or a false start returns it to the `ready` phase. */
export function useBrakingRun(
  round: BrakingRound,
  speedKmh: number,
  isPaused: boolean,
): BrakingRun {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState<BrakingRunState>(READY_STATE);
  const [hasFalseStart, setHasFalseStart] = useState(false);
  const hazardShownAt = useRef(0);
  const { phase, hazardDelayMs, outcome } = state;
  const isDriving = phase === 'cruising' || phase === 'reacting';

  if (isPaused && isDriving) {
    setState(READY_STATE);
  }

  // The reaction time starts at the commit that shows the hazard, so it excludes rendering.
  useLayoutEffect(() => {
    if (phase === 'reacting') {
      hazardShownAt.current = performance.now();
    }
  }, [phase]);

  function showHazard(): void {
    AccessibilityInfo.announceForAccessibility(t('games.braking.hazard'));
    setState({ phase: 'reacting', hazardDelayMs, outcome: null });
  }

  function pressBrake(): void {
    if (!isDriving) {
      return;
    }
    const reactionMs = performance.now() - hazardShownAt.current;
    if (phase === 'cruising' || reactionMs < MIN_REACTION_MS) {
      playErrorHaptic();
      setHasFalseStart(true);
      setState(READY_STATE);
      return;
    }
    playSelectionHaptic();
    setState({
      phase: 'braking',
      hazardDelayMs,
      outcome: judgeBraking(round, { speedKmh, reactionMs, hasFalseStart }),
    });
  }

  function finishRun(): void {
    const finalOutcome =
      outcome ?? judgeBraking(round, { speedKmh, reactionMs: null, hasFalseStart });
    if (finalOutcome.verdict === 'collision') {
      playErrorHaptic();
    } else {
      playSuccessHaptic();
    }
    AccessibilityInfo.announceForAccessibility(t(`games.braking.verdicts.${finalOutcome.verdict}`));
    setState({ phase: 'finished', hazardDelayMs, outcome: finalOutcome });
  }

  function getFinishDelayMs(): number | null {
    if (phase === 'braking') {
      return isMotionReduced
        ? REDUCED_MOTION_BRAKING_MS
        : getBrakingDurationMs(outcome.stop, outcome.impactSpeedKmh);
    }
    return phase === 'reacting' ? getTravelDurationMs(speedKmh, round.hazardDistance) : null;
  }

  useTimeout(showHazard, phase === 'cruising' ? hazardDelayMs : null);
  useTimeout(finishRun, getFinishDelayMs());

  return {
    state,
    hasFalseStart,
    pressBrake,
    startDriving: () =>
      setState({ phase: 'cruising', hazardDelayMs: drawHazardDelayMs(Math.random), outcome: null }),
  };
}
