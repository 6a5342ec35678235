import { useTranslation } from 'react-i18next';

import { CourseDownloads } from '../../../components/downloads/CourseDownloads';
import { DownloadSummary } from '../../../components/downloads/DownloadSummary';
import { FilmDownloadList } from '../../../components/downloads/FilmDownloadList';
import {
  QueryBoundary,
  Screen,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  StackHeader,
} from '../../../components/ui';
import { useCourseQuery } from '../../../context/CourseContext';
import { useRetryDownloads } from '../../../hooks/downloads';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={300} />
    <SkeletonList rowCount={2} />
    <SkeletonList rowCount={4} />
  </Skeleton>
);

export function DownloadsScreen() {
  const { t } = useTranslation();
  const courseQuery = useCourseQuery();
  const retryDownloads = useRetryDownloads();

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('theory.downloads')} />}>
      <QueryBoundary query={courseQuery} skeleton={skeleton}>
        {(course) => (
          <FilmDownloadList
            films={course.films}
            onRefresh={retryDownloads}
            header={
              <>
                <DownloadSummary course={course} />
                <CourseDownloads course={course} isSaved={!courseQuery.hasSaveFailed} />
              </>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
