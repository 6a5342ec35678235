import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AnswerList } from './AnswerList';
import { ResultSummary } from './ResultSummary';
import { TestLaunchSheet } from './TestLaunchSheet';
import type { Study } from '../../context/StudyContext';
import { useTestLauncher } from '../../hooks/useTestLauncher';
import { getWrongQuestionIds, type StoredAttempt } from '../../models/attempts';
import { findQuestions } from '../../models/questionSelection';
import { Button, Confetti, Footer, Screen, StackHeader } from '../ui';

interface TestResultViewProps {
  study: Study;
  attempt: StoredAttempt;
  /** False for a result that is opened from the history. */
  isJustFinished?: boolean;
}

export function TestResultView({ study, attempt, isJustFinished = false }: TestResultViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const launcher = useTestLauncher(study);
  const { course } = study;
  const questionIds = getWrongQuestionIds(attempt);
  // Retired and locked questions can be read, but not retried.
  const retryCount = findQuestions(course.questions, questionIds).length;
  const isSuccess = attempt.passed ?? questionIds.length === 0;

  return (
    <Screen
      hidesRetryBanner
      header={
        <StackHeader
          title={t(`tests.types.${attempt.type}`)}
          leadingAction={isJustFinished ? 'close' : 'back'}
        />
      }
    >
      <AnswerList
        key={attempt.id}
        attempt={attempt}
        course={course}
        header={<ResultSummary attempt={attempt} limits={course.testLimits} />}
      />
      {retryCount > 0 && (
        <Footer>
          <Button
            icon="refresh"
            label={t('tests.result.retry', { count: retryCount })}
            onPress={() => launcher.requestTest({ type: 'retry', questionIds })}
          />
        </Footer>
      )}
      {retryCount === 0 && isJustFinished && (
        <Footer>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </Footer>
      )}
      <TestLaunchSheet launcher={launcher} />
      {isJustFinished && isSuccess && <Confetti />}
    </Screen>
  );
}
