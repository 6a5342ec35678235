import { useTranslation } from 'react-i18next';

import { QuestionGrid } from './QuestionGrid';
import { countAnswers, type RunningTest } from '../../models/runningTest';
import { Button, Notice, Sheet } from '../ui';

export type OverviewMode = 'overview' | 'confirmation';

interface TestOverviewSheetProps {
  test: RunningTest;
  /** `confirmation` asks whether to submit with unanswered questions. */
  mode: OverviewMode;
  isSubmitting: boolean;
  onSelect: (questionIndex: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function TestOverviewSheet({
  test,
  mode,
  isSubmitting,
  onSelect,
  onSubmit,
  onClose,
}: TestOverviewSheetProps) {
  const { t } = useTranslation();
  const questionCount = test.questions.length;
  const answerCount = countAnswers(test);
  const isConfirmation = mode === 'confirmation';

  return (
    <Sheet
      isOpen
      onClose={onClose}
      overline={t('tests.unfinished.progress', { answerCount, questionCount })}
      title={t(isConfirmation ? 'tests.overview.confirmTitle' : 'tests.overview.title')}
      footer={
        <>
          <Button
            label={t(isConfirmation ? 'tests.overview.confirm' : 'tests.running.submit')}
            isPending={isSubmitting}
            onPress={onSubmit}
          />
          <Button
            variant="text"
            size="small"
            label={t('tests.overview.dismiss')}
            onPress={onClose}
          />
        </>
      }
    >
      {isConfirmation && (
        <Notice
          tone="warning"
          icon="warning"
          message={t('tests.overview.unansweredWarning', { count: questionCount - answerCount })}
        />
      )}
      <QuestionGrid test={test} onSelect={onSelect} />
    </Sheet>
  );
}
