import { skipToken, useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { getDownloadRetryInterval, useCourseQuery } from './CourseContext';
import { createRequiredContext } from './createRequiredContext';
import { useMediaStore } from './MediaStoreContext';
import { useObservable, useStudyQuery, useStudyStore } from './StudyContext';
import { collectMediaPaths, listRequiredPaths } from '../models/downloads';
import { showBanner } from '../services/banners';
import { StorageFullError } from '../services/storage/storageSpace';

interface MediaSync {
  isFetching: boolean;
  isError: boolean;
  /** A full disk stopped the media download or kept the bundle from being saved. */
  isStorageFull: boolean;
  refetch: () => Promise<unknown>;
}

const [MediaSyncContext, useMediaSync] = createRequiredContext<MediaSync>('MediaSyncContext');

export { useMediaSync };

/** The media of the history's and the running test's questions, except `coursePaths`. */
function useHistoryPaths(coursePaths: string[] | undefined): string[] {
  const { questionArchive, runningTest } = useStudyStore();
  const questionById = useObservable(questionArchive.questionById);
  const runningQuestions = useSyncExternalStore(
    runningTest.subscribe,
    () => runningTest.get()?.questions,
  );
  const archived = useMemo(() => collectMediaPaths([...questionById.values()]), [questionById]);

  return useMemo(() => {
    const running = collectMediaPaths(runningQuestions ?? []);
    const paths = new Set([archived, running].flatMap(({ image, audio }) => [...image, ...audio]));
    const excludedPaths = new Set(coursePaths);
    return [...paths].filter((path) => !excludedPaths.has(path));
  }, [archived, coursePaths, runningQuestions]);
}

/** The banner shows once, although the download fails again on each retry. */
function useStorageFullBanner(isStorageFull: boolean): void {
  const { t } = useTranslation();
  const hasShownRef = useRef(false);

  useEffect(() => {
    if (isStorageFull && !hasShownRef.current) {
      hasShownRef.current = true;
      showBanner('danger', t('downloads.storageFullBanner'));
    }
  }, [isStorageFull, t]);
}

/**
 * Synchronises the downloaded media with the course, the history and the selected films. It resumes
 * at start, on foreground and on reconnect.
 */
export function DownloadsProvider({ children }: PropsWithChildren) {
  const mediaStore = useMediaStore();
  const courseError = useCourseQuery().error;
  // Undefined until the history is loaded too; its pictures would otherwise count as unreferenced.
  const course = useStudyQuery().data?.course;
  const selectedFilmIds = useObservable(mediaStore.selectedFilmIds);
  const coursePaths = useMemo(
    () => course && listRequiredPaths(course, selectedFilmIds),
    [course, selectedFilmIds],
  );
  const historyPaths = useHistoryPaths(coursePaths);
  const courseKey = [course?.version, course?.category, course?.locale, course?.hasFullAccess];

  const { error, isError, isFetching, refetch } = useQuery({
    queryKey: ['mediaSync', courseKey, selectedFilmIds, historyPaths],
    queryFn: coursePaths
      ? ({ signal }) =>
          mediaStore.synchronize([...coursePaths, ...historyPaths], signal).then(() => null)
      : skipToken,
    refetchOnReconnect: 'always',
    refetchInterval: getDownloadRetryInterval,
    gcTime: 0,
  });

  const isStorageFull = [error, courseError].some((cause) => cause instanceof StorageFullError);
  useStorageFullBanner(isStorageFull);

  const value = useMemo(
    () => ({ isFetching, isError, isStorageFull, refetch }),
    [isFetching, isError, isStorageFull, refetch],
  );
  return <MediaSyncContext value={value}>{children}</MediaSyncContext>;
}
