import { useTranslation } from 'react-i18next';

import { BookingButton } from './BookingPrompt';
import { LessonCard } from './LessonCard';
import { LessonFeedback } from './LessonFeedback';
import { LessonSummary } from './LessonSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefresh } from '../../hooks/useRefresh';
import type { SlotDetail, SlotRead } from '../../services/api/generated';
import { Card, Footer, Notice, ScrollContent, Section, Text, useIsDetailPane } from '../ui';

interface EndedLessonDetailProps {
  lesson: SlotDetail;
  onOpenLesson: (lesson: SlotRead) => void;
}

/** A lesson that has taken place or that the school cancelled, and the lesson after it. */
export function EndedLessonDetail({ lesson, onOpenLesson }: EndedLessonDetailProps) {
  const { t } = useTranslation();
  const refreshLessons = useRefresh(['lessons']);
  const isDetailPane = useIsDetailPane();
  const { nextLesson } = lesson;
  const suggestsBooking = !nextLesson || lesson.status === 'cancelled';

  return (
    <>
      <ScrollContent onRefresh={refreshLessons}>
        <Card>
          <LessonSummary lesson={lesson} />
        </Card>
        <LessonOutcome lesson={lesson} />
        <Section title={t('lessons.detail.nextLesson')}>
          {nextLesson ? (
            <LessonCard lesson={nextLesson} onPress={() => onOpenLesson(nextLesson)} />
          ) : (
            <Card>
              <Text color="secondary">{t('lessons.detail.noNextLesson')}</Text>
            </Card>
          )}
        </Section>
      </ScrollContent>
      {suggestsBooking && !isDetailPane && (
        <Footer>
          <BookingButton />
        </Footer>
      )}
    </>
  );
}

function LessonOutcome({ lesson }: { lesson: SlotDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  if (lesson.status === 'cancelled') {
    const [cancellation] = lesson.cancellations;
    const message = cancellation?.cancelledByName
      ? t('lessons.detail.cancelledBy', {
          name: cancellation.cancelledByName,
          time: formatDateTime(cancellation.cancelledAt),
        })
      : t('lessons.detail.cancelled');
    return <Notice tone="danger" icon="close-circle" message={message} />;
  }
  if (lesson.isNoShow) {
    return <Notice tone="warning" icon="warning" message={t('lessons.detail.noShow')} />;
  }
  if (!lesson.feedback) {
    return <Notice message={t('lessons.detail.noFeedback')} />;
  }
  return <LessonFeedback feedback={lesson.feedback} />;
}
