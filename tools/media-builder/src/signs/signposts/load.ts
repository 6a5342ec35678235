import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { renderSignpost } from './render';
import { parseSignpostFile, parseSignpostItem } from './schema';
import { runWithContext } from '../../content/errors';
import type { Drawing } from '../../svg/drawing';

function listSignpostFiles(contentDirectory: string): string[] {
  const chaptersDirectory = path.join(contentDirectory, 'chapters');
  const chapterKeys = existsSync(chaptersDirectory) ? readdirSync(chaptersDirectory) : [];
  return chapterKeys
    .map((key) => path.join(chaptersDirectory, key, 'signposts.yaml'))
    .filter((file) => existsSync(file));
}

/** Returns the drawings of all chapters' signposts by key. */
export function loadSignposts(contentDirectory: string): Map<string, Drawing> {
  const drawings = new Map<string, Drawing>();
  for (const file of listSignpostFiles(contentDirectory)) {
    const signposts = runWithContext(file, () =>
      parseSignpostFile(parse(readFileSync(file, 'utf8'))),
    );
    for (const { key, items } of signposts) {
      const location = `${file}: signpost "${key}"`;
      if (drawings.has(key)) {
        throw new Error(`${location}: duplicate key.`);
      }
      drawings.set(
        key,
        runWithContext(location, () => renderSignpost(items.map(parseSignpostItem))),
      );
    }
  }
  return drawings;
}
