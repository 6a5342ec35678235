import {
  addCompletion,
  applyServerCompletions,
  findChapterToContinue,
  findNextChapter,
  getSectionIndex,
  NO_READING_PROGRESS,
  setPosition,
} from './readingProgress';
import { createFullChapter } from '../../testing/theoryFactories';

const first = createFullChapter();
const locked = createFullChapter({ isLocked: true, blocks: [] });
const last = createFullChapter();
const chapters = [first, locked, last];

test('reading continues in the chapter opened last', () => {
  const progress = [first, last]
    .map(({ id }) => ({ chapterId: id, sectionIndex: 0 }))
    .reduce(setPosition, NO_READING_PROGRESS);

  expect(findChapterToContinue(progress, chapters)).toBe(last);
});

test('reading does not continue in a started chapter that is locked again', () => {
  const progress = setPosition(NO_READING_PROGRESS, { chapterId: locked.id, sectionIndex: 1 });

  expect(findChapterToContinue(progress, chapters)).toBe(first);
});

test('the next chapter skips a locked one', () => {
  expect(findNextChapter(NO_READING_PROGRESS, chapters, first)).toBe(last);
});

test('the next chapter is a locked one when every open chapter is read', () => {
  const progress = addCompletion(NO_READING_PROGRESS, first.id);

  expect(findNextChapter(progress, chapters, last)).toBe(locked);
});

test('a position beyond a shortened chapter becomes its last section', () => {
  const progress = setPosition(NO_READING_PROGRESS, { chapterId: first.id, sectionIndex: 5 });

  expect(getSectionIndex(progress, first)).toBe(0);
});

test('a completion made during a merge stays unsent', () => {
  const progress = ['sent', 'later'].reduce(addCompletion, NO_READING_PROGRESS);

  const merged = applyServerCompletions(progress, { sentIds: ['sent'], serverIds: ['sent'] });

  expect(merged.unsentChapterIds).toEqual(['later']);
});
