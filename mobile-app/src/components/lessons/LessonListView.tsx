import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookingPromptCard } from './BookingPrompt';
import { useNow } from '../../hooks/useNow';
import { findUpcomingBooking, hasLessonEnded } from '../../models/lessons';
import type { SlotRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Card, Row, Section, Text, VirtualList } from '../ui';

interface LessonListViewProps {
  lessons: SlotRead[];
  viewSwitch: ReactNode;
  renderLesson: (lesson: SlotRead) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** Upcoming lessons from the nearest, then earlier ones from the latest. */
export function LessonListView({
  lessons,
  viewSwitch,
  renderLesson,
  onRefresh,
}: LessonListViewProps) {
  const { t } = useTranslation();
  const now = useNow();
  const upcomingLessons = lessons.filter((lesson) => !hasLessonEnded(lesson, now));
  const earlierLessons = lessons.filter((lesson) => hasLessonEnded(lesson, now)).reverse();

  function renderItem(lesson: SlotRead): ReactElement {
    if (lesson === upcomingLessons[0]) {
      return <Section title={t('lessons.calendar.upcoming')}>{renderLesson(lesson)}</Section>;
    }
    if (lesson === earlierLessons[0]) {
      return <Section title={t('lessons.calendar.earlier')}>{renderLesson(lesson)}</Section>;
    }
    return renderLesson(lesson);
  }

  return (
    <VirtualList
      layout="cards"
      items={[...upcomingLessons, ...earlierLessons]}
      getKey={(lesson) => lesson.id}
      renderItem={renderItem}
      onRefresh={onRefresh}
      header={
        <>
          <Card style={styles.header}>
            <Row wrap justify="space-between">
              <Text role="heading" variant="heading">
                {t('lessons.calendar.allLessons')}
              </Text>
              {viewSwitch}
            </Row>
          </Card>
          {!findUpcomingBooking(lessons, now) && <BookingPromptCard />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Puts the view switch where the month view has it.
  header: { paddingVertical: spacing.md, paddingRight: spacing.sm },
});
