import { ReadinessSummary } from './ReadinessSummary';
import { type StudentCourse, useStudentReadiness } from '../../hooks/attempts';
import { QueryBoundary, SkeletonBlock } from '../ui';

const MAX_CHAPTER_COUNT = 5;

/** Loads a student's attempts and shows staff the readiness that the student sees. */
export function StudentReadiness(studentCourse: StudentCourse) {
  const readinessQuery = useStudentReadiness(studentCourse);

  return (
    <QueryBoundary query={readinessQuery} skeleton={<SkeletonBlock height={236} />}>
      {(readiness) => (
        <ReadinessSummary
          audience="staff"
          readiness={readiness}
          maxChapterCount={MAX_CHAPTER_COUNT}
        />
      )}
    </QueryBoundary>
  );
}
