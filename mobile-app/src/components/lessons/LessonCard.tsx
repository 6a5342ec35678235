import { useTranslation } from 'react-i18next';

import { DateTile } from './DateTile';
import { LessonStatusTag } from './LessonStatusTag';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalize } from '../../i18n/formatters';
import { formatInstructorAndPlace, formatTimeRange } from '../../models/lessons';
import { getStockholmDate } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { FocusStepTags } from '../training/FocusStepTags';
import { Card, Column, Icon, Row, Text } from '../ui';

interface LessonCardProps {
  lesson: SlotRead;
  onPress: () => void;
  /** Marks the lesson that a tablet's detail pane shows. */
  isSelected?: boolean;
}

export function LessonCard({ lesson, onPress, isSelected = false }: LessonCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = getStockholmDate(lesson.start);
  const isBooked = lesson.status === 'booked';

  return (
    <Card tone={isSelected ? 'accent' : undefined} onPress={onPress}>
      <Row gap="md">
        <DateTile date={date} tone={isBooked ? 'accent' : 'neutral'} />
        <Column fill gap="xs">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="bodyStrong">
              {`${capitalize(formatDate(date, 'weekday'))} ${formatTimeRange(lesson)}`}
            </Text>
            <LessonStatusTag lesson={lesson} />
          </Row>
          <Text variant="caption" color="tertiary">
            {formatInstructorAndPlace(lesson)}
          </Text>
        </Column>
      </Row>
      {isBooked && (
        <FocusStepTags label={t('training.focus')} stepIds={lesson.plannedFocusStepIds} />
      )}
      {lesson.hasFeedback && (
        <Row>
          <Icon name="chatbox-ellipses-outline" size={16} color="info" />
          <Text variant="label" color="info">
            {t('lessons.readFeedback')}
          </Text>
        </Row>
      )}
    </Card>
  );
}
