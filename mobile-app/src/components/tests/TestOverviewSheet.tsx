import { useTranslation } from 'react-i18next';

import { QuestionGrid } from './QuestionGrid';
import { type OverviewMode, SubmitTestButton } from './SubmitTestButton';
import { countAnswers, type RunningTest } from '../../models/runningTest';
import { Button, Notice, Sheet } from '../ui';

interface TestOverviewSheetProps {
  test: RunningTest;
  mode: OverviewMode;
  onChangeMode: (mode: OverviewMode) => void;
  onSelect: (questionIndex: number) => void;
  onClose: () => void;
}

export function TestOverviewSheet({
  test,
  mode,
  onChangeMode,
  onSelect,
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
          <SubmitTestButton test={test} overviewMode={mode} onShowOverview={onChangeMode} />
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
