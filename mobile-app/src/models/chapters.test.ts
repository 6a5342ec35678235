import { splitIntoSections } from './chapters';
import { createFullChapter, createTextBlock } from '../../testing/theoryFactories';

test('text before the first heading is a section with the title of the chapter', () => {
  const blocks = [createTextBlock(['Intro']), createTextBlock(['Text'], { heading: 'Stop' })];

  const sections = splitIntoSections(createFullChapter({ title: 'Junctions', blocks }));

  expect(sections.map(({ title }) => title)).toEqual(['Junctions', 'Stop']);
});

test('the heading of a tip starts no section', () => {
  const blocks = [
    createTextBlock(['Text']),
    createTextBlock(['Look'], { style: 'tip', heading: 'Remember' }),
  ];

  expect(splitIntoSections(createFullChapter({ blocks }))).toHaveLength(1);
});
