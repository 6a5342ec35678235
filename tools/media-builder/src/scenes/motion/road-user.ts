import { Plan } from './plan';
import type { Stage } from './spots';
import { simulateTimeline, TICKS_PER_SECOND, type Tick } from './timeline';
import { COLORS, type ColorName } from '../../drawing/colors';
import { createRandom, pickItem } from '../../drawing/random';
import type { Box } from '../../geometry/box';
import { locateSegment } from '../../geometry/polyline';
import { getAngle, interpolatePose, movePose, type Pose } from '../../geometry/vector';
import type { Side } from '../layouts/layout';
import {
  ROAD_USER_TYPES,
  TRAILER_TYPES,
  type RoadUserType,
  type TrailerType,
} from '../road-user-types';
import { getScheduleEntry } from '../schema/common';
import type { RoadUserSpec } from '../schema/road-user';

const LABEL_COLORS: Partial<Record<string, ColorName>> = {
  A: 'yellow',
  B: 'blue',
  C: 'red',
  D: 'green',
  E: 'purple',
};
const TYPE_COLORS: Partial<Record<RoadUserType, ColorName>> = {
  bus: 'red',
  tram: 'blue',
  train: 'red',
  tractor: 'green',
  snowplough: 'orange',
};

export interface RoadUserState extends Tick {
  body: Box;
  trailer?: Box;
  indicator: Side | 'hazard' | 'off';
  isReversing: boolean;
}

export function listBoxes({ body, trailer }: RoadUserState): Box[] {
  return trailer ? [body, trailer] : [body];
}

function chooseColor(id: string, { color, type }: RoadUserSpec): string {
  const candidates: ColorName[] =
    ROAD_USER_TYPES[type].width < 1.8
      ? ['orange', 'purple', 'red']
      : ['white', 'silver', 'grey', 'beige'];
  return COLORS[
    color ?? LABEL_COLORS[id] ?? TYPE_COLORS[type] ?? pickItem(createRandom(id), candidates)
  ];
}

/** Returns the trailer's pose for each pose of the towing vehicle: its axle moves towards the hitch. */
function traceTrailer(poses: Pose[], vehicleLength: number, type: TrailerType): Pose[] {
  const { hitchInset, axleDistance, centreDistance } = TRAILER_TYPES[type];
  let axle = movePose(poses[0], hitchInset - vehicleLength / 2 - axleDistance);
  return poses.map((pose) => {
    const hitch = movePose(pose, hitchInset - vehicleLength / 2);
    hitch.angle = getAngle(axle, hitch);
    axle = movePose(hitch, -axleDistance);
    return movePose(hitch, -centreDistance);
  });
}

/** A road user whose position, in picture coordinates, is known at every moment. */
export class RoadUser {
  readonly label: string | null;
  readonly color: string;
  readonly trailerType?: TrailerType;
  readonly plan: Plan;
  private readonly trailerPoses: Pose[] = [];
  private readonly ticks: Tick[];

  constructor(
    readonly id: string,
    readonly spec: RoadUserSpec,
    private readonly stage: Stage,
  ) {
    this.label = /^[A-Z]$/.test(id) ? id : null;
    this.color = chooseColor(id, spec);
    this.trailerType = spec.type === 'semiTruck' ? 'semi' : spec.trailer;
    this.plan = new Plan(spec, stage);
    this.ticks = simulateTimeline(this.plan, spec.start, spec.start === 0 || this.startsOutside);
    if (this.trailerType) {
      const { leadIn, path } = this.plan;
      const poses = [...leadIn, ...path.samples].map((pose) => stage.layout.frame.mapPose(pose));
      this.trailerPoses = traceTrailer(
        poses,
        ROAD_USER_TYPES[spec.type].length,
        this.trailerType,
      ).slice(leadIn.length);
    }
  }

  get startsOutside(): boolean {
    return typeof this.spec.at === 'string' && this.spec.at.startsWith('outside');
  }

  get isParked(): boolean {
    return this.plan.speedChanges.every(({ speed }) => speed === 0);
  }

  getPose(distance: number): Pose {
    const { samples, distances } = this.plan.path;
    const { index, fraction } = locateSegment(distances, distance);
    return this.stage.layout.frame.mapPose(
      interpolatePose(samples[index], samples[index + 1], fraction),
    );
  }

  private getTick(time: number): Tick {
    return this.ticks[Math.min(this.ticks.length - 1, Math.round(time * TICKS_PER_SECOND))];
  }

  getBody(time: number): Box {
    const { x, y, angle } = this.getPose(this.getTick(time).distance);
    const { length, width } = ROAD_USER_TYPES[this.spec.type];
    return { x, y, angle, length, width };
  }

  getState(time: number): RoadUserState {
    const tick = this.getTick(time);
    const { samples, distances, indicators } = this.plan.path;
    const { index, fraction } = locateSegment(distances, tick.distance);
    const indicator = getScheduleEntry(this.spec.indicator, time).value;
    const brakeLights = getScheduleEntry(this.spec.brakeLights, time).value;
    const activeRange = indicators.find(
      ({ start, end }) => tick.distance >= start && tick.distance <= end,
    );
    const isAboutToMove = time >= this.spec.start - 2 || this.spec.to !== undefined;
    const automaticIndicator = isAboutToMove && activeRange ? activeRange.side : 'off';
    return {
      distance: tick.distance,
      speed: tick.speed,
      body: this.getBody(time),
      trailer: this.trailerType && {
        ...TRAILER_TYPES[this.trailerType],
        ...interpolatePose(this.trailerPoses[index], this.trailerPoses[index + 1], fraction),
      },
      indicator: indicator === 'auto' ? automaticIndicator : indicator,
      isBraking: brakeLights === 'auto' ? tick.isBraking : brakeLights === 'on',
      isReversing: samples[index + 1].isReversing,
    };
  }
}
