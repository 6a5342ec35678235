import { useMemo } from 'react';

import { getRemoteMediaSource, type MediaSource } from '../services/api/media';

/** The source from which an image, a film or a recording at `path` is loaded. */
export function useMediaSource(path: string): MediaSource {
  return useMemo(() => getRemoteMediaSource(path), [path]);
}
