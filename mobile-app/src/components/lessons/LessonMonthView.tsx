import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookingPromptCard } from './BookingPrompt';
import { MonthGrid } from './MonthGrid';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../i18n/formatters';
import { addMonthsToDate, isSameMonth } from '../../models/calendar';
import { findUpcomingBooking, indexLessonsByDate } from '../../models/lessons';
import type { SlotRead } from '../../services/api/generated';
import { sizes, spacing } from '../../theme';
import { AnnouncedText, Card, IconButton, Row, ScrollContent, Text } from '../ui';

interface LessonMonthViewProps {
  lessons: SlotRead[];
  selectedDate: string;
  viewSwitch: ReactNode;
  renderLesson: (lesson: SlotRead) => ReactElement;
  onSelectDate: (date: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function LessonMonthView({
  lessons,
  selectedDate,
  viewSwitch,
  renderLesson,
  onSelectDate,
  onRefresh,
}: LessonMonthViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const hasUpcomingBooking = findUpcomingBooking(lessons, useNow()) !== undefined;
  const lessonsByDate = useMemo(() => indexLessonsByDate(lessons), [lessons]);
  const selectedLessons = lessonsByDate.get(selectedDate);

  /** Selects the other month's first lesson, or the same day if it has none. */
  function changeMonth(monthCount: number): void {
    const sameDay = addMonthsToDate(selectedDate, monthCount);
    onSelectDate([...lessonsByDate.keys()].find((date) => isSameMonth(date, sameDay)) ?? sameDay);
  }

  return (
    <ScrollContent onRefresh={onRefresh}>
      <Card isPadded={false} style={styles.card}>
        <Row wrap gap="xs" justify="flex-end" style={styles.header}>
          <Row style={styles.monthSwitch}>
            <IconButton
              variant="plain"
              icon="chevron-back"
              label={t('lessons.calendar.previousMonth')}
              onPress={() => changeMonth(-1)}
            />
            <AnnouncedText
              role="heading"
              variant="heading"
              align="center"
              maxFontSizeMultiplier={1.3}
              fill
            >
              {capitalize(formatDate(selectedDate, 'monthWithYear'))}
            </AnnouncedText>
            <IconButton
              variant="plain"
              icon="chevron-forward"
              label={t('lessons.calendar.nextMonth')}
              onPress={() => changeMonth(1)}
            />
          </Row>
          {viewSwitch}
        </Row>
        <MonthGrid
          lessonsByDate={lessonsByDate}
          selectedDate={selectedDate}
          onSelectDate={onSelectDate}
        />
      </Card>
      {selectedLessons?.map(renderLesson)}
      {!hasUpcomingBooking && <BookingPromptCard />}
      {hasUpcomingBooking && !selectedLessons && (
        <Card>
          <Text color="secondary" align="center">
            {t('lessons.calendar.emptyDay', { date: formatDate(selectedDate, 'long') })}
          </Text>
        </Card>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the card extends into the gutters, so that each day keeps its touch target.
  card: {
    width: '100%',
    minWidth: 7 * sizes.touchTarget + spacing.xs,
    alignSelf: 'center',
    paddingVertical: spacing.md,
  },
  header: { columnGap: 0, paddingRight: spacing.sm },
  monthSwitch: { flex: 1, minWidth: 170, gap: 0 },
});
