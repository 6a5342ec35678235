import { useTranslation } from 'react-i18next';

import { BookingButton } from './BookingPrompt';
import { EndedLessonDetail } from './EndedLessonDetail';
import { UpcomingLessonDetail } from './UpcomingLessonDetail';
import { useSlot } from '../../hooks/lessons';
import { useNow } from '../../hooks/useNow';
import { isUpcomingBooking } from '../../models/lessons';
import { getErrorReason } from '../../services/api/errors';
import type { SlotRead } from '../../services/api/generated';
import {
  EmptyState,
  QueryBoundary,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
} from '../ui';

interface LessonDetailPaneProps {
  slotId: string;
  onOpenLesson: (lesson: SlotRead) => void;
  onCancelled: () => void;
}

/** The body of Lesson detail, which a tablet also shows beside the calendar. */
export function LessonDetailPane({ slotId, onOpenLesson, onCancelled }: LessonDetailPaneProps) {
  const { t } = useTranslation();
  const now = useNow();
  const lessonQuery = useSlot(slotId);
  // A released slot is open, or not found once another student has booked it.
  const isReleased =
    lessonQuery.data?.status === 'open' || getErrorReason(lessonQuery.error) === 'not_found';

  if (isReleased) {
    return (
      <ScrollContent onRefresh={lessonQuery.refetch}>
        <EmptyState
          icon="calendar-clear"
          title={t('lessons.detail.releasedTitle')}
          message={t('lessons.detail.releasedMessage')}
        >
          <BookingButton />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <QueryBoundary
      query={lessonQuery}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={200} />
          <SkeletonBlock height={96} />
          <SkeletonList rowCount={2} />
        </Skeleton>
      }
    >
      {(lesson) =>
        isUpcomingBooking(lesson, now) ? (
          <UpcomingLessonDetail lesson={lesson} onCancelled={onCancelled} />
        ) : (
          <EndedLessonDetail lesson={lesson} onOpenLesson={onOpenLesson} />
        )
      }
    </QueryBoundary>
  );
}
