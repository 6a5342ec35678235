import { FilmPane } from '../../../components/films/FilmPane';
import type { ScreenProps } from '../../../navigation/routes';

export function FilmScreen({ navigation, route }: ScreenProps<'Film'>) {
  return (
    <FilmPane
      filmId={route.params.filmId}
      onOpenFilm={(filmId) => navigation.setParams({ filmId })}
    />
  );
}
