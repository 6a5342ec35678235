import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  type LayoutChangeEvent,
  type ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AnswerExplanation } from './AnswerExplanation';
import { LeaveTestGuard } from './LeaveTestGuard';
import { QuestionContent } from './QuestionContent';
import type { OverviewMode } from './SubmitTestButton';
import { TestControls } from './TestControls';
import { TestOverviewSheet } from './TestOverviewSheet';
import { TestTimer } from './TestTimer';
import { useSaveTest } from '../../hooks/runningTest';
import { getItemAt } from '../../models/arrays';
import {
  isCurrentAnswerRevealed,
  type RunningTest,
  setCurrentAnswer,
} from '../../models/runningTest';
import { ProgressBar, Screen, StackHeader } from '../ui';

export function RunningTestView({ test }: { test: RunningTest }) {
  const { t } = useTranslation();
  const saveTest = useSaveTest();
  const [overviewMode, setOverviewMode] = useState<OverviewMode | null>(null);
  const number = test.currentIndex + 1;
  const position = t('tests.question.position', { number, questionCount: test.questions.length });

  function showQuestion(currentIndex: number): void {
    setOverviewMode(null);
    saveTest({ ...test, currentIndex });
  }

  return (
    <Screen
      hidesRetryBanner
      header={
        <StackHeader title={position} leadingAction="close">
          {test.finalRules && <TestTimer deadline={test.finalRules.deadline} />}
        </StackHeader>
      }
    >
      <ProgressBar height={3} fraction={number / test.questions.length} label={position} />
      <CurrentQuestion test={test} />
      <TestControls test={test} onShowQuestion={showQuestion} onShowOverview={setOverviewMode} />
      {overviewMode && (
        <TestOverviewSheet
          test={test}
          mode={overviewMode}
          onChangeMode={setOverviewMode}
          onSelect={showQuestion}
          onClose={() => setOverviewMode(null)}
        />
      )}
      <LeaveTestGuard test={test} />
    </Screen>
  );
}

function CurrentQuestion({ test }: { test: RunningTest }) {
  const { t } = useTranslation();
  const saveTest = useSaveTest();
  const scrollViewRef = useRef<ScrollView>(null);
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const question = getItemAt(test.questions, test.currentIndex);
  const answer = getItemAt(test.answers, test.currentIndex);
  const isRevealed = isCurrentAnswerRevealed(test);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  function saveAnswer(optionIndex: number): void {
    const answeredTest = setCurrentAnswer(test, optionIndex, new Date());
    saveTest(answeredTest);
    if (isCurrentAnswerRevealed(answeredTest)) {
      const verdict = optionIndex === question.correctIndex ? 'correct' : 'wrong';
      AccessibilityInfo.announceForAccessibility(t(`tests.explanation.${verdict}`));
    }
  }

  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - windowHeight / 3);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <QuestionContent
      ref={scrollViewRef}
      question={question}
      selectedIndex={answer}
      correctIndex={isRevealed ? question.correctIndex : undefined}
      onSelect={isRevealed ? undefined : saveAnswer}
    >
      {isRevealed && (
        <View key={question.id} onLayout={scrollToExplanation}>
          <AnswerExplanation question={question} answer={answer} />
        </View>
      )}
    </QuestionContent>
  );
}
