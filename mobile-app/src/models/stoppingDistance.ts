// Distances are in metres.

export type Surface = 'dry' | 'wet' | 'snow' | 'ice';

const REFERENCE_SPEED_KMH = 50;

/** A car's braking distance from `REFERENCE_SPEED_KMH`, as in the chapter `stopping-distance`. */
const REFERENCE_BRAKING_DISTANCES: Record<Surface, number> = {
  dry: 10,
  wet: 15,
  snow: 35,
  ice: 100,
};

export interface Stop {
  speedKmh: number;
  reactionDistance: number;
  brakingDistance: number;
  stoppingDistance: number;
}

export function getTravelDistance(speedKmh: number, durationMs: number): number {
  return (speedKmh * durationMs) / 3600;
}

export function getTravelDurationMs(speedKmh: number, distance: number): number {
  return (distance * 3600) / speedKmh;
}

export function calculateStop(speedKmh: number, surface: Surface, reactionMs: number): Stop {
  const reactionDistance = getTravelDistance(speedKmh, reactionMs);
  const brakingDistance =
    REFERENCE_BRAKING_DISTANCES[surface] * (speedKmh / REFERENCE_SPEED_KMH) ** 2;
  return {
    speedKmh,
    reactionDistance,
    brakingDistance,
    stoppingDistance: reactionDistance + brakingDistance,
  };
}

/** The speed in km/h at `distance` from where the driver saw the hazard. */
export function getSpeedAt(stop: Stop, distance: number): number {
  'worklet';
  const remainingFraction = (stop.stoppingDistance - distance) / stop.brakingDistance;
  return stop.speedKmh * Math.sqrt(Math.min(1, Math.max(0, remainingFraction)));
}

/** The time that constant deceleration takes to reach `finalSpeedKmh`. */
export function getBrakingDurationMs(stop: Stop, finalSpeedKmh: number): number {
  const fullDurationMs = getTravelDurationMs(stop.speedKmh / 2, stop.brakingDistance);
  return fullDurationMs * (1 - finalSpeedKmh / stop.speedKmh);
}
