import { getSlotOptions } from './generated/@tanstack/react-query.gen';
import { syncLessonDetails } from './lessonDetailCache';
import { createQueryClient } from './queryClient';
import { mockApi } from '../../../testing/fakeApi';
import { createLesson } from '../../../testing/lessons';

const lesson = createLesson();
const { signal } = new AbortController();

async function createSyncedQueryClient() {
  const queryClient = createQueryClient();
  mockApi(() => ({ data: lesson }));
  await syncLessonDetails(queryClient, [lesson], signal);
  return queryClient;
}

function getCachedDetail(queryClient) {
  return queryClient.getQueryData(getSlotOptions({ path: { slot_id: lesson.id } }).queryKey);
}

test('an unchanged lesson is not requested again', async () => {
  const queryClient = await createSyncedQueryClient();
  const handleRequest = mockApi(() => ({ data: lesson }));

  await syncLessonDetails(queryClient, [lesson], signal);

  expect(handleRequest).not.toHaveBeenCalled();
});

test('a changed lesson replaces its cached detail', async () => {
  const queryClient = await createSyncedQueryClient();
  const completedLesson = createLesson({ status: 'completed' });
  mockApi(() => ({ data: completedLesson }));

  await syncLessonDetails(queryClient, [completedLesson], signal);

  expect(getCachedDetail(queryClient).status).toBe('completed');
});

test('a lesson that has left the list leaves the cache', async () => {
  const queryClient = await createSyncedQueryClient();

  await syncLessonDetails(queryClient, [], signal);

  expect(getCachedDetail(queryClient)).toBeUndefined();
});
