import { sortChapters } from './chapters';
import type { ChapterRead, ContentBundle, FilmCaption, FilmRead } from '../services/api/generated';

export interface ChapterFilm {
  chapter: ChapterRead;
  film: FilmRead;
}

/** The films of the open chapters, in the order of the chapter list. */
export function listFilms({
  chapters,
  films,
}: Pick<ContentBundle, 'chapters' | 'films'>): ChapterFilm[] {
  return sortChapters(chapters).flatMap((chapter) =>
    films.filter((film) => film.chapterId === chapter.id).map((film) => ({ chapter, film })),
  );
}

/** Returns -1 before the first caption. `captions` are in order of time. */
export function findCaptionIndex(captions: readonly FilmCaption[], timeSec: number): number {
  return captions.filter((caption) => caption.atSec <= timeSec).length - 1;
}
