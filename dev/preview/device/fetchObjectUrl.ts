import type { MediaSource } from 'mobile-app/src/services/api/media';

export async function fetchBlob(
  { uri, headers }: MediaSource,
  options?: RequestInit,
): Promise<Blob> {
  const response = await fetch(uri, { headers, ...options });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}.`);
  }
  return response.blob();
}

/** A browser's audio and video elements cannot send headers, so they play a downloaded blob. */
export async function fetchObjectUrl(source: MediaSource): Promise<string> {
  return URL.createObjectURL(await fetchBlob(source));
}
