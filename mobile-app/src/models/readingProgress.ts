import { clampSectionIndex, sortChapters } from './chapters';
import type { ChapterRead } from '../services/api/generated';

export interface ReadingPosition {
  chapterId: string;
  sectionIndex: number;
}

export interface ReadingProgress {
  completedChapterIds: string[];
  /** The completions that the server has not yet received. */
  unsentChapterIds: string[];
  /** One per started chapter, the latest first. */
  positions: ReadingPosition[];
}

export const NO_READING_PROGRESS: ReadingProgress = {
  completedChapterIds: [],
  unsentChapterIds: [],
  positions: [],
};

function mergeIds(ids: readonly string[], otherIds: readonly string[]): string[] {
  return [...new Set([...ids, ...otherIds])];
}

function omitPosition({ positions }: ReadingProgress, chapterId: string): ReadingPosition[] {
  return positions.filter((position) => position.chapterId !== chapterId);
}

export function setPosition(progress: ReadingProgress, position: ReadingPosition): ReadingProgress {
  return { ...progress, positions: [position, ...omitPosition(progress, position.chapterId)] };
}

export function addCompletion(progress: ReadingProgress, chapterId: string): ReadingProgress {
  return {
    completedChapterIds: mergeIds(progress.completedChapterIds, [chapterId]),
    unsentChapterIds: mergeIds(progress.unsentChapterIds, [chapterId]),
    positions: omitPosition(progress, chapterId),
  };
}

export function applyServerCompletions(
  progress: ReadingProgress,
  { sentIds, serverIds }: { sentIds: readonly string[]; serverIds: readonly string[] },
): ReadingProgress {
  return {
    ...progress,
    completedChapterIds: mergeIds(progress.completedChapterIds, serverIds),
    unsentChapterIds: progress.unsentChapterIds.filter((id) => !sentIds.includes(id)),
  };
}

function isCompleted(progress: ReadingProgress, chapter: ChapterRead): boolean {
  return progress.completedChapterIds.includes(chapter.id);
}

export function countCompleted(
  progress: ReadingProgress,
  chapters: readonly ChapterRead[],
): number {
  return chapters.filter((chapter) => isCompleted(progress, chapter)).length;
}

/** The section at which the student left `chapter`, or undefined if it is not started. */
export function getSectionIndex(
  progress: ReadingProgress,
  chapter: ChapterRead,
): number | undefined {
  const position = progress.positions.find(({ chapterId }) => chapterId === chapter.id);
  // An editor can remove sections after the position was stored.
  return position && clampSectionIndex(chapter, position.sectionIndex);
}

type ChapterStatus = 'locked' | 'completed' | 'started' | 'unread';

export function getChapterStatus(progress: ReadingProgress, chapter: ChapterRead): ChapterStatus {
  if (chapter.isLocked) {
    return 'locked';
  }
  if (isCompleted(progress, chapter)) {
    return 'completed';
  }
  return getSectionIndex(progress, chapter) === undefined ? 'unread' : 'started';
}

/** The next unread chapter in the list, wrapping around. A locked one only if no open one is left. */
export function findNextChapter(
  progress: ReadingProgress,
  chapters: readonly ChapterRead[],
  currentChapter: ChapterRead,
): ChapterRead | undefined {
  const sortedChapters = sortChapters(chapters);
  const index = sortedChapters.findIndex(({ id }) => id === currentChapter.id);
  const unreadChapters = [
    ...sortedChapters.slice(index + 1),
    ...sortedChapters.slice(0, index),
  ].filter((chapter) => !isCompleted(progress, chapter));
  return unreadChapters.find((chapter) => !chapter.isLocked) ?? unreadChapters[0];
}

/** The unread chapter opened last, otherwise the first unread one. Never a locked chapter. */
export function findChapterToContinue(
  progress: ReadingProgress,
  chapters: readonly ChapterRead[],
): ChapterRead | undefined {
  const unreadChapters = sortChapters(chapters).filter(
    (chapter) => !chapter.isLocked && !isCompleted(progress, chapter),
  );
  const startedChapters = progress.positions.flatMap(({ chapterId }) =>
    unreadChapters.filter(({ id }) => id === chapterId),
  );
  return startedChapters[0] ?? unreadChapters[0];
}
