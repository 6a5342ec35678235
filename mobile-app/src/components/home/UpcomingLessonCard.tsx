import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useOwnLessons } from '../../hooks/lessons';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../i18n/formatters';
import { findUpcomingBooking, formatInstructorAndPlace } from '../../models/lessons';
import { countDaysBetween, getStockholmDate, getStockholmTime } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { BookingPromptCard } from '../lessons/BookingPrompt';
import { Card, Column, Icon, IconTile, ListCard, ListItem, Row, SkeletonBlock, Text } from '../ui';

/** The next booked lesson, or the next action towards booking one. */
export function UpcomingLessonCard() {
  const { t } = useTranslation();
  const now = useNow();
  const { data: lessons, error, refetch } = useOwnLessons();

  if (lessons) {
    const lesson = findUpcomingBooking(lessons, now);
    return lesson ? <BookedLesson lesson={lesson} now={now} /> : <BookingPromptCard hasButton />;
  }
  if (error) {
    return (
      <ListCard>
        <ListItem
          title={t('home.lessonsFailed')}
          subtitle={t('common.retry')}
          leading={<IconTile icon="cloud-offline" tone="warning" />}
          trailing={<Icon name="refresh" color="tertiary" />}
          onPress={refetch}
        />
      </ListCard>
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock height={100} />
    </Column>
  );
}

function BookedLesson({ lesson, now }: { lesson: SlotRead; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrowPhone();
  const date = getStockholmDate(lesson.start);

  function formatCountdown(): string {
    const minutes = differenceInMinutes(lesson.start, now, { roundingMethod: 'ceil' });
    const days = countDaysBetween(getStockholmDate(now), date);

    if (minutes <= 0) {
      return t('home.countdown.now');
    }
    if (minutes < 60) {
      return t('home.countdown.minutes', { minutes });
    }
    if (days < 2) {
      return t(days === 0 ? 'common.today' : 'common.tomorrow');
    }
    return t('home.countdown.days', { days });
  }

  return (
    <Card tone="accent" onPress={() => navigation.navigate('LessonDetail', { slotId: lesson.id })}>
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="label" color="accent">
            {t('lessons.detail.nextLesson')}
          </Text>
          <Text variant="label" color="accent">
            {formatCountdown()}
          </Text>
        </Row>
        <Row gap="md">
          <Text variant={isNarrow ? 'title' : 'number'}>{getStockholmTime(lesson.start)}</Text>
          <Column fill>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
              {capitalize(formatDate(date, isNarrow ? 'short' : 'long'))}
            </Text>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
              {formatInstructorAndPlace(lesson)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="accent" />
        </Row>
      </Column>
    </Card>
  );
}
