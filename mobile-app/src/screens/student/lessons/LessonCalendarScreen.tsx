import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingButton, BookingEmptyState } from '../../../components/lessons/BookingPrompt';
import { LessonCard } from '../../../components/lessons/LessonCard';
import { LessonDetailPane } from '../../../components/lessons/LessonDetailPane';
import { LessonListView } from '../../../components/lessons/LessonListView';
import { LessonMonthView } from '../../../components/lessons/LessonMonthView';
import {
  ChipGroup,
  NoSelectionState,
  Footer,
  QueryBoundary,
  Skeleton,
  SkeletonBlock,
  SplitView,
} from '../../../components/ui';
import { useOwnLessons } from '../../../hooks/lessons';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useNow } from '../../../hooks/useNow';
import { useRefresh } from '../../../hooks/useRefresh';
import { findUpcomingBooking } from '../../../models/lessons';
import { getStockholmDate } from '../../../models/time';
import type { DrivingScreenProps } from '../../../navigation/routes';
import type { SlotRead } from '../../../services/api/generated';

const VIEWS = ['month', 'list'] as const;
const CALENDAR_PANE_MIN_WIDTH = 356;

export function LessonCalendarScreen(screenProps: DrivingScreenProps<'Lessons'>) {
  const lessonsQuery = useOwnLessons();

  return (
    <QueryBoundary
      query={lessonsQuery}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={320} />
          <SkeletonBlock height={120} />
        </Skeleton>
      }
    >
      {(lessons) =>
        lessons.length > 0 ? (
          <LessonCalendar {...screenProps} lessons={lessons} />
        ) : (
          <BookingEmptyState />
        )
      }
    </QueryBoundary>
  );
}

interface LessonCalendarProps extends DrivingScreenProps<'Lessons'> {
  lessons: SlotRead[];
}

/** The selection is in the route's params, so that a booking can open the calendar on its lesson. */
function LessonCalendar({ navigation, route, lessons }: LessonCalendarProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const now = useNow();
  const refresh = useRefresh(['account', 'lessons']);
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const upcomingBooking = findUpcomingBooking(lessons, now);
  const selectedDate = route.params?.date ?? getStockholmDate(upcomingBooking?.start ?? now);
  const selectedSlotId = route.params?.slotId ?? upcomingBooking?.id;

  function openLesson(lesson: SlotRead): void {
    if (isTablet) {
      navigation.setParams({ date: getStockholmDate(lesson.start), slotId: lesson.id });
    } else {
      navigation.navigate('LessonDetail', { slotId: lesson.id });
    }
  }

  function selectDate(date: string): void {
    const firstLesson = lessons.find((lesson) => getStockholmDate(lesson.start) === date);
    navigation.setParams({ date, slotId: firstLesson?.id ?? selectedSlotId });
  }

  const viewProps = {
    lessons,
    onRefresh: refresh,
    viewSwitch: (
      <ChipGroup
        label={t('lessons.calendar.view')}
        options={VIEWS.map((value) => ({ value, label: t(`lessons.calendar.${value}`) }))}
        value={view}
        onChange={setView}
      />
    ),
    renderLesson: (lesson: SlotRead) => (
      <LessonCard
        key={lesson.id}
        lesson={lesson}
        isSelected={isTablet && lesson.id === selectedSlotId}
        onPress={() => openLesson(lesson)}
      />
    ),
  };

  return (
    <SplitView
      listMinWidth={CALENDAR_PANE_MIN_WIDTH}
      list={
        <>
          {view === 'month' ? (
            <LessonMonthView {...viewProps} selectedDate={selectedDate} onSelectDate={selectDate} />
          ) : (
            <LessonListView {...viewProps} />
          )}
          <Footer>
            <BookingButton />
          </Footer>
        </>
      }
      detail={
        selectedSlotId ? (
          <LessonDetailPane
            key={selectedSlotId}
            slotId={selectedSlotId}
            onOpenLesson={openLesson}
            onCancelled={() => navigation.setParams({ slotId: undefined })}
          />
        ) : (
          <NoSelectionState
            icon="calendar-outline"
            title={t('lessons.calendar.selectTitle')}
            message={t('lessons.calendar.selectMessage')}
          />
        )
      }
    />
  );
}
