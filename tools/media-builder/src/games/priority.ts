import path from 'node:path';

import { z } from 'zod';

import { listDirectory } from '../content/course';
import { runWithContext } from '../content/errors';
import { parseInput, readYamlFile } from '../content/yaml';
import { drawDocument, transformMarkup } from '../drawing/shapes';
import { getBoxGap } from '../geometry/box';
import { getAngleDifference, sampleRange, type Point } from '../geometry/vector';
import type { RoadUser } from '../scenes/motion/road-user';
import { SceneRenderer } from '../scenes/render/renderer';
import { drawActor, drawLamps, type Actor } from '../scenes/render/road-users';
import { createScene, type Scene } from '../scenes/scene';
import { sceneSchema } from '../scenes/schema/scene';
import { toPictureFractions } from '../scenes/tap-areas';
import { roundNumber } from '../svg/drawing';

const PATH_SEGMENT_COUNT = 16;
/** Metres around a sprite's body, for its mirrors and indicators. */
const SPRITE_MARGIN = 1.1;
const SPRITE_PIXELS_PER_METRE = 40;

const roundSchema = z.strictObject({
  level: z.int().min(1).max(3),
  order: z.array(z.string()).min(2),
  source: z.string(),
  explanation: z.strictObject({ sv: z.string(), en: z.string() }),
  scene: sceneSchema,
});

export interface Round extends Omit<z.infer<typeof roundSchema>, 'scene'> {
  key: string;
  renderer: SceneRenderer;
}

interface RoundOutput extends Omit<Round, 'renderer'> {
  background: string;
  roadUsers: {
    id: string;
    kind: string;
    label: string | null;
    sprite: string;
    length: number;
    width: number;
    path: PathPoint[];
  }[];
}

interface PathPoint extends Point {
  heading: number;
}

function createRound(key: string, input: unknown): Round {
  const { scene: sceneSpec, ...round } = parseInput(roundSchema, input);
  const scene = createScene(key, sceneSpec);
  const labels = scene.roadUsers.flatMap(({ label }) => label ?? []).sort();
  if (labels.join() !== round.order.toSorted().join()) {
    throw new Error(`order: expected each of ${labels.join(', ')} once`);
  }
  if (scene.roadUsers.some((user) => user.trailerType)) {
    throw new Error('a sprite is rigid, so a round cannot have a trailer');
  }
  return { key, ...round, renderer: new SceneRenderer(scene) };
}

export function loadRounds(contentDirectory: string): Round[] {
  return listDirectory(path.join(contentDirectory, 'games'), '.yaml').flatMap((name) =>
    runWithContext(`games/${name}`, () => {
      const inputs = parseInput(
        z.record(z.string(), z.unknown()),
        readYamlFile(path.join(contentDirectory, 'games', name)),
      );
      return Object.entries(inputs).map(([key, input]) =>
        runWithContext(key, () => createRound(key, input)),
      );
    }),
  );
}

/** Returns how far the road user travels until it has left the picture. */
export function getExitDistance({ view }: Scene, user: RoadUser): number {
  const margin = user.getBody(0).length / 2 + SPRITE_MARGIN;
  let distance = 0;
  while (distance < user.plan.path.distance && getBoxGap(view, user.getPose(distance)) < margin) {
    distance += 0.5;
  }
  return distance;
}

function samplePath(scene: Scene, user: RoadUser): PathPoint[] {
  const exitDistance = getExitDistance(scene, user);
  let heading = 0;
  return sampleRange(0, 1, 1 / PATH_SEGMENT_COUNT).map((fraction) => {
    const pose = user.getPose(fraction * exitDistance);
    heading += getAngleDifference(heading, pose.angle + 90);
    return { ...toPictureFractions(scene.view, pose), heading: Math.round(heading) };
  });
}

function renderSprite(user: RoadUser): {
  reference: string;
  document: string;
  length: number;
  width: number;
} {
  const state = user.getState(0);
  const actor: Actor = {
    user,
    lights: 'off',
    state: { ...state, isBraking: false, body: { ...state.body, x: 0, y: 0, angle: -90 } },
  };
  const moment = { time: 0, isFlashOn: true, showsRoutes: false };
  const [length, width] = [state.body.length, state.body.width].map(
    (size) => size + 2 * SPRITE_MARGIN,
  );
  const [pixelHeight, pixelWidth] = [length, width].map((size) =>
    Math.round(size * SPRITE_PIXELS_PER_METRE),
  );
  const body = transformMarkup(
    drawActor(actor, moment) + drawLamps(actor, moment),
    { x: pixelWidth / 2, y: pixelHeight / 2 },
    SPRITE_PIXELS_PER_METRE,
  );
  const name = [
    user.spec.type,
    user.color.slice(1),
    state.indicator,
    ...(user.spec.beacon ? [] : ['unlit']),
  ]
    .join('-')
    .toLowerCase();
  return {
    reference: `games/sprite-${name}`,
    document: drawDocument(body, pixelWidth, pixelHeight),
    length,
    width,
  };
}

/** Returns the rounds of "Who drives first" and their pictures by reference. */
export function buildPriorityGame(contentDirectory: string): {
  rounds: RoundOutput[];
  pictures: Map<string, string>;
} {
  const pictures = new Map<string, string>();
  const rounds = loadRounds(contentDirectory).map(({ renderer, ...round }) => {
    const { scene } = renderer;
    const background = `games/${round.key}`;
    pictures.set(background, renderer.renderGameBackground());
    const roadUsers = scene.roadUsers
      .filter((user) => user.label)
      .map((user) => {
        const sprite = renderSprite(user);
        pictures.set(sprite.reference, sprite.document);
        const [length, width] = [sprite.length, sprite.width].map((size) =>
          roundNumber(size / scene.view.length, 3),
        );
        return {
          id: user.id,
          kind: user.spec.type,
          label: user.label,
          sprite: sprite.reference,
          length,
          width,
          path: samplePath(scene, user),
        };
      });
    return { ...round, background, roadUsers };
  });
  return { rounds, pictures };
}
