import { getOption, runWithContext } from '../content/errors';
import { ASPECT_RATIO } from '../drawing/shapes';
import type { Box } from '../geometry/box';
import { createCarPark, createYard } from './layouts/car-park';
import { createJunction } from './layouts/junction';
import type { Layout } from './layouts/layout';
import { createRoad } from './layouts/road';
import { createRoundabout } from './layouts/roundabout';
import { RoadUser } from './motion/road-user';
import type { Stage } from './motion/spots';
import { PALETTES, type Palette } from './palette';
import type { SceneSpec } from './schema/scene';

/** Width of a picture on a phone, in points. */
const PHONE_PICTURE_WIDTH = 358;

export interface Scene extends Stage {
  scenerySeed: string;
  spec: SceneSpec;
  palette: Palette;
  /** Metres per point on a phone. Signs and labels keep their size in points at every zoom. */
  pointSize: number;
  roadUsers: RoadUser[];
}

function createLayout(scene: SceneSpec): Layout {
  const { layout } = scene;
  switch (layout.type) {
    case 'crossroads':
    case 'tJunction':
      return createJunction(layout, scene);
    case 'roundabout':
      return createRoundabout(layout, scene);
    case 'street':
    case 'countryRoad':
    case 'motorway':
      return createRoad(layout, scene);
    case 'carPark':
      return createCarPark(layout);
    case 'yard':
      return createYard();
  }
}

export function createScene(scenerySeed: string, spec: SceneSpec): Scene {
  const layout = runWithContext('layout', () => createLayout(spec));
  const { x, y, width } = { ...layout.view, ...spec.view };
  const stage: Stage = {
    layout,
    view: { x, y, angle: 0, length: width, width: width / ASPECT_RATIO },
  };
  const parkedCars = (layout.parkedCars ?? []).map(
    (car, index) => [`parked-${index + 1}`, car] as const,
  );
  const roadUsers = [...parkedCars, ...Object.entries(spec.roadUsers)].map(([id, userSpec]) =>
    runWithContext(`roadUsers.${id}`, () => new RoadUser(id, userSpec, stage)),
  );
  return {
    ...stage,
    scenerySeed,
    spec,
    roadUsers,
    palette: PALETTES[spec.weather],
    pointSize: width / PHONE_PICTURE_WIDTH,
  };
}

export function getRoadUser(scene: Scene, id: string): RoadUser {
  return getOption(
    Object.fromEntries(scene.roadUsers.map((user) => [user.id, user])),
    id,
    'road user',
  );
}

/** Returns the visible rectangle. A following camera keeps its road user at the same x on screen. */
export function getView(scene: Scene, time: number): Box {
  const { follow } = scene.spec.view;
  if (!follow) {
    return scene.view;
  }
  const user = getRoadUser(scene, follow);
  return { ...scene.view, x: scene.view.x + user.getBody(time).x - user.getBody(0).x };
}
