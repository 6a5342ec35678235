import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveTest } from './runningTest';
import { useCourseQuery } from '../context/CourseContext';
import { type Study, useStudyStore } from '../context/StudyContext';
import { selectQuestions, type TestRequest } from '../models/questionSelection';
import { countAnswers, createRunningTest, type RunningTest } from '../models/runningTest';
import type { AttemptLimits } from '../services/api/generated';
import { showBanner } from '../services/banners';

/** What the student must see or decide before a test can start. */
type LaunchPrompt =
  | { kind: 'unlock' }
  | { kind: 'finalRules'; limits: AttemptLimits }
  | { kind: 'unfinishedTest'; test: RunningTest; onDiscard: () => void };

export interface TestLauncher {
  prompt: LaunchPrompt | null;
  closePrompt: () => void;
  /** Asks for an access code, unless one is redeemed and the full course is downloading. */
  requestUnlock: () => void;
  /** Starts the test, or sets the `prompt` that must come first. */
  requestTest: (request: TestRequest) => void;
  /** Starts the test without a prompt, replacing a running one. */
  startTest: (request: TestRequest) => void;
  openTest: (test: RunningTest) => void;
}

/** The caller renders a `TestLaunchSheet` with the returned launcher. */
export function useTestLauncher({ course, schedule, readiness }: Study): TestLauncher {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courseQuery = useCourseQuery();
  const store = useStudyStore();
  const saveTest = useSaveTest();
  const [prompt, setPrompt] = useState<LaunchPrompt | null>(null);

  function openTest(test: RunningTest): void {
    setPrompt(null);
    navigation.navigate('Test', { attemptId: test.id });
  }

  function startTest(request: TestRequest): void {
    const { type } = request;
    const now = new Date();
    const questions = selectQuestions(request, {
      course,
      schedule,
      chapterAccuracies: readiness.chapters,
      now,
      random: Math.random,
    });
    if (!questions) {
      setPrompt(null);
      showBanner('info', t(type === 'review' ? 'tests.review.allDone' : 'tests.tooFewQuestions'));
      return;
    }
    const hasExtraTime = request.type === 'final' && request.hasExtraTime === true;
    const test = createRunningTest(
      { id: randomUUID(), type, questions, hasExtraTime, course },
      now,
    );
    saveTest(test);
    openTest(test);
  }

  function showRulesOrStart(request: TestRequest): void {
    if (request.type === 'final') {
      setPrompt({ kind: 'finalRules', limits: course.testLimits });
    } else {
      startTest(request);
    }
  }

  function requestUnlock(): void {
    if (courseQuery.isAwaitingFullAccess) {
      showBanner('info', t('downloads.awaitingFullAccess'));
      void courseQuery.refetch();
    } else {
      setPrompt({ kind: 'unlock' });
    }
  }

  function requestTest(request: TestRequest): void {
    const test = store.runningTest.get();
    const requiresGrant = request.type === 'final' || request.type === 'custom';
    if (requiresGrant && !course.hasFullAccess) {
      requestUnlock();
    } else if (test && countAnswers(test) > 0) {
      setPrompt({ kind: 'unfinishedTest', test, onDiscard: () => showRulesOrStart(request) });
    } else {
      showRulesOrStart(request);
    }
  }

  return {
    prompt,
    closePrompt: () => setPrompt(null),
    requestUnlock,
    requestTest,
    startTest,
    openTest,
  };
}
