import type { MediaSource } from 'mobile-app/src/services/api/media';

/** A browser's audio and video elements cannot send headers, so they play a downloaded blob. */
export async function fetchObjectUrl({ uri, headers }: MediaSource): Promise<string> {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}.`);
  }
  return URL.createObjectURL(await response.blob());
}
