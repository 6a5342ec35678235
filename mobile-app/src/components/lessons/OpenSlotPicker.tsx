import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayStrip } from './DayStrip';
import { InstructorFilter } from './InstructorFilter';
import { OpenSlotList } from './OpenSlotList';
import { useActiveCategory } from '../../hooks/account';
import { useOpenDays } from '../../hooks/lessons';
import { useRefresh } from '../../hooks/useRefresh';
import { fillClosedDays } from '../../models/booking';
import type { OpenDayRead, SlotRead } from '../../services/api/generated';
import { EmptyState, ListToolbar, QueryBoundary, ScrollContent, SkeletonBlock } from '../ui';

/** The school's open slots in the active category, by day and instructor. */
export function OpenSlotPicker({ onSelect }: { onSelect: (slot: SlotRead) => void }) {
  const { t } = useTranslation();
  const category = useActiveCategory();
  const refreshLessons = useRefresh(['lessons']);
  const [instructorId, setInstructorId] = useState<string | null>(null);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const openDaysQuery = useOpenDays({ category, instructorId });
  const days = fillClosedDays(openDaysQuery.data ?? []);
  const selectedDay = days.find((day) => day.date === chosenDate) ?? days[0];

  function describeDay({ date, openSlotCount: count }: OpenDayRead) {
    return count > 0
      ? {
          date,
          caption: t('lessons.booking.openCount', { count }),
          captionColor: 'success' as const,
        }
      : { date, caption: t('lessons.booking.noneOpen'), captionColor: 'tertiary' as const };
  }

  return (
    <>
      <ListToolbar>
        {openDaysQuery.isPending && <SkeletonBlock height={86} />}
        {selectedDay && (
          <DayStrip
            days={days.map(describeDay)}
            selectedDate={selectedDay.date}
            onSelect={setChosenDate}
          />
        )}
        <InstructorFilter instructorId={instructorId} onChange={setInstructorId} />
      </ListToolbar>
      <QueryBoundary query={openDaysQuery}>
        {() =>
          selectedDay ? (
            <OpenSlotList
              key={selectedDay.date}
              date={selectedDay.date}
              instructorId={instructorId}
              onSelect={onSelect}
              onRefresh={refreshLessons}
            />
          ) : (
            <ScrollContent onRefresh={refreshLessons}>
              <EmptyState
                icon="calendar"
                title={t('lessons.booking.emptyTitle')}
                message={t(
                  instructorId
                    ? 'lessons.booking.emptyForInstructor'
                    : 'lessons.booking.emptyMessage',
                )}
              />
            </ScrollContent>
          )
        }
      </QueryBoundary>
    </>
  );
}
