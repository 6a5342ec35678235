import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';

import { useStudyQuery, useStudyStore } from '../context/StudyContext';
import { i18n } from '../i18n';
import { isOverdue, type RunningTest } from '../models/runningTest';
import { showBanner } from '../services/banners';
import { subscribeToClock } from '../services/clock';

const DEADLINE_CHECK_INTERVAL_MS = 500;

function showStorageError(): void {
  showBanner('danger', i18n.t('tests.running.saveFailed'));
}

/** Null unless the running test has the id `attemptId`. Other tests' answers cause no render. */
export function useRunningTest(attemptId: string): RunningTest | null {
  const { runningTest } = useStudyStore();
  return useSyncExternalStore(runningTest.subscribe, () => {
    const test = runningTest.get();
    return test?.id === attemptId ? test : null;
  });
}

/** Updates only while the caller's screen has the focus, so a covered screen does not render. */
export function useRunningTestWhileFocused(): RunningTest | null {
  const { runningTest } = useStudyStore();
  const [test, setTest] = useState(runningTest.get);

  useFocusEffect(
    useCallback(() => {
      setTest(runningTest.get());
      // The transition lets the screen of a test that has just started render first.
      return runningTest.subscribe(() => startTransition(() => setTest(runningTest.get())));
    }, [runningTest]),
  );
  return test;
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
  const { isStoreLoaded } = useStudyQuery();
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
    if (isStoreLoaded) {
      reopenFinalTest();
    }
  }, [isStoreLoaded]);

  useEffect(() => {
    if (!deadline) {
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
  }, [deadline, runningTest, submitTest]);
}
