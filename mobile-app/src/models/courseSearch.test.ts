import { buildExcerpt, buildSearchIndex, searchCourse } from './courseSearch';
import { splitSearchTerms } from './search';
import { createFullChapter, createTextBlock } from '../../testing/theoryFactories';

const blocks = [
  createTextBlock(['Här gäller inte högerregeln.'], { heading: 'Huvudled' }),
  createTextBlock(['Väj för fordon.', 'Sakta in.'], { heading: 'Högerregeln' }),
];
const searchIndex = buildSearchIndex({
  chapters: [createFullChapter({ blocks })],
  films: [],
  signs: [],
});

function searchTitles(searchText: string) {
  return searchCourse(searchIndex, splitSearchTerms(searchText)).map(({ title }) => title);
}

test('a match in a heading comes before a match in the text', () => {
  expect(searchTitles('hogerregeln')).toEqual(['Högerregeln', 'Huvudled']);
});

test('a result has every search term', () => {
  expect(searchTitles('sakta högerregeln')).toEqual(['Högerregeln']);
});

test('an excerpt starts four words before the match', () => {
  const excerpt = buildExcerpt('a b c d e f Väj', ['vaj']);

  expect(excerpt.map(({ word }) => word).join(' ')).toBe('… c d e f Väj');
});
