import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrialBanner } from '../../../components/account/TrialBanner';
import { FilmItem } from '../../../components/films/FilmItem';
import { FilmPane } from '../../../components/films/FilmPane';
import {
  EmptyState,
  Notice,
  QueryBoundary,
  Screen,
  SplitView,
  StackHeader,
  VirtualList,
} from '../../../components/ui';
import { useCourseQuery } from '../../../context/CourseContext';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { listFilms } from '../../../models/films';
import type { ScreenProps } from '../../../navigation/routes';

export function FilmsScreen({ navigation }: ScreenProps<'Films'>) {
  const { t } = useTranslation();
  const courseQuery = useCourseQuery();
  const accessNotice = courseQuery.isAwaitingFullAccess ? (
    <Notice icon="cloud-download-outline" message={t('downloads.awaitingFullAccess')} />
  ) : (
    <TrialBanner />
  );
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  const chapterFilms = courseQuery.data ? listFilms(courseQuery.data) : [];
  const shownId = selectedId ?? chapterFilms[0]?.film.id;
  const openFilm = isTablet
    ? setSelectedId
    : (filmId: string) => navigation.navigate('Film', { filmId });

  const list = (
    <Screen hidesRetryBanner header={<StackHeader title={t('films.title')} />}>
      <QueryBoundary query={courseQuery}>
        {(course) => (
          <VirtualList
            items={chapterFilms}
            getKey={({ film }) => film.id}
            renderItem={({ film, chapter }) => (
              <FilmItem
                film={film}
                chapter={chapter}
                isSelected={isTablet && film.id === shownId}
                onPress={() => openFilm(film.id)}
              />
            )}
            header={!course.hasFullAccess && accessNotice}
            emptyState={
              <EmptyState
                icon="film"
                title={t('films.empty.title')}
                message={t('films.empty.message')}
              />
            }
            onRefresh={courseQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );

  if (shownId === undefined) {
    return list;
  }
  return (
    <SplitView list={list} detail={<FilmPane filmId={shownId} onOpenFilm={setSelectedId} />} />
  );
}
