import { RunningTestView } from '../../../components/tests/RunningTestView';
import { TestResultView } from '../../../components/tests/TestResultView';
import { useStudyQuery } from '../../../context/StudyContext';
import { useRunningTest } from '../../../hooks/runningTest';
import type { ScreenProps } from '../../../navigation/routes';

/** A test's questions while it runs and its result afterwards. `TestResult` opens an earlier one. */
export function TestScreen({ route }: ScreenProps<'Test' | 'TestResult'>) {
  const { attemptId } = route.params;
  const study = useStudyQuery().data;
  const test = useRunningTest();

  if (test?.id === attemptId) {
    return <RunningTestView key={attemptId} test={test} />;
  }
  const attempt = study?.attempts.find(({ id }) => id === attemptId);
  // A discarded test has no attempt while its screen closes.
  if (!study || !attempt) {
    return null;
  }
  return <TestResultView study={study} attempt={attempt} isJustFinished={route.name === 'Test'} />;
}
