import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentSheet } from '../../components/schedule/AssignmentSheet';
import { DatedSlotList } from '../../components/schedule/DatedSlotList';
import { ScheduleFilter } from '../../components/schedule/ScheduleFilter';
import {
  Button,
  EmptyState,
  ListToolbar,
  QueryBoundary,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useSlots } from '../../hooks/lessons';
import { useIsSchoolAdmin } from '../../hooks/ownSchool';
import type { ScreenProps } from '../../navigation/routes';
import type { SlotRead } from '../../services/api/generated';

/** Picks an open slot for a student: one's own, or for an admin any instructor's. */
export function StudentBookingScreen({ navigation, route }: ScreenProps<'StudentBooking'>) {
  const { t } = useTranslation();
  const { studentId, studentName, category } = route.params;
  const account = useAccount();
  const isAdmin = useIsSchoolAdmin();
  const [instructorId, setInstructorId] = useState(isAdmin ? null : account.id);
  const slotsQuery = useSlots({ open: true, category, instructorId });
  const [slot, setSlot] = useState<SlotRead | null>(null);

  const emptyState = (
    <EmptyState
      icon="calendar-clear"
      title={t('schedule.assignment.noSlotsTitle')}
      message={t('schedule.assignment.noSlotsMessage')}
    >
      <Button
        label={t('schedule.today.openSchedule')}
        onPress={() => navigation.popTo('StaffTabs', { screen: 'Schedule' })}
      />
    </EmptyState>
  );

  return (
    <Screen header={<StackHeader title={t('schedule.assignment.title', { name: studentName })} />}>
      {isAdmin && (
        <ListToolbar>
          <ScheduleFilter instructorId={instructorId} onChange={setInstructorId} />
        </ListToolbar>
      )}
      <QueryBoundary query={slotsQuery}>
        {(slots) => (
          <DatedSlotList
            slots={slots}
            emptyState={emptyState}
            pagination={slotsQuery}
            onRefresh={slotsQuery.refetch}
            onPressSlot={setSlot}
          />
        )}
      </QueryBoundary>
      {slot && (
        <AssignmentSheet
          slot={slot}
          student={{ id: studentId, displayName: studentName }}
          onClose={() => setSlot(null)}
        />
      )}
    </Screen>
  );
}
