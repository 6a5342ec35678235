import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { runCommand } from './run-command';
import { CONTENT_DIRECTORY, loadCourse } from '../content/course';
import { Library } from '../content/library';
import { findFilmDefects } from '../content/validation';
import { encodeFilm, getFilmPath } from '../films/encode';

await runCommand(async () => {
  const { positionals: keys } = parseArgs({ allowPositionals: true });
  const library = new Library(loadCourse(CONTENT_DIRECTORY, []));
  for (const error of library.course.errors) {
    console.warn(error);
  }

  const allFilms = [...library.course.films.values()];
  const unknownKey = keys.find(
    (key) => !library.course.films.has(key) && !library.course.chapterKeys.includes(key),
  );
  if (unknownKey) {
    throw new Error(`"${unknownKey}" is the key of no film or chapter`);
  }
  const films = allFilms.filter(
    (film) => keys.length === 0 || keys.includes(film.key) || keys.includes(film.chapterKey),
  );
  const defects = films.flatMap((film) => findFilmDefects(library, film));
  if (defects.length > 0) {
    throw new Error(defects.join('\n'));
  }

  for (const film of films) {
    const status = (await encodeFilm(library, film)) ? 'encoded' : 'unchanged';
    console.log(
      `${film.key}: ${status}, ${Math.round(statSync(getFilmPath(library, film)).size / 1000)} kB`,
    );
  }
});
