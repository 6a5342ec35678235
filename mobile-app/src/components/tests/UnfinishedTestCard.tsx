import { useTranslation } from 'react-i18next';

import { TestTimer } from './TestTimer';
import { countAnswers, type RunningTest } from '../../models/runningTest';
import { Button, Card, Column, Heading, ProgressBar, Row, Text } from '../ui';

interface UnfinishedTestCardProps {
  test: RunningTest;
  onResume: () => void;
}

export function UnfinishedTestCard({ test, onResume }: UnfinishedTestCardProps) {
  const { t } = useTranslation();
  const answerCount = countAnswers(test);
  const questionCount = test.questions.length;
  const progress = t('tests.unfinished.progress', { answerCount, questionCount });

  return (
    <Card tone="accent">
      <Row gap="md">
        <Column fill>
          <Heading
            overline={t('tests.unfinished.overline')}
            title={t(`tests.types.${test.type}`)}
          />
          <Text variant="caption" color="secondary">
            {progress}
          </Text>
        </Column>
        {test.finalRules && <TestTimer deadline={test.finalRules.deadline} />}
      </Row>
      <ProgressBar label={progress} fraction={answerCount / questionCount} />
      <Button size="small" label={t('tests.unfinished.resume')} onPress={onResume} />
    </Card>
  );
}
