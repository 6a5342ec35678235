/** A page of Final tests must arrive within the request timeout on a slow connection. */
const PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageFetcher<Item> = (query: {
  limit: number;
  cursor?: string;
}) => Promise<{ data: Page<Item> }>;

export async function fetchAllPages<Item>(fetchPage: PageFetcher<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage({ limit: PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
