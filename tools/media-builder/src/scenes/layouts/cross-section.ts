import { getOption } from '../../content/errors';
import { ROAD_USER_TYPES, type RoadUserType } from '../road-user-types';
import type { CrossSectionSpec, Setting } from '../schema/layout';
import type { Lane } from '../schema/road-user';

export const CYCLE_LANE_WIDTH = 1.7;
export const CYCLE_PATH_WIDTH = 2.4;
/** Distance from the kerb to the middle of a cycle path. */
export const CYCLE_PATH_OFFSET = 3;
export const PARKING_WIDTH = 2.5;
const SHOULDER_WIDTH = 2.6;
const NARROW_SHOULDER_WIDTH = 0.6;
const MEDIAN_WIDTH = 1.6;

export interface CrossSectionOptions extends CrossSectionSpec {
  setting: Setting;
  cyclePath?: boolean;
  driveway?: boolean;
  hasParking?: [near: boolean, far: boolean];
}

/** One direction's half of a road. Distances are metres from the road's axis. */
export interface RoadHalf {
  /** 1 for the half at positive y, whose traffic drives towards positive x; otherwise -1. */
  sign: number;
  /** Middles of the lanes, from the driver's left to right. */
  laneCentres: number[];
  innerEdge: number;
  laneEdge: number;
  kerb: number;
  outerEdge: number;
  hasParking: boolean;
}

export interface CrossSection {
  options: CrossSectionOptions;
  isUrban: boolean;
  laneWidth: number;
  near: RoadHalf;
  far: RoadHalf;
}

export function createCrossSection(options: CrossSectionOptions): CrossSection {
  const { lanes = 1, laneWidth = 3.5, hasParking = [false, false] } = options;
  const laneCounts = typeof lanes === 'number' ? [lanes, lanes] : lanes;
  const totalWidth = (laneCounts[0] + laneCounts[1]) * laneWidth;
  if (totalWidth === 0) {
    throw new Error('lanes: expected at least one lane');
  }
  const isUrban = options.setting === 'town' || options.setting === 'city';
  const medianWidth =
    options.centreLine === 'barrier' || options.centreLine === 'median' ? MEDIAN_WIDTH : 0;
  const minimumShoulder = isUrban || options.gravel ? 0 : NARROW_SHOULDER_WIDTH;
  const edgeWidth =
    (options.shoulder ? SHOULDER_WIDTH : minimumShoulder) +
    (options.cycleLane ? CYCLE_LANE_WIDTH : 0);
  const borderWidth = isUrban && !options.driveway ? 2.2 : 0.7;

  const [near, far] = laneCounts.map((laneCount, index): RoadHalf => {
    const laneEdge = laneCounts.includes(0)
      ? totalWidth / 2
      : medianWidth / 2 + laneCount * laneWidth;
    const innerEdge = laneEdge - laneCount * laneWidth;
    const kerb = laneEdge + edgeWidth + (hasParking[index] ? PARKING_WIDTH : 0);
    return {
      sign: index === 0 ? 1 : -1,
      laneCentres: Array.from(
        { length: laneCount },
        (_, laneIndex) => innerEdge + (laneIndex + 0.5) * laneWidth,
      ),
      innerEdge,
      laneEdge,
      kerb,
      outerEdge: kerb + (options.cyclePath ? 7 : borderWidth),
      hasParking: hasParking[index],
    };
  });
  return { options, isUrban, laneWidth, near, far };
}

/** Returns the same road as traffic in the other direction sees it. */
export function reverseCrossSection(section: CrossSection): CrossSection {
  return { ...section, near: section.far, far: section.near };
}

function listRoadsideLanes(
  { options, isUrban }: CrossSection,
  half: RoadHalf,
  width: number,
): Record<string, number | undefined> {
  return {
    edge: half.laneEdge - width / 2 - 0.2,
    kerb: half.kerb - width / 2 - 0.15,
    roadside: half.kerb,
    verge: half.outerEdge + width / 2 + 0.3,
    shoulder: options.shoulder || !isUrban ? (half.laneEdge + half.kerb) / 2 : undefined,
    cycleLane: options.cycleLane ? half.laneEdge + CYCLE_LANE_WIDTH / 2 : undefined,
    cyclePath: options.cyclePath ? half.kerb + CYCLE_PATH_OFFSET : undefined,
    parking: half.hasParking ? half.kerb - PARKING_WIDTH / 2 : undefined,
    pavement: isUrban ? half.outerEdge - 1.1 : undefined,
  };
}

/** Returns how many metres to the right of the road's axis a road user in `lane` travels. */
export function getLaneOffset(section: CrossSection, lane: Lane, type: RoadUserType): number {
  if (typeof lane === 'number') {
    return lane;
  }
  const { near, far, options } = section;
  const { width } = ROAD_USER_TYPES[type];
  const offsets: Record<string, number | undefined> = {
    right: near.laneCentres.at(-1),
    middle: near.laneCentres.length === 3 ? near.laneCentres[1] : undefined,
    left: near.laneCentres.at(0),
    bus: options.busLane ? near.laneCentres.at(-1) : undefined,
    centre: near.innerEdge + width / 2 + 0.3,
    oncoming: far.laneCentres.length > 0 ? -far.laneCentres[0] : undefined,
    ...listRoadsideLanes(section, near, width),
  };
  for (const [name, offset] of Object.entries(listRoadsideLanes(section, far, width))) {
    if (offset !== undefined) {
      offsets[`far${name[0].toUpperCase()}${name.slice(1)}`] = -offset;
    }
  }
  return getOption(offsets, lane, 'lane');
}

export function getDefaultLane({ options, isUrban, near }: CrossSection, type: RoadUserType): Lane {
  const { group } = ROAD_USER_TYPES[type];
  if (type === 'horseRider') {
    return 'kerb';
  }
  if (group === 'foot') {
    return isUrban ? 'pavement' : 'farShoulder';
  }
  if (group === 'rail') {
    return 'left';
  }
  if (group === 'cycle') {
    if (options.cyclePath) {
      return 'cyclePath';
    }
    if (options.cycleLane) {
      return 'cycleLane';
    }
    return near.hasParking ? 'edge' : 'kerb';
  }
  if (options.busLane && type !== 'bus') {
    return near.laneCentres.length === 3 ? 'middle' : 'left';
  }
  return 'right';
}
