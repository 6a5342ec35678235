import { HttpStatusCode } from 'axios';

import { type Category, getContentBundle, type Locale } from './generated';
import { sendWithStallTimeout } from './sendWithStallTimeout';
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
  const response = await sendWithStallTimeout(
    (options, reportProgress) =>
      getContentBundle({
        ...options,
        query: { category, locale },
        headers: etag ? { 'If-None-Match': etag } : {},
        validateStatus: (status) =>
          status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
        onDownloadProgress: reportProgress,
      }),
    signal,
  );
  if (response.status === HttpStatusCode.NotModified) {
    return null;
  }
  // A captive portal or a truncated response gives status 200 and a body that is not JSON.
  if (response.data.category !== category) {
    throw new Error(`The response is not the bundle of category ${category}.`);
  }
  return { etag: String(response.headers.etag), bundle: response.data };
}
