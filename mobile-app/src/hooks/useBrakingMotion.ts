import { useEffect } from 'react';
import {
  type DerivedValue,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { BrakingRunState } from './useBrakingRun';
import {
  getBrakingDurationMs,
  getTravelDistance,
  getTravelDurationMs,
} from '../models/stoppingDistance';

export interface BrakingMotion {
  /** Metres since the start. */
  totalDistance: DerivedValue<number>;
  /** Metres since the hazard appeared. */
  distanceSinceHazard: DerivedValue<number>;
}

/** Moves the car in real time, at most up to the hazard. With reduced motion it only jumps to its stop. */
export function useBrakingMotion(
  { phase, hazardDelayMs, outcome }: BrakingRunState,
  speedKmh: number,
  hazardDistance: number,
): BrakingMotion {
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(0);
  const cruiseDistance = isMotionReduced ? 0 : getTravelDistance(speedKmh, hazardDelayMs);
  const hazardPosition = cruiseDistance + hazardDistance;

  useEffect(() => {
    if (phase === 'ready') {
      position.set(0);
    } else if (phase === 'cruising' && !isMotionReduced) {
      const duration = getTravelDurationMs(speedKmh, hazardPosition);
      position.set(withTiming(hazardPosition, { duration, easing: Easing.linear }));
    } else if (phase === 'braking') {
      // A quadratic ease-out is constant deceleration.
      position.set(
        withTiming(cruiseDistance + outcome.stop.stoppingDistance, {
          duration: getBrakingDurationMs(outcome.stop, 0),
          easing: Easing.out(Easing.quad),
        }),
      );
    } else if (phase === 'finished') {
      position.set(cruiseDistance + outcome.stop.stoppingDistance);
    }
  }, [cruiseDistance, hazardPosition, isMotionReduced, outcome, phase, position, speedKmh]);

  const totalDistance = useDerivedValue(() => Math.min(position.get(), hazardPosition));
  const distanceSinceHazard = useDerivedValue(() =>
    Math.max(0, totalDistance.get() - cruiseDistance),
  );
  return { totalDistance, distanceSinceHazard };
}
