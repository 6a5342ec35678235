import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildPriorityGame } from '../games/priority';
import { listTapAreas, type TapArea } from '../scenes/tap-areas';
import { buildSignImages } from '../signs';
import { loadCourse } from './course';
import { collectError, runWithContext } from './errors';
import { Library } from './library';
import { findExerciseDefects, findUnusedMedia } from './validation';

/** Returns the build's files by relative path. Throws one error that lists all invalid content. */
export function buildMedia(contentDirectory: string): Map<string, string> {
  const course = loadCourse(contentDirectory);
  const library = new Library(course);
  if (course.errors.length > 0) {throw new Error(course.errors.join('\n'));}

  const errors = findUnusedMedia(course);
  const pictures = buildSignImages(contentDirectory);
  for (const { reference, file } of course.pictureUses) {
    if (pictures.has(reference)) {continue;}
    collectError(errors, () => pictures.set(reference, runWithContext(file, () => library.renderPicture(reference))));
  }
  const game = collectError(errors, () => buildPriorityGame(contentDirectory));
  if (!game || errors.length > 0) {throw new Error(errors.join('\n'));}

  const tapAreas: Record<string, TapArea[]> = {};
  for (const exercise of course.exercises) {
    const { scene } = exercise;
    if (scene) {tapAreas[scene] = runWithContext(`scenes/${scene}`, () => listTapAreas(library.getRenderer(scene).scene));}
    errors.push(...findExerciseDefects(library, exercise));
  }
  if (errors.length > 0) {throw new Error(errors.join('\n'));}

  return new Map([
    ...[...pictures, ...game.pictures].map(([reference, document]) => [`${reference}.svg`, document] as const),
    ['tap-areas.json', JSON.stringify(tapAreas)],
    ['priority-rounds.json', JSON.stringify(game.rounds)],
  ]);
}

/** Makes `outputDirectory` hold exactly `files`, and leaves unchanged ones untouched. */
export function writeOutput(outputDirectory: string, files: Map<string, string>): void {
  for (const [name, content] of files) {
    const file = path.join(outputDirectory, name);
    if (existsSync(file) && readFileSync(file, 'utf8') === content) {continue;}
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
  }
  const expectedFiles = new Set([...files.keys()].map((name) => path.join(outputDirectory, name)));
  for (const entry of readdirSync(outputDirectory, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    if (entry.isFile() && !expectedFiles.has(file)) {rmSync(file);}
  }
}
