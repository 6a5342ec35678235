import { skipToken, useQuery } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  useDeferredValue,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { useAuthSession } from './AuthContext';
import { useCourseQuery } from './CourseContext';
import { createRequiredContext } from './createRequiredContext';
import { useDeviceServices } from './DeviceServicesContext';
import type { StoredAttempt } from '../models/attempts';
import { computeReadiness, type Readiness } from '../models/readiness';
import { computeReviewSchedule, type ReviewSchedule } from '../models/reviewSchedule';
import type { ContentBundle } from '../services/api/generated';
import type { Observable } from '../services/createObservable';
import { StudyStore } from '../services/study/StudyStore';

const SYNC_RETRY_INTERVAL_MS = 20_000;

export interface Study {
  course: ContentBundle;
  /** Of all categories, newest first. */
  attempts: StoredAttempt[];
  readiness: Readiness;
  schedule: ReviewSchedule;
}

interface StudyQuery {
  /** Undefined until the course and the stored tests have been read. It waits for no request. */
  data: Study | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** The stored tests have been read. Unlike `data`, it does not depend on the course. */
  isStoreLoaded: boolean;
  /** False on a new phone until the server's attempts have been downloaded. */
  isHistoryRestored: boolean;
  syncError: Error | null;
  synchronize: () => Promise<unknown>;
}

const [StudyStoreContext, useStudyStore] = createRequiredContext<StudyStore>('StudyStoreContext');
const [StudyQueryContext, useStudyQuery] = createRequiredContext<StudyQuery>('StudyQueryContext');

export { useStudyQuery, useStudyStore };

export function useObservable<Value>({ subscribe, get }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

function computeStudy(course: ContentBundle, attempts: StoredAttempt[]): Study {
  const courseAttempts = attempts.filter(({ category }) => category === course.category);
  return {
    course,
    attempts,
    readiness: computeReadiness(courseAttempts, course),
    schedule: computeReviewSchedule(courseAttempts),
  };
}

/** Reads the user's tests, then synchronises them at start, on foreground and on reconnect. */
export function StudyProvider({ children }: PropsWithChildren) {
  const deviceServices = useDeviceServices();
  const authSession = useAuthSession();
  const { data: course, error: courseError, refetch: refetchCourse } = useCourseQuery();
  const [store] = useState(() => new StudyStore(deviceServices, authSession));
  const attempts = useObservable(store.attemptStore.attempts);
  const hasCheckpoint = useObservable(store.attemptStore.checkpoint) !== null;
  const hasPendingAttempts = attempts.some(({ syncStatus }) => syncStatus === 'pending');

  const {
    isSuccess: isStoreLoaded,
    error: loadError,
    refetch: reload,
  } = useQuery({
    queryKey: ['studyLoad'],
    queryFn: () => store.load().then(() => null),
    staleTime: 'static',
    gcTime: 0,
  });

  const {
    error: syncError,
    dataUpdatedAt: synchronizedAt,
    refetch: synchronize,
  } = useQuery({
    queryKey: ['attemptSync'],
    queryFn: () => store.attemptStore.synchronize().then(() => null),
    enabled: isStoreLoaded,
    staleTime: 0,
    refetchInterval: (hasPendingAttempts || !hasCheckpoint) && SYNC_RETRY_INTERVAL_MS,
    gcTime: 0,
  });

  useQuery({
    queryKey: ['questionArchiveUpdate', synchronizedAt],
    queryFn: course
      ? () => store.questionArchive.addMissingQuestions(attempts, course).then(() => null)
      : skipToken,
    enabled: isStoreLoaded,
    notifyOnChangeProps: [],
    gcTime: 0,
  });

  // A new result is shown first; the statistics and the covered screens follow in the background.
  const deferredAttempts = useDeferredValue(isStoreLoaded ? attempts : undefined);
  const isHistoryRestored = useDeferredValue(hasCheckpoint);
  const data = useMemo(
    () => course && deferredAttempts && computeStudy(course, deferredAttempts),
    [course, deferredAttempts],
  );
  const error = loadError ?? (course ? null : courseError);
  const query = useMemo<StudyQuery>(
    () => ({
      data,
      error,
      refetch: () => Promise.all([refetchCourse(), isStoreLoaded ? synchronize() : reload()]),
      isStoreLoaded,
      isHistoryRestored,
      syncError,
      synchronize,
    }),
    [data, error, refetchCourse, isStoreLoaded, synchronize, reload, isHistoryRestored, syncError],
  );

  return (
    <StudyStoreContext value={store}>
      <StudyQueryContext value={query}>{children}</StudyQueryContext>
    </StudyStoreContext>
  );
}
