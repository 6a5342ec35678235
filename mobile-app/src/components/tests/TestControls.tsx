import { useTranslation } from 'react-i18next';

import { useSaveTest } from '../../hooks/runningTest';
import { type RunningTest, toggleCurrentFlag } from '../../models/runningTest';
import { Button, Footer, IconButton, Row } from '../ui';

interface TestControlsProps {
  test: RunningTest;
  isSubmitting: boolean;
  onShowQuestion: (questionIndex: number) => void;
  onShowOverview: () => void;
  onSubmit: () => void;
}

export function TestControls({
  test,
  isSubmitting,
  onShowQuestion,
  onShowOverview,
  onSubmit,
}: TestControlsProps) {
  const { t } = useTranslation();
  const saveTest = useSaveTest();
  const { currentIndex } = test;
  const isFlagged = test.flags[currentIndex];
  const isLastQuestion = currentIndex === test.questions.length - 1;

  return (
    <Footer>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('tests.running.previous')}
          isDisabled={currentIndex === 0}
          onPress={() => onShowQuestion(currentIndex - 1)}
        />
        <IconButton
          icon={isFlagged ? 'flag' : 'flag-outline'}
          variant={isFlagged ? 'active' : 'outlined'}
          label={t(isFlagged ? 'tests.running.unflag' : 'tests.running.flag')}
          onPress={() => saveTest(toggleCurrentFlag(test))}
        />
        <IconButton
          icon="grid-outline"
          label={t('tests.overview.title')}
          onPress={onShowOverview}
        />
        <Button
          fill
          label={t(isLastQuestion ? 'tests.running.submit' : 'tests.running.next')}
          isPending={isSubmitting}
          onPress={isLastQuestion ? onSubmit : () => onShowQuestion(currentIndex + 1)}
        />
      </Row>
    </Footer>
  );
}
