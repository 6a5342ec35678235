import { useTranslation } from 'react-i18next';

import { useSubmitTest } from '../../hooks/runningTest';
import type { RunningTest } from '../../models/runningTest';
import { Button } from '../ui';

/** `confirmation` asks whether to submit with unanswered questions. */
export type OverviewMode = 'overview' | 'confirmation';

interface SubmitTestButtonProps {
  test: RunningTest;
  /** Null for a button outside the overview sheet. */
  overviewMode: OverviewMode | null;
  onShowOverview: (mode: OverviewMode) => void;
}

/** Holds the submission's state itself, so that it renders neither question nor overview again. */
export function SubmitTestButton({ test, overviewMode, onShowOverview }: SubmitTestButtonProps) {
  const { t } = useTranslation();
  const submitTest = useSubmitTest();

  function requestSubmission(): void {
    if (test.answers.includes(null) && overviewMode !== 'confirmation') {
      onShowOverview('confirmation');
    } else if (test.flags.includes(true) && overviewMode === null) {
      onShowOverview('overview');
    } else {
      submitTest.mutate();
    }
  }

  return (
    <Button
      label={t(overviewMode === 'confirmation' ? 'tests.overview.confirm' : 'tests.running.submit')}
      isPending={submitTest.isPending}
      onPress={requestSubmission}
    />
  );
}
