import { LessonInstructor } from './LessonInstructor';
import { LessonStatusTag } from './LessonStatusTag';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTimeRange } from '../../models/lessons';
import { getStockholmDate } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { Column, Row, Text } from '../ui';

/** A lesson's date, status, time, instructor and place, as the first content of a `Card`. */
export function LessonSummary({ lesson }: { lesson: SlotRead }) {
  const { formatDate } = useFormatters();

  return (
    <>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="label" color="accent">
            {formatDate(getStockholmDate(lesson.start), 'long')}
          </Text>
          <LessonStatusTag lesson={lesson} />
        </Row>
        <Text variant="number">{formatTimeRange(lesson)}</Text>
      </Column>
      <LessonInstructor lesson={lesson} />
    </>
  );
}
