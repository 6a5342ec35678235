import { useTranslation } from 'react-i18next';

import { FilmDetails } from '../../../components/films/FilmDetails';
import { ReaderSkeleton } from '../../../components/theory/ReaderSkeleton';
import { QueryBoundary, Screen, StackHeader } from '../../../components/ui';
import { useCourseQuery } from '../../../context/CourseContext';
import { listFilms } from '../../../models/films';
import type { ScreenProps } from '../../../navigation/routes';

export function FilmScreen({ navigation, route }: ScreenProps<'Film'>) {
  const { t } = useTranslation();
  const courseQuery = useCourseQuery();

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('films.film')} />}>
      <QueryBoundary query={courseQuery} skeleton={<ReaderSkeleton />}>
        {(course) => (
          <FilmDetails
            chapterFilms={listFilms(course)}
            filmId={route.params.filmId}
            onOpenFilm={(filmId) => navigation.setParams({ filmId })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
