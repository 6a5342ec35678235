import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DaySchedule } from '../../components/schedule/DaySchedule';
import { ScheduleFilter } from '../../components/schedule/ScheduleFilter';
import { SlotDetailPane } from '../../components/schedule/SlotDetailPane';
import { WeekOverview } from '../../components/schedule/WeekOverview';
import {
  Button,
  NoSelectionState,
  Footer,
  IconButton,
  Row,
  Screen,
  SplitView,
  TabHeader,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsSchoolAdmin, useOwnSchool } from '../../hooks/ownSchool';
import { useWeekSchedule } from '../../hooks/schedule';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useNow } from '../../hooks/useNow';
import { suggestSlot } from '../../models/slotForm';
import { getStockholmDate } from '../../models/time';
import type { StaffTabScreenProps } from '../../navigation/routes';

export function ScheduleScreen({ navigation, route }: StaffTabScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useNow();
  const isTablet = useIsTablet();
  const isAdmin = useIsSchoolAdmin();
  const school = useOwnSchool().data;
  const [selectedSlotId, setSelectedSlotId] = useState<string | null>(null);
  const today = getStockholmDate(now);
  const date = route.params?.date ?? today;
  const instructorId = getInstructorId();
  const weekQuery = useWeekSchedule(date, instructorId);
  const formDefaults = { date, instructorId: instructorId ?? account.id };

  /** Falls back to one's own schedule, also when the selected instructor has been removed. */
  function getInstructorId(): string | null {
    const selectedId = route.params?.instructorId;
    if (selectedId === null) {
      return null;
    }
    return school?.instructors.find(({ id }) => id === selectedId)?.id ?? account.id;
  }

  function openSlot(slotId: string): void {
    if (isTablet) {
      setSelectedSlotId(slotId);
    } else {
      navigation.navigate('SlotDetail', { slotId });
    }
  }

  function openSlotEditor(): void {
    const defaultValues = suggestSlot({
      ...formDefaults,
      slots: weekQuery.data ?? [],
      defaultPlace: school?.address ?? '',
      now,
    });
    navigation.navigate('NewSlot', { defaultValues });
  }

  const header = (
    <TabHeader overline={account.schoolName ?? undefined} title={t('common.tabs.Schedule')}>
      {date !== today && (
        <IconButton
          icon="today-outline"
          label={t('schedule.week.goToToday')}
          onPress={() => navigation.setParams({ date: undefined })}
        />
      )}
    </TabHeader>
  );

  const list = (
    <Screen header={header}>
      <DaySchedule
        date={date}
        weekQuery={weekQuery}
        now={now}
        showsInstructor={instructorId === null}
        selectedSlotId={selectedSlotId}
        onPressSlot={openSlot}
        header={
          <>
            {isAdmin && (
              <ScheduleFilter
                instructorId={instructorId}
                onChange={(value) => navigation.setParams({ instructorId: value })}
              />
            )}
            <WeekOverview
              selectedDate={date}
              slots={weekQuery.data}
              now={now}
              onSelectDate={(value) => navigation.setParams({ date: value })}
            />
          </>
        }
      />
      <Footer>
        <Row wrap>
          <Button
            variant="secondary"
            label={t('schedule.rangeCancellation.action')}
            onPress={() => navigation.navigate('DateRangeCancellation', formDefaults)}
          />
          <View style={styles.primaryAction}>
            <Button
              variant={isTablet && selectedSlotId ? 'secondary' : 'primary'}
              icon="add"
              label={t('schedule.editor.newSlot')}
              onPress={openSlotEditor}
            />
          </View>
        </Row>
      </Footer>
    </Screen>
  );

  const detail = selectedSlotId ? (
    <SlotDetailPane
      key={selectedSlotId}
      slotId={selectedSlotId}
      onDeleted={() => setSelectedSlotId(null)}
    />
  ) : (
    <NoSelectionState
      icon="calendar-outline"
      title={t('schedule.detail.selectTitle')}
      message={t('schedule.detail.selectMessage')}
    />
  );

  return <SplitView list={list} detail={detail} />;
}

const styles = StyleSheet.create({
  primaryAction: { flexGrow: 1 },
});
