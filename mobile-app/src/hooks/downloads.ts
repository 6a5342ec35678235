import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useConnection } from './useConnection';
import { useAccount } from '../context/AccountContext';
import { useCourseQuery } from '../context/CourseContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useMediaSync } from '../context/DownloadsContext';
import { useMediaStore } from '../context/MediaStoreContext';
import { useObservable } from '../context/StudyContext';
import { type FileProgress, getFileProgress } from '../models/downloads';
import { showErrorBanner } from '../services/api/errors';
import { getUserDataPrefix } from '../services/storage/storageKeys';

const STORAGE_USAGE_INTERVAL_MS = 3_000;

export type DownloadStatus =
  'complete' | 'downloading' | 'offline' | 'storageFull' | 'downloadFailed' | 'updateFailed';

export function useDownloadStatus(): DownloadStatus {
  const { isOnline } = useConnection();
  const courseQuery = useCourseQuery();
  const mediaSync = useMediaSync();
  const isAwaitingCourse =
    !courseQuery.data || courseQuery.isAwaitingFullAccess || courseQuery.isAwaitingTranslation;
  const isComplete = !isAwaitingCourse && !mediaSync.isFetching && !mediaSync.isError;

  if (mediaSync.isStorageFull) {
    return 'storageFull';
  }
  if (!isOnline) {
    return isComplete ? 'complete' : 'offline';
  }
  if (courseQuery.error) {
    return 'updateFailed';
  }
  if (mediaSync.isError && !mediaSync.isFetching) {
    return 'downloadFailed';
  }
  return isComplete ? 'complete' : 'downloading';
}

/** The returned function resolves after the bundle is checked; media continue in the background. */
export function useRetryDownloads(): () => Promise<unknown> {
  const courseQuery = useCourseQuery();
  const mediaSync = useMediaSync();
  return () => {
    void mediaSync.refetch();
    return courseQuery.refetch();
  };
}

export function useStoredFileNames(): ReadonlySet<string> {
  return useObservable(useMediaStore().storedFileNames);
}

export function useFileProgress(paths: string[]): FileProgress {
  return getFileProgress(paths, useStoredFileNames());
}

interface FilmSelection {
  /** The films that the student chose to keep on the phone, downloaded or not. */
  selectedFilmIds: readonly string[];
  selectFilms: (filmIds: string[]) => void;
}

export function useFilmSelection(): FilmSelection {
  const mediaStore = useMediaStore();
  return {
    selectedFilmIds: useObservable(mediaStore.selectedFilmIds),
    selectFilms: (filmIds) => void mediaStore.selectFilms(filmIds).catch(showErrorBanner),
  };
}

export function useStorageUsage(): { usedBytes: number; availableBytes: number } | undefined {
  const { fileStorage } = useDeviceServices();
  const { id: userId } = useAccount();
  const { isFetching } = useMediaSync();

  return useQuery({
    queryKey: ['storageUsage', isFetching],
    queryFn: async () => ({
      usedBytes: await fileStorage.getDirectoryBytes(getUserDataPrefix(userId)),
      availableBytes: await fileStorage.getAvailableBytes(),
    }),
    placeholderData: keepPreviousData,
    refetchInterval: isFetching && STORAGE_USAGE_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  }).data;
}
