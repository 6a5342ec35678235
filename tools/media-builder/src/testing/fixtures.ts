import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';

import { stringify } from 'yaml';

import { parseInput } from '../content/yaml';
import { createScene, type Scene } from '../scenes/scene';
import { sceneSchema } from '../scenes/schema/scene';

export function createTestScene(input: unknown): Scene {
  return createScene('test', parseInput(sceneSchema, input));
}

/** Creates a temporary content directory with one chapter, `demo`. Objects are written as YAML. */
export function createContentDirectory(
  context: TestContext,
  files: Record<string, unknown>,
): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'media-builder-'));
  context.after(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(directory, 'chapters', 'demo', name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, typeof content === 'string' ? content : stringify(content));
  }
  return directory;
}
