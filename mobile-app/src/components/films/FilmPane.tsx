import { useTranslation } from 'react-i18next';

import { FilmDetails } from './FilmDetails';
import { useCourseQuery } from '../../context/CourseContext';
import { listFilms } from '../../models/films';
import { ReaderSkeleton } from '../theory/ReaderSkeleton';
import { QueryBoundary, Screen, StackHeader } from '../ui';

interface FilmPaneProps {
  filmId: string;
  onOpenFilm: (filmId: string) => void;
}

/** A film as a screen of its own, or beside the film list on a tablet. */
export function FilmPane({ filmId, onOpenFilm }: FilmPaneProps) {
  const { t } = useTranslation();
  const courseQuery = useCourseQuery();

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('films.film')} />}>
      <QueryBoundary query={courseQuery} skeleton={<ReaderSkeleton />}>
        {(course) => (
          <FilmDetails chapterFilms={listFilms(course)} filmId={filmId} onOpenFilm={onOpenFilm} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
