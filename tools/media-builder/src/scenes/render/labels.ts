import { BADGE_HEIGHT } from '../../drawing/glyphs';
import { getBoxGap, type Box } from '../../geometry/box';
import { getDistance, movePose, type Point } from '../../geometry/vector';
import { listBoxes, type RoadUser } from '../motion/road-user';
import { ROAD_USER_TYPES } from '../road-user-types';
import { getView, type Scene } from '../scene';
import { listAnnotationPoints } from './annotations';
import { sampleRoute } from './routes';

/** Positions of labels in their road users' frames: x is forward and y is to the right. */
export type LabelOffsets = Map<RoadUser, Point>;

/** Returns the possible offsets in order of preference. A long vehicle carries its label. */
function listCandidates(user: RoadUser, radius: number): Point[] {
  const { length, width } = ROAD_USER_TYPES[user.spec.type];
  if (length > 8) {
    return [{ x: length / 2 - 4.2, y: 0 }];
  }
  const [x, y] = [length / 2 + radius * 1.35, width / 2 + radius * 1.45];
  return [
    { x: -x, y: 0 },
    { x: 0, y },
    { x: 0, y: -y },
    { x: -x * 0.9, y: y * 0.9 },
    { x: -x * 0.9, y: -y * 0.9 },
    { x, y: 0 },
  ];
}

/** Chooses for each label the one offset that covers the least at all of `times`. */
export function chooseLabelOffsets(scene: Scene, postBoxes: Box[], times: number[]): LabelOffsets {
  const { roadUsers, pointSize } = scene;
  const radius = (BADGE_HEIGHT / 2) * pointSize;
  const offsets: LabelOffsets = new Map();
  const snapshots = times.map((time) => {
    const view = getView(scene, time);
    const routePoints =
      time === 0 ? roadUsers.flatMap((user) => sampleRoute(user, time, view, pointSize)) : [];
    const boxes = [...postBoxes, ...roadUsers.flatMap((user) => listBoxes(user.getState(time)))];
    return { time, view, boxes, points: [...routePoints, ...listAnnotationPoints(scene, time)] };
  });
  const getCost = (user: RoadUser, offset: Point): number => {
    let cost = 0;
    for (const { time, view, boxes, points } of snapshots) {
      const body = user.getBody(time);
      if (getBoxGap(view, body) > 0) {
        continue;
      }
      const centre = movePose(body, offset.x, offset.y);
      cost += 2 * Math.max(0, getBoxGap(view, centre) + radius * 1.1);
      for (const box of boxes) {
        cost += Math.max(0, radius * 1.3 - getBoxGap(box, centre));
      }
      for (const point of points) {
        cost += Math.max(0, radius * 1.2 - getDistance(point, centre)) / 2;
      }
    }
    return cost;
  };
  for (const user of roadUsers.filter(({ label }) => label)) {
    const candidates = listCandidates(user, radius);
    const costs = candidates.map((offset) => getCost(user, offset));
    const offset = candidates[costs.indexOf(Math.min(...costs))];
    offsets.set(user, offset);
    for (const { time, boxes } of snapshots) {
      boxes.push({
        ...movePose(user.getBody(time), offset.x, offset.y),
        length: 2 * radius,
        width: 2 * radius,
      });
    }
  }
  return offsets;
}
