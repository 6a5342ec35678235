import { buildSignGrid, filterSigns, hyphenateSignName } from './signs';
import { createSign } from '../../testing/theoryFactories';

const SIGNS = [
  createSign('A10'),
  createSign('A1', { meaning: 'Du har väjningsplikt.' }),
  createSign('A2'),
  createSign('B1', { group: 'priority', name: 'Väjningsplikt' }),
];

function searchCodes(searchText: string) {
  return filterSigns(SIGNS, { searchText, group: null }).map(({ code }) => code);
}

test('a search ignores case and diacritics', () => {
  expect(searchCodes('VAJNING')).toContain('B1');
});

test('a match in the name comes before a match in the meaning', () => {
  expect(searchCodes('väjningsplikt')).toEqual(['B1', 'A1']);
});

test('an exact code comes first', () => {
  expect(searchCodes('a1')).toEqual(['A1', 'A10']);
});

test('the overview has one row of each group', () => {
  const rows = buildSignGrid(SIGNS, { searchText: '', group: null }, 2);

  expect(rows.map(({ type }) => type)).toEqual(['heading', 'signs', 'heading', 'signs']);
});

test('a chosen group has all its signs', () => {
  const rows = buildSignGrid(SIGNS, { searchText: '', group: 'warning' }, 2);

  expect(rows.flatMap((row) => (row.type === 'signs' ? row.signs : []))).toHaveLength(3);
});

test('a long compound can break between its parts', () => {
  expect(hyphenateSignName('Avfartsorienteringstavla').split('\u00ad')).toEqual([
    'Avfarts',
    'orienterings',
    'tavla',
  ]);
});
