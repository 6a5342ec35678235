import type { QueryClient } from '@tanstack/react-query';

import type { SlotDetail, SlotRead } from './generated';
import { getSlotOptions } from './generated/@tanstack/react-query.gen';
import { isDetailCurrent } from '../../models/lessons';

function removeUnlistedDetails(queryClient: QueryClient, lessons: SlotRead[]): void {
  const cachedDetails = queryClient.getQueriesData<SlotDetail>({
    queryKey: [{ _id: 'getSlot' }],
    type: 'inactive',
  });

  for (const [queryKey, detail] of cachedDetails) {
    if (detail && !lessons.some((lesson) => lesson.id === detail.id)) {
      queryClient.removeQueries({ queryKey });
    }
  }
}

/**
 * Makes the cache hold the detail of each of `lessons`, so that all of them open offline. Requests
 * only the missing and changed ones, one at a time and latest first, until `signal` aborts.
 */
export async function syncLessonDetails(
  queryClient: QueryClient,
  lessons: SlotRead[],
  signal: AbortSignal,
): Promise<void> {
  removeUnlistedDetails(queryClient, lessons);

  for (const lesson of [...lessons].reverse()) {
    const options = getSlotOptions({ path: { slot_id: lesson.id } });
    const detail = queryClient.getQueryData(options.queryKey);
    const isCurrent = detail !== undefined && isDetailCurrent(detail, lessons);

    if (!isCurrent && !signal.aborted) {
      await queryClient.prefetchQuery({ ...options, staleTime: 0, meta: { isPersisted: true } });
    }
  }
}
