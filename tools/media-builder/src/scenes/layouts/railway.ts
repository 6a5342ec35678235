import type { CrossSection } from './cross-section';
import { drawStopLine } from './crossings';
import type { Interval, RoadFrame } from './road-frame';
import { INK, WHITE } from '../../drawing/colors';
import { drawBothSides, drawRect } from '../../drawing/shapes';
import { smoothStep } from '../../geometry/vector';
import { getScheduleEntry } from '../schema/common';
import type { RailwaySpec } from '../schema/layout';

/** Distance from the middle of the track to the stop lines. */
export const RAILWAY_STOP_DISTANCE = 5.5;
const BARRIER_DISTANCE = 4;
const BARRIER_TRAVEL_SECONDS = 2.5;
const TRACK_SPAN: Interval = [-60, 60];

export function drawRailway(
  frame: RoadFrame,
  { near, far }: CrossSection,
  { x, lights }: RailwaySpec,
): string {
  return [
    frame.drawLineAcross(x, TRACK_SPAN, { color: '#B5AEA3', width: 4.4 }),
    frame.drawLineAcross(x, TRACK_SPAN, { color: '#7A6857', width: 2.8, dashes: '0.35 0.55' }),
    frame.drawLineAcross(x, [-far.kerb, near.kerb], { color: '#69727E', width: 4.4 }),
    drawBothSides((side) =>
      frame.drawLineAcross(x + side * 0.8, TRACK_SPAN, { color: '#2F3640', width: 0.3 }),
    ),
    drawBothSides((side) =>
      frame.drawLineAcross(x + side * 0.8, TRACK_SPAN, { color: '#DDE2E8', width: 0.12 }),
    ),
    ...(lights
      ? [near, far].map((half) => drawStopLine(frame, half, x - half.sign * RAILWAY_STOP_DISTANCE))
      : []),
  ].join('');
}

/** Returns 0 for raised barriers and 1 for lowered ones. */
export function getBarrierClosure({ state }: RailwaySpec, time: number): number {
  const entry = getScheduleEntry(state, time);
  const previousEntry = state[Math.max(0, state.indexOf(entry) - 1)];
  const [start, end] = [previousEntry, entry].map(({ value }) => (value === 'closed' ? 1 : 0));
  return start + (end - start) * smoothStep((time - entry.time) / BARRIER_TRAVEL_SECONDS);
}

export function drawBarriers(
  frame: RoadFrame,
  { near, far }: CrossSection,
  railway: RailwaySpec,
  time: number,
): string {
  if (railway.barriers === 'none') {
    return '';
  }
  return [near, far]
    .flatMap((half) => {
      const x = railway.x - half.sign * BARRIER_DISTANCE;
      const reach = railway.barriers === 'full' ? near.kerb + far.kerb : half.kerb;
      const span: Interval = [
        half.sign * (half.kerb + 1.1),
        half.sign * (half.kerb - reach * getBarrierClosure(railway, time)),
      ];
      return [
        frame.drawLineAcross(x, span, { color: INK, width: 0.62 }),
        frame.drawLineAcross(x, span, { color: '#FFD21F', width: 0.46 }),
        frame.drawLineAcross(x, span, { color: '#E3242B', width: 0.46, dashes: '0.75 0.75' }),
        frame.drawMarkup(drawRect(0, 0, 1, 1, INK, 0.2, { stroke: WHITE, 'stroke-width': 0.1 }), {
          x,
          y: span[0],
        }),
      ];
    })
    .join('');
}
