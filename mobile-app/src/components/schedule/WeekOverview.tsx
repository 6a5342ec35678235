import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayTimeline } from './DayTimeline';
import { TONE_BY_SLOT_PHASE } from './SlotPhaseTag';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalize } from '../../i18n/formatters';
import { DAYS_PER_WEEK, listDates } from '../../models/calendar';
import {
  getTimelineRange,
  getWeekNumber,
  getWeekRange,
  listSlotsInPhase,
  listSlotsOnDate,
} from '../../models/schedule';
import { addDaysToDate } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Column, IconButton, Row, Text } from '../ui';

const LEGEND_PHASES = ['booked', 'open', 'needsFeedback', 'completed'] as const;

interface WeekOverviewProps {
  selectedDate: string;
  /** Undefined until the week has loaded. */
  slots: SlotRead[] | undefined;
  now: Date;
  onSelectDate: (date: string) => void;
}

/** The week of `selectedDate`, with a timeline for each day. */
export function WeekOverview({ selectedDate, slots, now, onSelectDate }: WeekOverviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const activeSlots = slots?.filter((slot) => slot.status !== 'cancelled') ?? [];
  const range = getTimelineRange(activeSlots);
  const instructorIds = [...new Set(activeSlots.map((slot) => slot.instructorId))];

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('schedule.week.previous')}
          onPress={() => onSelectDate(addDaysToDate(selectedDate, -DAYS_PER_WEEK))}
        />
        <Column fill align="center">
          <Text variant="heading" aria-live="polite">
            {t('schedule.week.title', { number: getWeekNumber(selectedDate) })}
          </Text>
          <Text variant="caption" color="tertiary">
            {capitalize(formatDate(selectedDate, 'monthWithYear'))}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('schedule.week.next')}
          onPress={() => onSelectDate(addDaysToDate(selectedDate, DAYS_PER_WEEK))}
        />
      </Row>
      <View role="radiogroup" aria-label={t('lessons.day')} style={styles.days}>
        {listDates(getWeekRange(selectedDate).fromDate, DAYS_PER_WEEK).map((date) => (
          <DayTimeline
            key={date}
            date={date}
            slots={listSlotsOnDate(activeSlots, date)}
            instructorIds={instructorIds}
            range={range}
            now={now}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
      <Row wrap justify="center" style={styles.legend}>
        {LEGEND_PHASES.map((phase) => (
          <Row key={phase} gap="xs">
            <View
              style={[styles.swatch, { backgroundColor: colors[TONE_BY_SLOT_PHASE[phase]].fill }]}
            />
            <Text variant="caption" color="secondary">
              {t(`schedule.phases.${phase}`)}{' '}
              {slots ? listSlotsInPhase(slots, phase, now).length : '–'}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets fit a 320 pt screen only if they extend into the gutters.
  days: { flexDirection: 'row', marginHorizontal: -10 },
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
