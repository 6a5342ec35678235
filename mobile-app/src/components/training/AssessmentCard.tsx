import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RatingBar } from './RatingBar';
import { useAuthSession } from '../../context/AuthContext';
import type { SelfAssessmentRead } from '../../services/api/generated';
import { Card, Column, Row, Tag, Text } from '../ui';

interface AssessmentCardProps {
  assessment: SelfAssessmentRead;
  isFocusStep: boolean;
  onPress: () => void;
}

/** A driving step with the student's and the instructor's rating. */
export function AssessmentCard({ assessment, isFocusStep, onPress }: AssessmentCardProps) {
  const { t } = useTranslation();
  const { role } = useAuthSession();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Column gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">{`${assessment.order} · ${assessment.title}`}</Text>
          {isFocusStep && <Tag tone="info" label={t('training.nextFocus')} />}
        </Row>
        <RatingBar
          tone="accent"
          label={t(role === 'student' ? 'training.rating.you' : 'common.roles.student')}
          rating={assessment.studentRating}
        />
        <RatingBar
          tone="info"
          label={t('common.roles.instructor')}
          rating={assessment.instructorRating}
        />
        {assessment.note ? (
          <Text variant="caption" color="tertiary">
            {assessment.note}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
