import type { AttemptPage, AttemptRead } from '../api/generated';

/** A page of Final tests must arrive within the request timeout on a slow connection. */
const PAGE_SIZE = 100;

type PageFetcher = (query: { limit: number; cursor?: string }) => Promise<{ data: AttemptPage }>;

export async function fetchAllAttempts(fetchPage: PageFetcher): Promise<AttemptRead[]> {
  const attempts: AttemptRead[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage({ limit: PAGE_SIZE, cursor });
    attempts.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return attempts;
}
