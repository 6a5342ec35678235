import { useQueryClient } from '@tanstack/react-query';

import { type ApiTag, invalidateTags } from '../services/api/queryClient';

/** The `onRefresh` of a screen that shows several queries: refetches all that have one of `tags`. */
export function useRefresh(tags: readonly ApiTag[]): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, tags);
}
