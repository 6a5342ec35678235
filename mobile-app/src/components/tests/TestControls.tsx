import { useTranslation } from 'react-i18next';

import { type OverviewMode, SubmitTestButton } from './SubmitTestButton';
import { useSaveTest } from '../../hooks/runningTest';
import { type RunningTest, toggleCurrentFlag } from '../../models/runningTest';
import { Button, Column, Footer, IconButton, Row } from '../ui';

interface TestControlsProps {
  test: RunningTest;
  onShowQuestion: (questionIndex: number) => void;
  onShowOverview: (mode: OverviewMode) => void;
}

export function TestControls({ test, onShowQuestion, onShowOverview }: TestControlsProps) {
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
          onPress={() => onShowOverview('overview')}
        />
        <Column fill>
          {isLastQuestion ? (
            <SubmitTestButton test={test} overviewMode={null} onShowOverview={onShowOverview} />
          ) : (
            <Button
              label={t('tests.running.next')}
              onPress={() => onShowQuestion(currentIndex + 1)}
            />
          )}
        </Column>
      </Row>
    </Footer>
  );
}
