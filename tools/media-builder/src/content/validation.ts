import path from 'node:path';

import { listDirectory, type Course, type Exercise, type Film } from './course';
import { parseReference, type Library } from './library';
import { findOverlaps, isInPicture, listFrameTimes } from '../scenes/checks';
import { listTapAreas } from '../scenes/tap-areas';

/** Returns the defects of a picture that renders: overlaps, and labelled road users out of view. */
export function findPictureDefects(library: Library, reference: string): string[] {
  const { kind, key, time } = parseReference(reference);
  if (kind !== 'scenes') {return [];}
  const { scene } = library.getRenderer(key);
  const isFilmed = [...library.course.films.values()].some((film) => film.scene === key);
  const hiddenUsers = time > 0 || isFilmed ? [] : scene.roadUsers.filter((user) => user.label && !user.startsOutside && !isInPicture(scene, user, 0));
  const defects = [...findOverlaps(scene, [time]), ...hiddenUsers.map(({ id }) => `${id} is outside the picture; move it or widen the view`)];
  return defects.map((defect) => `${reference}: ${defect}`);
}

export function findFilmDefects(library: Library, film: Film): string[] {
  return findOverlaps(library.getRenderer(film.scene).scene, listFrameTimes(film.durationSec)).map((defect) => `${film.file}: ${film.key}: ${defect}`);
}

export function findExerciseDefects(library: Library, { file, key, scene, order, target }: Exercise): string[] {
  if (!scene) {return [];}
  const areaIds = listTapAreas(library.getRenderer(scene).scene).map(({ id }) => id);
  return (target ? [target] : order).filter((id) => !areaIds.includes(id)).map((id) => `${file}: ${key}: "${id}" is not a visible road user or area in scene "${scene}"`);
}

export function findUnusedMedia({ directory, scenes, diagrams, films, pictureUses, usedFilmKeys }: Course): string[] {
  const usedPictures = new Set(pictureUses.map(({ reference }) => reference.split('@')[0]));
  const filmFiles = listDirectory(path.join(directory, 'films'), '.mp4');
  return [
    ...[...scenes].filter(([key]) => !usedPictures.has(`scenes/${key}`)).map(([key, { file }]) => `${file}: scene "${key}" is unused`),
    ...[...diagrams].filter(([key]) => !usedPictures.has(`diagrams/${key}`)).map(([, { file }]) => `${file}: the diagram is unused`),
    ...[...films].filter(([key]) => !usedFilmKeys.has(key)).map(([key, { file }]) => `${file}: film "${key}" is in no videoRef block`),
    ...filmFiles.filter((name) => !films.has(path.basename(name, '.mp4'))).map((name) => `films/${name}: no films.yaml defines this film`),
  ];
}
