import { useTranslation } from 'react-i18next';

import { RunningTestView } from '../../../components/tests/RunningTestView';
import { TestResultView } from '../../../components/tests/TestResultView';
import { QueryBoundary, Screen, StackHeader } from '../../../components/ui';
import { useStudyQuery } from '../../../context/StudyContext';
import { useAttempt } from '../../../hooks/attempts';
import { useRunningTest } from '../../../hooks/runningTest';
import type { ScreenProps } from '../../../navigation/routes';

/** A test's questions while it runs and its result afterwards. `TestResult` opens an earlier one. */
export function TestScreen({ route }: ScreenProps<'Test' | 'TestResult'>) {
  const { attemptId } = route.params;
  const test = useRunningTest(attemptId);

  if (test) {
    return <RunningTestView key={attemptId} test={test} />;
  }
  return <FinishedTest attemptId={attemptId} isJustFinished={route.name === 'Test'} />;
}

interface FinishedTestProps {
  attemptId: string;
  isJustFinished: boolean;
}

function FinishedTest({ attemptId, isJustFinished }: FinishedTestProps) {
  const { t } = useTranslation();
  const studyQuery = useStudyQuery();
  const study = studyQuery.data;
  const attempt = useAttempt(attemptId);

  // A test can end before the course of a newly chosen category has been downloaded.
  if (!study) {
    return (
      <Screen
        hidesRetryBanner
        header={<StackHeader title={t('common.tabs.Tests')} leadingAction="close" />}
      >
        <QueryBoundary query={studyQuery}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  // A discarded test has no attempt while its screen closes.
  if (!attempt) {
    return null;
  }
  return <TestResultView study={study} attempt={attempt} isJustFinished={isJustFinished} />;
}
