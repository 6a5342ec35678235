import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useDrivingStepTitles } from '../../hooks/training';
import { useFormatters } from '../../hooks/useFormatters';
import { getStockholmDate, getStockholmTime } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { Button, Card, Column, Icon, Row, Tag, Text, Touchable } from '../ui';

/** The lesson that is in progress or next, with what the instructor needs before it starts. */
export function InstructorLessonCard({ lesson, now }: { lesson: SlotRead; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMinutes, formatRelativeDate } = useFormatters();
  const focusTitles = useDrivingStepTitles(lesson.plannedFocusStepIds);
  const { studentId, lessonNumber } = lesson;
  const details = [
    lessonNumber && t('lessons.detail.numberedTitle', { number: lessonNumber }),
    lesson.place,
  ];

  function formatTiming(): string {
    const date = getStockholmDate(lesson.start);
    const today = getStockholmDate(now);
    const minuteCount = differenceInMinutes(lesson.start, now, { roundingMethod: 'ceil' });
    if (minuteCount <= 0) {
      return t('schedule.today.inProgress', { time: getStockholmTime(lesson.end) });
    }
    return date === today
      ? t('schedule.today.nextIn', { duration: formatMinutes(minuteCount) })
      : t('schedule.today.nextOn', { date: formatRelativeDate(date, today) });
  }

  return (
    <Card tone="accent">
      <Touchable onPress={() => navigation.navigate('SlotDetail', { slotId: lesson.id })}>
        <Column gap="xs">
          <Row wrap justify="space-between">
            <Text variant="label" color="accent">
              {formatTiming()}
            </Text>
            <Tag tone="info" label={t(`common.categories.${lesson.category}`)} />
          </Row>
          <Row gap="md">
            <Text variant="number">{getStockholmTime(lesson.start)}</Text>
            <Column fill>
              <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
                {lesson.studentName ?? t('schedule.formerStudent')}
              </Text>
              <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
                {details.filter(Boolean).join(' · ')}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="accent" />
          </Row>
          {focusTitles.length > 0 && (
            <Text color="secondary">
              {t('schedule.today.plan', { steps: focusTitles.join(' · ') })}
            </Text>
          )}
          {lesson.studentRequest ? (
            <Text color="secondary" numberOfLines={3}>
              {t('schedule.today.studentRequest', { text: lesson.studentRequest })}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {studentId && (
        <Button
          size="small"
          label={t('students.open')}
          onPress={() => navigation.navigate('StudentDetail', { studentId })}
        />
      )}
    </Card>
  );
}
