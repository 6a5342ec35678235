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

test("the readiness counts every page of the student's attempts", async () => {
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

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});
