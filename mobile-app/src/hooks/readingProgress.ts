import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../context/AccountContext';
import { useCourseQuery } from '../context/CourseContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import {
  addCompletion,
  applyServerCompletions,
  countCompleted,
  type ReadingPosition,
  type ReadingProgress,
  setPosition,
} from '../models/readingProgress';
import { showErrorBanner } from '../services/api/errors';
import { type ChapterRead, mergeChapterCompletions } from '../services/api/generated';
import {
  loadReadingProgress,
  saveReadingProgress,
} from '../services/storage/readingProgressStorage';

const COMPLETION_SYNC_KEY = ['chapterCompletionSync'];

type ProgressUpdate = (progress: ReadingProgress) => ReadingProgress;

function useStoredProgressOptions() {
  const { keyValueStorage } = useDeviceServices();
  const { id: userId } = useAccount();
  return queryOptions({
    queryKey: ['readingProgress'],
    queryFn: () => loadReadingProgress(keyValueStorage, userId),
    staleTime: 'static',
  });
}

function useUpdateProgress(): (update: ProgressUpdate) => Promise<void> {
  const { keyValueStorage } = useDeviceServices();
  const { id: userId } = useAccount();
  const { queryKey } = useStoredProgressOptions();
  const queryClient = useQueryClient();

  return async (update) => {
    const progress = queryClient.setQueryData(queryKey, (current) => current && update(current));
    if (progress) {
      await saveReadingProgress(keyValueStorage, userId, progress).catch(showErrorBanner);
    }
  };
}

/** Exchanges completions with the server: at start, on foreground, on reconnect and after a new one. */
function useCompletionSync(isEnabled: boolean): void {
  const storedProgressOptions = useStoredProgressOptions();
  const updateProgress = useUpdateProgress();

  useQuery({
    queryKey: COMPLETION_SYNC_KEY,
    async queryFn({ client, signal }) {
      const { unsentChapterIds: sentIds } = await client.ensureQueryData(storedProgressOptions);
      const { data } = await mergeChapterCompletions({
        body: { chapterIds: sentIds },
        signal,
        throwOnError: true,
      });
      await updateProgress((progress) =>
        applyServerCompletions(progress, { sentIds, serverIds: data.chapterIds }),
      );
      return null;
    },
    enabled: isEnabled,
    refetchOnReconnect: 'always',
    notifyOnChangeProps: [],
  });
}

export interface Reading {
  chapters: ChapterRead[];
  progress: ReadingProgress;
}

interface ReadingQuery {
  data: Reading | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The active category's chapters and the student's progress, both read from the phone. */
export function useReadingQuery(): ReadingQuery {
  const queryClient = useQueryClient();
  const courseQuery = useCourseQuery();
  const progressQuery = useQuery(useStoredProgressOptions());
  const chapters = courseQuery.data?.chapters;
  const progress = progressQuery.data;
  const data = useMemo(() => chapters && progress && { chapters, progress }, [chapters, progress]);
  useCompletionSync(progress !== undefined);

  return {
    data,
    error: chapters ? progressQuery.error : courseQuery.error,
    refetch: () =>
      Promise.all([
        courseQuery.refetch(),
        progress
          ? queryClient.invalidateQueries({ queryKey: COMPLETION_SYNC_KEY })
          : progressQuery.refetch(),
      ]),
  };
}

interface ReadingActions {
  savePosition: (position: ReadingPosition) => Promise<void>;
  completeChapter: (chapterId: string) => Promise<void>;
}

export function useReadingActions(): ReadingActions {
  const queryClient = useQueryClient();
  const updateProgress = useUpdateProgress();

  return {
    savePosition: (position) => updateProgress((progress) => setPosition(progress, position)),
    async completeChapter(chapterId) {
      await updateProgress((progress) => addCompletion(progress, chapterId));
      // Invalidation alone would reuse a first request that is still running without `chapterId`.
      await queryClient.resetQueries({ queryKey: COMPLETION_SYNC_KEY });
    },
  };
}

/** Both counts are 0 until the course has loaded. */
export function useChapterCounts(): { readCount: number; totalCount: number } {
  const reading = useReadingQuery().data;
  return {
    readCount: reading ? countCompleted(reading.progress, reading.chapters) : 0,
    totalCount: reading?.chapters.length ?? 0,
  };
}
