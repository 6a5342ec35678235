import type { Moment } from './moment';
import { drawRailwaySignal, drawSignal } from './signals';
import { runWithContext } from '../../content/errors';
import { INK, WHITE } from '../../drawing/colors';
import { drawRect, fillPath, formatPolygon, transformMarkup } from '../../drawing/shapes';
import { areBoxesOverlapping, type Box } from '../../geometry/box';
import { clamp, getAngle, movePose, type Point, type Pose } from '../../geometry/vector';
import { renderSign } from '../../signs';
import type { Drawing } from '../../svg/drawing';
import { resolveSpot } from '../motion/spots';
import type { Scene } from '../scene';
import type { PostSpec } from '../schema/scene';

/** Points on a phone per unit of a sign's drawing. */
const SIGN_SCALE = 0.3;
const CARD_PADDING = 9;
const ITEM_GAP = 5;
const MAX_ITEM_WIDTH = 190;
const POINTER_LENGTH = 9;

type PostItem = (moment: Moment) => Drawing;

/** Signs and signals on a card, whose pointer touches the side of the road that they govern. */
export interface Post {
  box: Box;
  pointerTip: Point;
  items: PostItem[];
}

export type Signposts = ReadonlyMap<string, Drawing>;

function createSignItem(reference: string, signposts: Signposts): PostItem {
  const drawing = reference.startsWith('signposts/')
    ? signposts.get(reference.slice('signposts/'.length))
    : renderSign(reference);
  if (!drawing) {
    throw new Error(`unknown signpost "${reference}"`);
  }
  return () => drawing;
}

function stackItems(items: PostItem[], moment: Moment): Drawing {
  const drawings = items.map((drawItem) => drawItem(moment));
  const width =
    Math.min(MAX_ITEM_WIDTH, Math.max(...drawings.map((drawing) => drawing.width))) +
    2 * CARD_PADDING;
  let y = CARD_PADDING;
  let body = '';
  for (const drawing of drawings) {
    const scale = Math.min(1, MAX_ITEM_WIDTH / drawing.width);
    body += transformMarkup(drawing.body, { x: (width - drawing.width * scale) / 2, y }, scale);
    y += drawing.height * scale + ITEM_GAP;
  }
  return { width, height: y - ITEM_GAP + CARD_PADDING, body };
}

/** Returns the point at the side of the road, with an angle that points away from the road. */
function locatePost(scene: Scene, spec: PostSpec): Pose {
  const { layout } = scene;
  const lane = spec.side === 'left' ? 'farRoadside' : 'roadside';
  const route =
    layout.getRoadside?.(spec.for, lane, spec.exit ?? false) ??
    layout.getRoute({ type: 'car', from: spec.for, lane });
  const at = spec.at ?? route.defaultPost ?? route.defaultStart;
  const pose =
    typeof at === 'object'
      ? { ...at, angle: route.line.getPose(0).angle }
      : route.line.getPose(resolveSpot(at, route, 0, scene));
  return layout.frame.mapPose({ ...pose, angle: pose.angle + (spec.side === 'left' ? -90 : 90) });
}

function placePost(scene: Scene, spec: PostSpec, items: PostItem[], placedPosts: Post[]): Post {
  const { pointSize, view } = scene;
  const foot = locatePost(scene, spec);
  const card = stackItems(items, { time: 0, isFlashOn: true, showsRoutes: false });
  const [length, width] = [card.width, card.height].map((size) => size * SIGN_SCALE * pointSize);
  const outward = movePose({ x: 0, y: 0, angle: foot.angle }, 1);
  const centre = movePose(
    foot,
    (Math.abs(outward.x) * length + Math.abs(outward.y) * width) / 2 +
      (POINTER_LENGTH - 2) * pointSize,
  );
  const maxShift = (view.width - width) / 2 - 2 * pointSize;
  let box: Box = {
    x: centre.x,
    y: clamp(centre.y, view.y - maxShift, view.y + maxShift),
    angle: 0,
    length,
    width,
  };
  const shiftDirection =
    Math.abs(outward.x) > 0.7 ? Math.sign(outward.x) : Math.sign(centre.x - view.x) || 1;
  const isBlocked = (candidate: Box): boolean =>
    placedPosts.some((post) =>
      areBoxesOverlapping(post.box, { ...candidate, length: length + 4 * pointSize }),
    );
  while (isBlocked(box)) {
    box = { ...box, x: box.x + shiftDirection * pointSize };
  }
  return { box, items, pointerTip: movePose(foot, -2 * pointSize) };
}

function listRailwayItems(
  { spec: { layout } }: Scene,
  signposts: Signposts,
): [PostSpec, PostItem[]][] {
  const railway = 'railway' in layout ? layout.railway : undefined;
  if (!railway) {
    return [];
  }
  const items = [createSignItem('A39', signposts)];
  if (railway.lights) {
    items.push((moment) => drawRailwaySignal(railway, moment));
  }
  return [
    [{ for: 'west' }, items],
    [{ for: 'east' }, items],
  ];
}

/** Signs and signals with the same position share one post. */
export function createPosts(scene: Scene, signposts: Signposts): Post[] {
  const signs = [...(scene.layout.signs ?? []), ...scene.spec.signs];
  const entries: [PostSpec, PostItem[]][] = [
    ...listRailwayItems(scene, signposts),
    ...signs.map((spec): [PostSpec, PostItem[]] => [
      spec,
      spec.sign.map((reference) => createSignItem(reference, signposts)),
    ]),
    ...scene.spec.signals.map((spec): [PostSpec, PostItem[]] => [
      spec,
      [(moment) => drawSignal(spec, moment)],
    ]),
  ];
  const groups = new Map<string, [PostSpec, PostItem[]]>();
  for (const [spec, items] of entries) {
    const position = JSON.stringify([spec.for, spec.at, spec.exit, spec.side]);
    groups.set(position, [spec, [...(groups.get(position)?.[1] ?? []), ...items]]);
  }
  const posts: Post[] = [];
  for (const [spec, items] of groups.values()) {
    posts.push(
      runWithContext(`sign or signal for ${spec.for}`, () => placePost(scene, spec, items, posts)),
    );
  }
  return posts;
}

export function drawPost(
  { box, pointerTip, items }: Post,
  pointSize: number,
  moment: Moment,
): string {
  const base = { x: box.x, y: box.y, angle: getAngle(box, pointerTip) };
  const halfBase = Math.min(box.length, box.width) * 0.42;
  const pointer = formatPolygon([
    pointerTip,
    movePose(base, 0, halfBase),
    movePose(base, 0, -halfBase),
  ]);
  const drawCard = (attributes = {}): string =>
    fillPath(pointer, WHITE, attributes) +
    drawRect(box.x, box.y, box.length, box.width, WHITE, 5 * pointSize, attributes);
  return [
    drawCard({
      stroke: INK,
      'stroke-width': 1.6 * pointSize,
      'stroke-opacity': 0.4,
      'stroke-linejoin': 'round',
    }),
    drawCard(),
    transformMarkup(
      stackItems(items, moment).body,
      { x: box.x - box.length / 2, y: box.y - box.width / 2 },
      SIGN_SCALE * pointSize,
    ),
  ].join('');
}
