import { getApiToken, getApiUrl } from './client';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** `path` is a `/media/…` path from the API. */
export function getRemoteMediaSource(path: string): MediaSource {
  return { uri: getApiUrl() + path, headers: { Authorization: `Bearer ${getApiToken()}` } };
}
