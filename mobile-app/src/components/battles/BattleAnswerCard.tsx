import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBattleTexts } from '../../hooks/useBattleTexts';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Battle } from '../../models/battles';
import type { QuestionRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { AnswerExplanation } from '../tests/AnswerExplanation';
import { QuestionView } from '../tests/QuestionView';
import { Card, Column, Icon, Row, Text, Touchable } from '../ui';

interface BattleAnswerCardProps {
  battle: Battle;
  question: QuestionRead;
  questionIndex: number;
}

/** What each player answered. Expanded, it shows the whole question and its explanation. */
export function BattleAnswerCard({ battle, question, questionIndex }: BattleAnswerCardProps) {
  const { t } = useTranslation();
  const { rivalName } = useBattleTexts(battle);
  const { isOpen, open, close } = useDisclosure();
  const ownAnswer = battle.self.result?.answers[questionIndex] ?? null;
  const rivalAnswer = battle.rival.result?.answers[questionIndex];

  return (
    <Card>
      <Touchable aria-expanded={isOpen} onPress={isOpen ? close : open} style={styles.summary}>
        <Row justify="space-between">
          <Text variant="label" color="tertiary">
            {t('tests.question.number', { number: questionIndex + 1 })}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="tertiary" />
        </Row>
        {!isOpen && <Text variant="bodyStrong">{question.text}</Text>}
        <PlayerAnswer name={t('battles.you')} question={question} answer={ownAnswer} />
        {rivalAnswer !== undefined && (
          <PlayerAnswer name={rivalName} question={question} answer={rivalAnswer} />
        )}
      </Touchable>
      {isOpen && (
        <Column gap="md">
          <QuestionView
            question={question}
            selectedIndex={ownAnswer}
            correctIndex={question.correctIndex}
          />
          <AnswerExplanation question={question} answer={ownAnswer} />
        </Column>
      )}
    </Card>
  );
}

interface PlayerAnswerProps {
  name: string;
  question: QuestionRead;
  answer: number | null;
}

function PlayerAnswer({ name, question, answer }: PlayerAnswerProps) {
  const { t } = useTranslation();
  const isCorrect = answer === question.correctIndex;
  const tone = isCorrect ? 'success' : 'danger';
  const verdict = t(isCorrect ? 'tests.explanation.correct' : 'tests.explanation.wrong');
  const option = answer === null ? t('tests.explanation.unanswered') : question.options[answer];

  return (
    <Row align="flex-start">
      <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={20} color={tone} />
      <Text aria-label={`${name}: ${verdict}. ${option}`} color="secondary" fill>
        <Text variant="bodyStrong" color={tone}>
          {name}:
        </Text>{' '}
        {option}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
