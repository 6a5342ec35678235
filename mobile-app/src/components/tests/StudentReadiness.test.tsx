import { screen } from '@testing-library/react-native';

import { StudentReadiness } from './StudentReadiness';
import { mockApi } from '../../../testing/fakeApi';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import {
  createAttempt,
  createChapter,
  createChapterQuestions,
  TEST_LIMITS,
} from '../../../testing/studyFactories';

/** The student has three passed Finals, on two pages. */
async function renderReadyStudent() {
  const chapter = createChapter({ questionCount: 70 });
  const attempt = createAttempt(createChapterQuestions(chapter), { type: 'final' });
  mockApi(({ url }) => {
    const { pathname, searchParams } = new URL(url);
    const dataByPath = {
      '/test-limits': TEST_LIMITS,
      '/chapters': { items: [chapter], nextCursor: null },
      '/students/alva/attempts': searchParams.has('cursor')
        ? { items: [attempt], nextCursor: null }
        : { items: [attempt, attempt], nextCursor: 'second-page' },
    };
    return { data: dataByPath[pathname] };
  });

  await renderWithProviders(<StudentReadiness studentId="alva" category="car" hasFullAccess />);
}

test("the readiness counts every page of the student's attempts", async () => {
  await renderReadyStudent();

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('the recommendation addresses staff', async () => {
  await renderReadyStudent();

  expect(
    await screen.findByText('The student is ready to book the theory test.'),
  ).toBeOnTheScreen();
});
