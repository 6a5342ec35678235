import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffLessonList } from '../../components/schedule/StaffLessonList';
import {
  Button,
  ChipGroup,
  ConfirmationSheet,
  DateTimeField,
  FieldFrame,
  Footer,
  Heading,
  ListCard,
  MetricRow,
  Notice,
  QueryBoundary,
  Screen,
  Section,
  StackHeader,
} from '../../components/ui';
import { useInstructorOptions, useIsSchoolAdmin } from '../../hooks/ownSchool';
import { useCancelDateRange, useSchedule } from '../../hooks/schedule';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getLaterDate } from '../../models/calendar';
import { listSlotsInPhase } from '../../models/schedule';
import { getStockholmDate } from '../../models/time';
import type { ScreenProps } from '../../navigation/routes';
import type { DateRangeCancellationResult } from '../../services/api/generated';
import { showBanner } from '../../services/banners';

export function DateRangeCancellationScreen({
  navigation,
  route,
}: ScreenProps<'DateRangeCancellation'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const today = getStockholmDate(now);
  const sheet = useDisclosure();
  const cancellation = useCancelDateRange();
  const isAdmin = useIsSchoolAdmin();
  const instructorOptions = useInstructorOptions();
  const [instructorId, setInstructorId] = useState(route.params.instructorId);
  const [fromDate, setFromDate] = useState(getLaterDate(route.params.date, today));
  const [pickedToDate, setPickedToDate] = useState(fromDate);
  const range = { instructorId, fromDate, toDate: getLaterDate(pickedToDate, fromDate) };
  const slotsQuery = useSchedule(range);
  const lessons = listSlotsInPhase(slotsQuery.data ?? [], 'booked', now);
  const openSlots = listSlotsInPhase(slotsQuery.data ?? [], 'open', now);
  const rangeText =
    fromDate === range.toDate
      ? formatDate(fromDate, 'long')
      : `${formatDate(fromDate, 'short')} – ${formatDate(range.toDate, 'short')}`;
  const isRangeEmpty = lessons.length + openSlots.length === 0;

  function handleCancelled({
    cancelledLessonCount,
    deletedSlotCount,
  }: DateRangeCancellationResult): void {
    const sentences = [
      t('schedule.rangeCancellation.lessonsCancelled', { count: cancelledLessonCount }),
      t('schedule.rangeCancellation.slotsDeleted', { count: deletedSlotCount }),
    ];
    const isEmpty = cancelledLessonCount + deletedSlotCount === 0;
    showBanner('success', isEmpty ? t('schedule.rangeCancellation.empty') : sentences.join(' '));
    sheet.close();
    navigation.goBack();
  }

  const totals = (
    <ListCard>
      <MetricRow label={t('schedule.rangeCancellation.lessonCount')} value={lessons.length} />
      <MetricRow label={t('schedule.rangeCancellation.openSlotCount')} value={openSlots.length} />
    </ListCard>
  );

  const listHeader = (
    <>
      <Heading
        title={t('schedule.rangeCancellation.heading')}
        subtitle={t('schedule.rangeCancellation.subtitle')}
      />
      {isAdmin && (
        <FieldFrame label={t('common.roles.instructor')}>
          <ChipGroup
            label={t('common.roles.instructor')}
            options={instructorOptions}
            value={instructorId}
            onChange={setInstructorId}
          />
        </FieldFrame>
      )}
      <DateTimeField
        mode="date"
        label={t('schedule.rangeCancellation.fromDate')}
        minDate={today}
        value={fromDate}
        onChange={setFromDate}
      />
      <DateTimeField
        mode="date"
        label={t('schedule.rangeCancellation.toDate')}
        minDate={fromDate}
        value={range.toDate}
        onChange={setPickedToDate}
      />
      <QueryBoundary isSection query={slotsQuery}>
        {() => (isRangeEmpty ? <Notice message={t('schedule.rangeCancellation.empty')} /> : totals)}
      </QueryBoundary>
      {lessons.length > 0 && <Section title={t('schedule.rangeCancellation.affectedLessons')} />}
    </>
  );

  return (
    <Screen header={<StackHeader title={t('schedule.rangeCancellation.action')} />}>
      <StaffLessonList lessons={lessons} header={listHeader} onRefresh={slotsQuery.refetch} />
      <Footer>
        <Button
          label={t('schedule.rangeCancellation.submit')}
          isDisabled={isRangeEmpty}
          onPress={sheet.open}
        />
      </Footer>
      <ConfirmationSheet
        isDestructive
        isOpen={sheet.isOpen}
        overline={rangeText}
        title={t('schedule.rangeCancellation.confirmTitle')}
        message={t('schedule.rangeCancellation.confirmMessage')}
        confirmLabel={t('schedule.rangeCancellation.submit')}
        isPending={cancellation.isPending}
        onConfirm={() => cancellation.mutate({ body: range }, { onSuccess: handleCancelled })}
        onClose={sheet.close}
      >
        {totals}
      </ConfirmationSheet>
    </Screen>
  );
}
