import { useTranslation } from 'react-i18next';

import { useActiveCategory } from '../../hooks/account';
import { useOwnLessons } from '../../hooks/lessons';
import { useChapterCounts } from '../../hooks/readingProgress';
import { usePrivateSessions } from '../../hooks/training';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { allowsPrivateDriving } from '../../models/categories';
import { countAttendedLessons, isUpcomingBooking } from '../../models/lessons';
import { roundToHours } from '../../models/privateSessions';
import { DividedItems, MetricRow } from '../ui';

/** Stands for a figure that has not loaded. */
const UNKNOWN_VALUE = '–';

/** The student's totals in the active category. */
export function ProgressMetrics() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const category = useActiveCategory();
  const now = useNow();
  const { readCount, totalCount } = useChapterCounts();
  const lessons = useOwnLessons().data?.filter((lesson) => lesson.category === category);
  const upcomingBookings = lessons?.filter((lesson) => isUpcomingBooking(lesson, now));
  const privateSessions = usePrivateSessions().data;
  const hours = privateSessions && formatNumber(roundToHours(privateSessions.totalDoneMin));

  return (
    <DividedItems>
      <MetricRow
        label={t('home.metrics.chapters')}
        value={totalCount > 0 ? `${readCount}/${totalCount}` : UNKNOWN_VALUE}
      />
      <MetricRow
        label={t('home.metrics.lessons')}
        value={lessons ? countAttendedLessons(lessons) : UNKNOWN_VALUE}
      />
      {allowsPrivateDriving(category) ? (
        <MetricRow
          label={t('home.metrics.private')}
          value={hours ? t('common.hours', { hours }) : UNKNOWN_VALUE}
        />
      ) : (
        <MetricRow
          label={t('home.metrics.booked')}
          value={upcomingBookings?.length ?? UNKNOWN_VALUE}
        />
      )}
    </DividedItems>
  );
}
