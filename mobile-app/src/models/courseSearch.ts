import { listChapterPassages } from './chapterPassages';
import { sortChapters, splitIntoSections } from './chapters';
import { type ChapterFilm, listFilms } from './films';
import { foldText, matchesTerms } from './search';
import type { ChapterRead, ContentBundle, SignRead } from '../services/api/generated';

type SearchTarget =
  | { type: 'chapter'; chapter: ChapterRead }
  | { type: 'section'; chapter: ChapterRead; sectionIndex: number }
  | ({ type: 'film' } & ChapterFilm)
  | { type: 'sign'; sign: SignRead };

interface SearchDocument {
  key: string;
  target: SearchTarget;
  title: string;
  body: string;
}

export interface SearchEntry extends SearchDocument {
  foldedTitle: string;
  foldedText: string;
}

/** A locked chapter has no blocks, so only its title is found. */
function listChapterDocuments(chapter: ChapterRead): SearchDocument[] {
  const sectionDocuments = splitIntoSections(chapter).map(
    (section, sectionIndex): SearchDocument => ({
      key: `${chapter.id}/${sectionIndex}`,
      target: { type: 'section', chapter, sectionIndex },
      title: section.title,
      body: listChapterPassages([section])
        .map(({ text }) => text)
        .filter((text) => text !== section.title)
        .join(' '),
    }),
  );
  return [
    { key: chapter.id, target: { type: 'chapter', chapter }, title: chapter.title, body: '' },
    ...sectionDocuments,
  ];
}

function createFilmDocument({ film, chapter }: ChapterFilm): SearchDocument {
  const body = film.captions.map(({ text }) => text).join(' ');
  return { key: film.id, target: { type: 'film', film, chapter }, title: film.title, body };
}

function createSignDocument(sign: SignRead): SearchDocument {
  const title = `${sign.code} ${sign.name}`;
  return { key: sign.id, target: { type: 'sign', sign }, title, body: sign.meaning };
}

export function buildSearchIndex(
  course: Pick<ContentBundle, 'chapters' | 'films' | 'signs'>,
): SearchEntry[] {
  return [
    ...sortChapters(course.chapters).flatMap(listChapterDocuments),
    ...listFilms(course).map(createFilmDocument),
    ...course.signs.map(createSignDocument),
  ].map((document) => ({
    ...document,
    foldedTitle: foldText(document.title),
    foldedText: foldText(`${document.title} ${document.body}`),
  }));
}

/** Entries that contain every term, with the matches in titles first. */
export function searchCourse(
  entries: readonly SearchEntry[],
  terms: readonly string[],
): SearchEntry[] {
  const matches = entries.filter(({ foldedText }) => matchesTerms(foldedText, terms));
  const titleMatches = matches.filter(({ foldedTitle }) => matchesTerms(foldedTitle, terms));
  return [...new Set([...titleMatches, ...matches])];
}

const EXCERPT_LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 16;

interface ExcerptWord {
  word: string;
  isMatch: boolean;
}

/** The words around the first match in `body`, with an ellipsis where words are left out. */
export function buildExcerpt(body: string, terms: readonly string[]): ExcerptWord[] {
  const containsTerm = (word: string) => terms.some((term) => foldText(word).includes(term));
  const words = body.split(' ');
  const startIndex = Math.max(0, words.findIndex(containsTerm) - EXCERPT_LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;

  return [
    ...(startIndex > 0 ? ['…'] : []),
    ...words.slice(startIndex, endIndex),
    ...(endIndex < words.length ? ['…'] : []),
  ].map((word) => ({ word, isMatch: containsTerm(word) }));
}
