import { use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { MediaStoreContext } from '../context/MediaStoreContext';
import { subscribeToResume } from '../services/api/connectivity';
import { getRemoteMediaSource, type MediaSource } from '../services/api/media';

/** For a caller that needs the sources of several paths. It prefers downloaded files. */
export function useMediaSourceResolver(): (path: string) => MediaSource {
  return use(MediaStoreContext)?.resolveSource ?? getRemoteMediaSource;
}

/**
 * The source from which an image, a film or a recording at `path` is loaded. A download that
 * completes later does not change it, since that would reload the picture or restart the film.
 */
export function useMediaSource(path: string): MediaSource {
  const resolveMediaSource = useMediaSourceResolver();
  return useMemo(() => resolveMediaSource(path), [resolveMediaSource, path]);
}

interface MediaFailure {
  hasFailed: boolean;
  /** The URI that failed last. Null starts another attempt. */
  failedUri: string | null;
  setFailedUri: (uri: string | null) => void;
}

const subscribeToNothing = () => () => undefined;

/** A load failure lasts until the file is downloaded, the connection returns or the app resumes. */
export function useMediaFailure(path: string): MediaFailure {
  const resolveMediaSource = useMediaSourceResolver();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = useSyncExternalStore(
    use(MediaStoreContext)?.storedFileNames.subscribe ?? subscribeToNothing,
    () => failedUri !== null && failedUri === resolveMediaSource(path).uri,
  );

  useEffect(
    () => (hasFailed ? subscribeToResume(() => setFailedUri(null)) : undefined),
    [hasFailed],
  );

  return { hasFailed, failedUri, setFailedUri };
}
