import { useTranslation } from 'react-i18next';

import { LessonPlanCard } from './LessonPlanCard';
import { isPlanEmpty } from '../../models/lessons';
import type { FeedbackRead } from '../../services/api/generated';
import { Card, Section, Text } from '../ui';

/** The instructor's text, then the focus steps and the plan for the next lesson. */
export function LessonFeedback({ feedback }: { feedback: FeedbackRead }) {
  const { t } = useTranslation();

  return (
    <>
      {feedback.text ? (
        <Section title={t('lessons.detail.feedback')}>
          <Card>
            <Text variant="reader" selectable>
              {feedback.text}
            </Text>
          </Card>
        </Section>
      ) : null}
      {!isPlanEmpty(feedback) && (
        <Section title={t('lessons.detail.nextTime')}>
          <LessonPlanCard plan={feedback} />
        </Section>
      )}
    </>
  );
}
