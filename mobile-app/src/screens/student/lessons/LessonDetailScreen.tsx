import { useTranslation } from 'react-i18next';

import { BookingButton } from '../../../components/lessons/BookingPrompt';
import { EndedLessonDetail } from '../../../components/lessons/EndedLessonDetail';
import { UpcomingLessonDetail } from '../../../components/lessons/UpcomingLessonDetail';
import {
  EmptyState,
  QueryBoundary,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  StackHeader,
} from '../../../components/ui';
import { useSlot } from '../../../hooks/lessons';
import { useNow } from '../../../hooks/useNow';
import { isUpcomingBooking } from '../../../models/lessons';
import type { ScreenProps } from '../../../navigation/routes';
import { getErrorReason } from '../../../services/api/errors';
import type { SlotRead } from '../../../services/api/generated';

export function LessonDetailScreen({ navigation, route }: ScreenProps<'LessonDetail'>) {
  const { t } = useTranslation();
  const { slotId } = route.params;
  const lessonNumber = useSlot(slotId).data?.lessonNumber;
  const title = lessonNumber
    ? t('lessons.detail.numberedTitle', { number: lessonNumber })
    : t('lessons.detail.title');

  return (
    <Screen header={<StackHeader title={title} />}>
      <LessonDetailPane
        key={slotId}
        slotId={slotId}
        onOpenLesson={(lesson) => navigation.push('LessonDetail', { slotId: lesson.id })}
        onCancelled={() => navigation.goBack()}
      />
    </Screen>
  );
}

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
