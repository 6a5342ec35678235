import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnswerExplanation } from './AnswerExplanation';
import { QuestionView } from './QuestionView';
import { useTheme } from '../../context/ThemeContext';
import { PICTURE_ASPECT_RATIO } from '../../models/pictures';
import type { QuestionRead } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { SourceNote } from '../theory/SourceNote';
import { Card, Column, Icon, Row, Text, Touchable } from '../ui';

interface AnswerCardProps {
  /** The question's position in its test, from 1. */
  number: number;
  question: QuestionRead;
  answer: number | null;
  isExpanded: boolean;
  onToggle: () => void;
}

/** One answer of a finished test. Expanded, it shows the whole question and its explanation. */
export function AnswerCard({ number, question, answer, isExpanded, onToggle }: AnswerCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCorrect = answer === question.correctIndex;
  const chosenText = answer === null ? t('tests.explanation.unanswered') : question.options[answer];

  return (
    <Card isPadded={false}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
        <Row justify="space-between">
          <Text variant="label" color="tertiary">
            {t('tests.question.number', { number })}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="tertiary" />
        </Row>
        {!isExpanded && (
          <>
            <Row align="flex-start" gap="md">
              <Text variant="bodyStrong" fill>
                {question.text}
              </Text>
              {question.imageRef !== null && (
                <MediaImage
                  isThumbnail
                  path={question.imageRef}
                  label=""
                  style={[styles.thumbnail, { backgroundColor: colors.background.sign }]}
                />
              )}
            </Row>
            {!isCorrect && <OptionSummary text={chosenText} isCorrect={false} />}
            <OptionSummary text={question.options[question.correctIndex]} isCorrect />
            {!isCorrect && (
              <>
                <Text color="secondary">{question.explanation}</Text>
                <SourceNote source={question.source} />
              </>
            )}
          </>
        )}
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          <QuestionView
            question={question}
            selectedIndex={answer}
            correctIndex={question.correctIndex}
          />
          <AnswerExplanation question={question} answer={answer} />
        </Column>
      )}
    </Card>
  );
}

function OptionSummary({ text, isCorrect }: { text: string | undefined; isCorrect: boolean }) {
  const { t } = useTranslation();
  const tone = isCorrect ? 'success' : 'danger';
  const label = t(isCorrect ? 'tests.question.correctOption' : 'tests.question.chosenOption');

  return (
    <Row align="flex-start">
      <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={20} color={tone} />
      <Text aria-label={`${label}: ${text}`} color={tone} fill>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, gap: spacing.sm },
  thumbnail: { width: 96, aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: radii.chip },
  details: { padding: spacing.lg, paddingTop: 0 },
});
