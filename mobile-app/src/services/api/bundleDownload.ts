import { HttpStatusCode } from 'axios';

import { type Category, getContentBundle, type Locale } from './generated';
import type { StoredBundle } from '../storage/bundleStorage';

interface BundleRequest {
  category: Category;
  locale: Locale;
  etag?: string;
  signal: AbortSignal;
}

/** Returns null when the server's bundle still has `etag`. */
export async function downloadBundle({
  category,
  locale,
  etag,
  signal,
}: BundleRequest): Promise<StoredBundle | null> {
  const response = await getContentBundle({
    query: { category, locale },
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
    signal,
  });
  return response.status === HttpStatusCode.Ok
    ? { etag: String(response.headers.etag), bundle: response.data }
    : null;
}
