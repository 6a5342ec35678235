import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '../services/api/fetchAllPages';

/** Spread after generated infinite options. */
export const cursorPagination = {
  initialPageParam: {},
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

/** The `select` of an infinite query whose screen needs one flat list. */
export function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
