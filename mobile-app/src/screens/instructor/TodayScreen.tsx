import { useTranslation } from 'react-i18next';

import { InboxButton } from '../../components/notifications/InboxButton';
import { InstructorLessonCard } from '../../components/schedule/InstructorLessonCard';
import { PendingWorkCard } from '../../components/schedule/PendingWorkCard';
import { TodayLessons } from '../../components/schedule/TodayLessons';
import { OwnStudents } from '../../components/students/OwnStudents';
import {
  QueryBoundary,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  TabHeader,
  TwoColumns,
} from '../../components/ui';
import { useCurrentSchedule } from '../../hooks/schedule';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { findUpcomingBooking } from '../../models/lessons';
import { getStockholmDate } from '../../models/time';

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const isTablet = useIsTablet();
  const scheduleQuery = useCurrentSchedule();
  const refresh = useRefresh([
    'chat',
    'lessons',
    'membership',
    'notifications',
    'student_overview',
  ]);
  const nextLesson = findUpcomingBooking(scheduleQuery.data ?? [], now);

  return (
    <Screen
      header={
        <TabHeader
          overline={formatDate(getStockholmDate(now), 'long')}
          title={t('common.tabs.Today')}
        >
          <InboxButton />
        </TabHeader>
      }
    >
      <QueryBoundary
        query={scheduleQuery}
        skeleton={
          <Skeleton isWide>
            <TwoColumns
              left={
                <>
                  <SkeletonBlock height={200} />
                  <SkeletonBlock height={90} />
                </>
              }
              right={<SkeletonList rowCount={4} />}
            />
          </Skeleton>
        }
      >
        {(slots) => (
          <ScrollContent isWide onRefresh={refresh}>
            <TwoColumns
              left={
                <>
                  {nextLesson && <InstructorLessonCard lesson={nextLesson} now={now} />}
                  <PendingWorkCard />
                  {isTablet && <OwnStudents />}
                </>
              }
              right={
                <>
                  <TodayLessons slots={slots} now={now} />
                  {!isTablet && <OwnStudents />}
                </>
              }
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
