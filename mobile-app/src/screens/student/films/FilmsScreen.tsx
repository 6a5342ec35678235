import { useTranslation } from 'react-i18next';

import { TrialBanner } from '../../../components/account/TrialBanner';
import { FilmItem } from '../../../components/films/FilmItem';
import {
  EmptyState,
  Notice,
  QueryBoundary,
  Screen,
  StackHeader,
  VirtualList,
} from '../../../components/ui';
import { useCourseQuery } from '../../../context/CourseContext';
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

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('films.title')} />}>
      <QueryBoundary query={courseQuery}>
        {(course) => (
          <VirtualList
            items={listFilms(course)}
            getKey={({ film }) => film.id}
            renderItem={({ film, chapter }) => (
              <FilmItem
                film={film}
                chapter={chapter}
                onPress={() => navigation.navigate('Film', { filmId: film.id })}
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
}
