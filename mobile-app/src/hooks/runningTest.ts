import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useObservable, useStudyQuery, useStudyStore } from '../context/StudyContext';
import { i18n } from '../i18n';
import { isOverdue, type RunningTest } from '../models/runningTest';
import { showBanner } from '../services/banners';
import { subscribeToClock } from '../services/clock';

const DEADLINE_CHECK_INTERVAL_MS = 500;

function showStorageError(): void {
  showBanner('danger', i18n.t('tests.running.saveFailed'));
}

export function useRunningTest(): RunningTest | null {
  return useObservable(useStudyStore().runningTest);
}

/** Returns the function that replaces the running test; null discards it. */
export function useSaveTest(): (test: RunningTest | null) => void {
  const store = useStudyStore();
  return (test) => void store.saveTest(test).catch(showStorageError);
}

/** Succeeds when the result is stored on the phone; sending it happens in the background. */
export function useSubmitTest() {
  const store = useStudyStore();
  const { synchronize } = useStudyQuery();
  return useMutation({
    mutationFn: () => store.submitTest(new Date()),
    onSuccess: () => void synchronize(),
    onError: showStorageError,
    meta: { isErrorHandled: true },
  });
}

/** Reopens a Final test after a restart, and submits it at its deadline on whichever screen. */
export function useFinalTestDeadline(): void {
  const navigation = useNavigation();
  const { runningTest } = useStudyStore();
  const isLoaded = useStudyQuery().data !== undefined;
  const { mutate: submitTest } = useSubmitTest();
  const deadline = useSyncExternalStore(
    runningTest.subscribe,
    () => runningTest.get()?.finalRules?.deadline,
  );

  const reopenFinalTest = useEffectEvent(() => {
    const test = runningTest.get();
    if (test?.finalRules) {
      navigation.navigate('Test', { attemptId: test.id });
    }
  });

  useEffect(() => {
    if (isLoaded) {
      reopenFinalTest();
    }
  }, [isLoaded]);

  useEffect(() => {
    if (!isLoaded || !deadline) {
      return undefined;
    }
    const unsubscribe = subscribeToClock(() => {
      const test = runningTest.get();
      if (test && isOverdue(test, new Date())) {
        unsubscribe();
        submitTest(undefined, {
          onSuccess: () => showBanner('info', i18n.t('tests.running.timeIsUp')),
        });
      }
    }, DEADLINE_CHECK_INTERVAL_MS);
    return unsubscribe;
  }, [isLoaded, deadline, runningTest, submitTest]);
}
