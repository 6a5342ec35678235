import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SlotItem } from './SlotItem';
import { useLessonsWithoutFeedback } from '../../hooks/schedule';
import { listSlotsOnDate } from '../../models/schedule';
import { getStockholmDate } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { Button, Card, EmptyState, ListCard, Section } from '../ui';

const MAX_EARLIER_LESSON_COUNT = 3;

/** Today's slots, then the lessons of earlier days that still lack feedback. */
export function TodayLessons({ slots, now }: { slots: SlotRead[]; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = getStockholmDate(now);
  const todaySlots = listSlotsOnDate(slots, today);
  const earlierLessons = (useLessonsWithoutFeedback().data ?? []).filter(
    (lesson) => getStockholmDate(lesson.start) < today,
  );

  function openSchedule(): void {
    navigation.navigate('StaffTabs', { screen: 'Schedule', params: { date: today } });
  }

  function renderSlot(slot: SlotRead) {
    return (
      <SlotItem
        key={slot.id}
        slot={slot}
        now={now}
        showsDate={!todaySlots.includes(slot)}
        onPress={() => navigation.navigate('SlotDetail', { slotId: slot.id })}
      />
    );
  }

  return (
    <>
      <Section
        title={t('schedule.today.lessons')}
        detail={t('common.tabs.Schedule')}
        onPressDetail={openSchedule}
      >
        {todaySlots.length > 0 ? (
          <ListCard>{todaySlots.map(renderSlot)}</ListCard>
        ) : (
          <Card>
            <EmptyState
              icon="cafe"
              title={t('schedule.today.emptyTitle')}
              message={t('schedule.today.emptyMessage')}
            >
              <Button
                variant="secondary"
                size="small"
                label={t('schedule.today.openSchedule')}
                onPress={openSchedule}
              />
            </EmptyState>
          </Card>
        )}
      </Section>
      {earlierLessons.length > 0 && (
        <Section
          title={t('schedule.today.withoutFeedback')}
          detail={t('common.all')}
          onPressDetail={() => navigation.navigate('PendingFeedback')}
        >
          <ListCard>{earlierLessons.slice(0, MAX_EARLIER_LESSON_COUNT).map(renderSlot)}</ListCard>
        </Section>
      )}
    </>
  );
}
