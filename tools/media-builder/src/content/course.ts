import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { collectError, runWithContext } from './errors';
import { findStrings, parseInput, readYamlFile } from './yaml';

export const CONTENT_DIRECTORY = path.resolve(import.meta.dirname, '../../../../content');

const keySchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected lower-case words joined by hyphens');
const sceneFileSchema = z.record(keySchema, z.unknown()).default({});
const filmSchema = z.object({ key: keySchema, scene: z.string(), durationSec: z.number().min(8).max(25), captions: z.array(z.object({ at: z.number(), en: z.string() })) });
const exerciseSchema = z.object({ key: z.string(), scene: z.string().optional(), order: z.array(z.string()).default([]), target: z.string().optional() });

/** Where an item is defined; `file` is relative to the content directory. */
interface Origin {
  chapterKey: string;
  file: string;
}

export type Film = Origin & z.infer<typeof filmSchema>;
export type Exercise = Origin & z.infer<typeof exerciseSchema>;

/** The parts of the course that concern media. Files that cannot be read are listed in `errors`. */
export interface Course {
  directory: string;
  chapterKeys: string[];
  scenes: Map<string, Origin & { input: unknown }>;
  diagrams: Map<string, Origin>;
  films: Map<string, Film>;
  exercises: Exercise[];
  pictureUses: (Origin & { reference: string })[];
  usedFilmKeys: Set<string>;
  errors: string[];
}

export function listDirectory(directory: string, extension = ''): string[] {
  return existsSync(directory) ? readdirSync(directory).filter((name) => !name.startsWith('.') && name.endsWith(extension)) : [];
}

function addUnique<Item extends Origin>(items: Map<string, Item>, key: string, item: Item, errors: string[]): void {
  const existingItem = items.get(key);
  if (existingItem) {errors.push(`${item.file}: key "${key}" is already defined in ${existingItem.file}`);}
  else {items.set(key, item);}
}

function loadChapter(course: Course, chapterKey: string, includesText: boolean): void {
  const { errors } = course;
  const loadFile = (name: string, load: (input: unknown, origin: Origin) => void): void => {
    const file = `chapters/${chapterKey}/${name}`;
    collectError(errors, () => runWithContext(file, () => load(readYamlFile(path.join(course.directory, file)), { chapterKey, file })));
  };
  const addUses = (input: unknown, origin: Origin): void => {
    const references = [...findStrings(input, ['image', 'icon']), ...findStrings(input, ['scene']).map((key) => `scenes/${key}`)];
    course.pictureUses.push(...references.map((reference) => ({ ...origin, reference })));
    for (const key of findStrings(input, ['film'])) {course.usedFilmKeys.add(key);}
  };

  for (const name of listDirectory(path.join(course.directory, 'chapters', chapterKey, 'diagrams'), '.svg')) {
    addUnique(course.diagrams, path.basename(name, '.svg'), { chapterKey, file: `chapters/${chapterKey}/diagrams/${name}` }, errors);
  }
  loadFile('scenes.yaml', (scenes, origin) => {
    for (const [key, input] of Object.entries(parseInput(sceneFileSchema, scenes))) {addUnique(course.scenes, key, { ...origin, input }, errors);}
  });
  loadFile('films.yaml', (input, origin) => {
    addUses(input, origin);
    for (const film of parseInput(z.array(filmSchema).default([]), input)) {addUnique(course.films, film.key, { ...origin, ...film }, errors);}
  });
  if (!includesText) {return;}
  loadFile('chapter.yaml', addUses);
  loadFile('questions.yaml', addUses);
  loadFile('exercises.yaml', (input, origin) => {
    addUses(input, origin);
    course.exercises.push(...parseInput(z.array(exerciseSchema).default([]), input).map((exercise) => ({ ...origin, ...exercise })));
  });
}

/** `textChapterKeys` limits whose chapter text, questions and exercises are read, which saves time. */
export function loadCourse(directory: string, textChapterKeys?: string[]): Course {
  const course: Course = {
    directory,
    chapterKeys: listDirectory(path.join(directory, 'chapters')),
    scenes: new Map(),
    diagrams: new Map(),
    films: new Map(),
    exercises: [],
    pictureUses: [],
    usedFilmKeys: new Set(),
    errors: [],
  };
  for (const key of course.chapterKeys) {loadChapter(course, key, textChapterKeys?.includes(key) ?? true);}
  return course;
}
