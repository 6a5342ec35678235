import { useMemo } from 'react';

import { getRemoteMediaSource, type MediaSource } from '../services/api/media';

/** For a caller that needs the sources of several paths. */
export function useMediaSourceResolver(): (path: string) => MediaSource {
  return getRemoteMediaSource;
}

/** The source from which an image, a film or a recording at `path` is loaded. */
export function useMediaSource(path: string): MediaSource {
  const resolveMediaSource = useMediaSourceResolver();
  return useMemo(() => resolveMediaSource(path), [resolveMediaSource, path]);
}
