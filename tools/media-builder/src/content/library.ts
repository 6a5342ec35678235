import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Course } from './course';
import { collectError, runWithContext } from './errors';
import { isMapping, parseInput } from './yaml';
import { compileDiagram } from '../diagrams/compile';
import { MAX_SCENE_SECONDS } from '../scenes/motion/plan';
import type { Signposts } from '../scenes/render/posts';
import { SceneRenderer } from '../scenes/render/renderer';
import { createScene } from '../scenes/scene';
import { sceneSchema } from '../scenes/schema/scene';
import { renderSign } from '../signs';
import { loadSignposts } from '../signs/signposts/load';
import { serializeDrawing } from '../svg/drawing';

export interface PictureReference {
  kind: string;
  key: string;
  time: number;
}

export function parseReference(reference: string): PictureReference {
  const match = /^(signs|signposts|diagrams)\/([\w.-]+)$/.exec(reference) ?? /^(scenes)\/([\w-]+)(?:@(\d+(?:\.\d+)?))?$/.exec(reference);
  if (!match) {throw new Error(`"${reference}" is not a picture reference`);}
  const time = Number(match[3] ?? 0);
  if (time > MAX_SCENE_SECONDS) {throw new Error(`"${reference}" is later than a scene's ${MAX_SCENE_SECONDS} seconds`);}
  return { kind: match[1], key: match[2], time };
}

/** Merges mappings down to a road user's fields; deeper values, such as schedules, are replaced. */
function mergeInputs(base: unknown, override: unknown, depth = 3): unknown {
  if (depth === 0 || !isMapping(base) || !isMapping(override)) {return override;}
  const merged = { ...base };
  for (const [key, value] of Object.entries(override)) {merged[key] = mergeInputs(base[key], value, depth - 1);}
  return merged;
}

function getItem<Item>(items: ReadonlyMap<string, Item>, key: string, noun: string): Item {
  const item = items.get(key);
  if (!item) {throw new Error(`unknown ${noun} "${key}"`);}
  return item;
}

/** Renders the course's pictures on demand. */
export class Library {
  private readonly signposts: Signposts;
  /** Only one renderer is kept, since each holds its road users' whole timelines. */
  private latest?: { sceneKey: string; renderer: SceneRenderer };

  constructor(readonly course: Course) {
    this.signposts = collectError(course.errors, () => loadSignposts(course.directory)) ?? new Map();
  }

  getRenderer(sceneKey: string): SceneRenderer {
 if (this.latest?.sceneKey === sceneKey) { return this.latest.renderer; }
    const { file } = getItem(this.course.scenes, sceneKey, 'scene');
    const renderer =
      runWithContext(`${file}: ${sceneKey}`, () => {
        const { baseKey, input } = this.resolveScene(sceneKey, []);
        return new SceneRenderer(createScene(baseKey, parseInput(sceneSchema, input)), this.signposts);
      });
    this.latest = { sceneKey, renderer };
    return renderer;
  }

  renderPicture(reference: string): string {
    const { kind, key, time } = parseReference(reference);
    if (kind === 'signs') {return serializeDrawing(renderSign(key));}
    if (kind === 'signposts') {return serializeDrawing(getItem(this.signposts, key, 'signpost'));}
    if (kind === 'scenes') {
      const renderer = this.getRenderer(key);
      return runWithContext(reference, () => renderer.renderStill(time));
    }
    const { file } = getItem(this.course.diagrams, key, 'diagram');
    return runWithContext(file, () => compileDiagram(readFileSync(path.join(this.course.directory, file), 'utf8')));
  }

  /** Returns the scene as written, merged with the scenes that it extends. */
  getSceneInput(key: string): unknown {
    return this.resolveScene(key, []).input;
  }

  /** `baseKey` is the first scene of the `extends` chain, whose scenery all of them share. */
  private resolveScene(key: string, descendantKeys: string[]): { baseKey: string; input: unknown } {
    if (descendantKeys.includes(key)) {throw new Error(`extends: scene "${key}" extends itself`);}
    const { input } = getItem(this.course.scenes, key, 'scene');
    if (!isMapping(input) || typeof input.extends !== 'string') {return { baseKey: key, input };}
    const { extends: parentKey, ...override } = input;
    const parent = this.resolveScene(parentKey, [...descendantKeys, key]);
    return { baseKey: parent.baseKey, input: mergeInputs(parent.input, override) };
  }
}
