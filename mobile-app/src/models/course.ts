import type { ContentBundle } from '../services/api/generated';

/** The bundle as the trial sees it, for a phone that downloaded it before the grant expired. */
export function lockPaidContent(bundle: ContentBundle): ContentBundle {
  if (!bundle.hasFullAccess) {
    return bundle;
  }
  return {
    ...bundle,
    hasFullAccess: false,
    chapters: bundle.chapters.map((chapter) =>
      chapter.isFree ? chapter : { ...chapter, isLocked: true, blocks: [] },
    ),
    questions: bundle.questions.filter((question) => question.isFree),
    exercises: bundle.exercises.filter((exercise) => exercise.isFree),
    films: bundle.films.filter((film) => film.isFree),
  };
}
