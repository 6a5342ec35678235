import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QuestionRead } from '../../services/api/generated';
import { AudioButton } from '../audio/AudioButton';
import { SourceNote } from '../theory/SourceNote';
import { Button, Card, Column, Icon, Row, Text } from '../ui';

interface AnswerExplanationProps {
  question: QuestionRead;
  answer: number | null;
}

/** Whether `answer` was correct and why, with the source and a way to report the question. */
export function AnswerExplanation({ question, answer }: AnswerExplanationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCorrect = answer === question.correctIndex;
  const tone = isCorrect ? 'success' : 'danger';
  const wrongLabel = t(
    answer === null ? 'tests.explanation.unanswered' : 'tests.explanation.wrong',
  );

  return (
    <Card>
      <Row>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={tone} />
        <Text variant="heading" color={tone} fill>
          {isCorrect ? t('tests.explanation.correct') : wrongLabel}
        </Text>
        <AudioButton texts={[question.explanation]} label={t('tests.explanation.readAloud')} />
      </Row>
      <Text>{question.explanation}</Text>
      <Column gap="xs">
        <SourceNote source={question.source} />
        <Button
          variant="text"
          size="small"
          icon="alert-circle-outline"
          label={t('tests.report.open')}
          onPress={() =>
            navigation.navigate('QuestionReport', {
              questionId: question.id,
              questionText: question.text,
            })
          }
        />
      </Column>
    </Card>
  );
}
