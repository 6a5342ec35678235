import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from './run-command';
import { CONTENT_DIRECTORY, loadCourse, type Course } from '../content/course';
import { collectError } from '../content/errors';
import { Library } from '../content/library';
import {
  findExerciseDefects,
  findFilmDefects,
  findPictureDefects,
  findUnusedMedia,
} from '../content/validation';
import { loadRounds } from '../games/priority';
import { renderContactSheets, type Tile } from '../preview/contact-sheet';
import { createFilmTiles, createPictureTile } from '../preview/tiles';
import { describeTiming } from '../scenes/checks';

const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, 'preview');
const USAGE =
  'Usage: npm run media:preview -- [--grid] <chapter key | picture reference | films/<key> | games>...';

/** Returns the pictures that a chapter uses or defines, except plain signs, and then its films. */
function listChapterReferences(course: Course, chapterKey: string): string[] {
  const listOwnKeys = (items: Map<string, { chapterKey: string }>): string[] =>
    [...items].filter(([, item]) => item.chapterKey === chapterKey).map(([key]) => key);
  const used = course.pictureUses
    .filter((use) => use.chapterKey === chapterKey && !use.file.endsWith('films.yaml'))
    .map(({ reference }) => reference);
  const isUnused = (reference: string): boolean =>
    !course.pictureUses.some((use) => use.reference.split('@')[0] === reference);
  return [
    ...used.filter((reference) => !reference.startsWith('signs/')),
    ...listOwnKeys(course.scenes)
      .map((key) => `scenes/${key}`)
      .filter(isUnused),
    ...listOwnKeys(course.diagrams).map((key) => `diagrams/${key}`),
    ...listOwnKeys(course.films).map((key) => `films/${key}`),
  ];
}

function createTiles(
  library: Library,
  reference: string,
  showsGrid: boolean,
  defects: string[],
): Tile[] {
  if (reference === 'games') {
    return loadRounds(CONTENT_DIRECTORY).map(({ key, order, renderer }) => ({
      caption: `${key}: ${order.join(' ')}`,
      document: renderer.renderStill(0),
    }));
  }
  if (!reference.startsWith('films/')) {
    defects.push(...findPictureDefects(library, reference));
    return [createPictureTile(library, reference, showsGrid)];
  }
  const film = library.course.films.get(reference.slice('films/'.length));
  if (!film) {
    throw new Error(`unknown film "${reference}"`);
  }
  const { scene } = library.getRenderer(film.scene);
  const timings = scene.roadUsers
    .filter((user) => !user.isParked)
    .map((user) => describeTiming(scene, user, film.durationSec));
  console.log([`${reference} (${film.durationSec} s)`, ...timings].join('\n  '));
  defects.push(...findFilmDefects(library, film));
  return [
    { ...createPictureTile(library, `scenes/${film.scene}`, showsGrid), caption: reference },
    ...createFilmTiles(library, film, showsGrid),
  ];
}

function checkChapter(library: Library, chapterKey: string, defects: string[]): void {
  const { course } = library;
  defects.push(
    ...findUnusedMedia(course).filter((defect) => defect.startsWith(`chapters/${chapterKey}/`)),
  );
  for (const exercise of course.exercises.filter(
    (candidate) => candidate.chapterKey === chapterKey,
  )) {
    collectError(defects, () => defects.push(...findExerciseDefects(library, exercise)));
  }
  for (const { reference } of course.pictureUses.filter((use) =>
    use.reference.startsWith('signs/'),
  )) {
    collectError(defects, () => library.renderPicture(reference));
  }
}

await runCommand(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { grid: { type: 'boolean', default: false } },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const course = loadCourse(CONTENT_DIRECTORY, positionals);
  const library = new Library(course);
  const defects = [...course.errors];
  const isChapterKey = (argument: string): boolean => course.chapterKeys.includes(argument);
  const references = new Set(
    positionals.flatMap((argument) =>
      isChapterKey(argument) ? listChapterReferences(course, argument) : argument,
    ),
  );
  const tiles = [...references].flatMap(
    (reference) =>
      collectError(defects, () => createTiles(library, reference, values.grid, defects)) ?? [],
  );
  for (const chapterKey of positionals.filter(isChapterKey)) {
    checkChapter(library, chapterKey, defects);
  }

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, sheet] of renderContactSheets(tiles).entries()) {
    const file = path.join(OUTPUT_DIRECTORY, `sheet-${index + 1}.png`);
    writeFileSync(file, sheet);
    console.log(file);
  }
  if (defects.length > 0) {
    throw new Error([...new Set(defects)].join('\n'));
  }
});
