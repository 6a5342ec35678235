import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingEmptyState } from '../../../components/lessons/BookingPrompt';
import { BookingSheet } from '../../../components/lessons/BookingSheet';
import { OpenSlotAlertSwitch } from '../../../components/lessons/OpenSlotAlertSwitch';
import { OpenSlotPicker } from '../../../components/lessons/OpenSlotPicker';
import { Footer, Screen, StackHeader } from '../../../components/ui';
import { useAccount } from '../../../context/AccountContext';
import { getStockholmDate } from '../../../models/time';
import type { ScreenProps } from '../../../navigation/routes';
import type { SlotRead } from '../../../services/api/generated';

export function LessonBookingScreen({ navigation }: ScreenProps<'LessonBooking'>) {
  const { t } = useTranslation();
  const { schoolLink } = useAccount();
  const [selectedSlot, setSelectedSlot] = useState<SlotRead | null>(null);

  function showInCalendar(lesson: SlotRead): void {
    navigation.popTo('StudentTabs', {
      screen: 'Driving',
      params: {
        screen: 'Lessons',
        params: { date: getStockholmDate(lesson.start), slotId: lesson.id },
      },
    });
  }

  return (
    <Screen header={<StackHeader title={t('lessons.book')} />}>
      {schoolLink?.status === 'active' ? (
        <>
          <OpenSlotPicker onSelect={setSelectedSlot} />
          <Footer>
            <OpenSlotAlertSwitch />
          </Footer>
        </>
      ) : (
        <BookingEmptyState />
      )}
      {selectedSlot && (
        <BookingSheet
          slot={selectedSlot}
          onClose={() => setSelectedSlot(null)}
          onBooked={showInCalendar}
        />
      )}
    </Screen>
  );
}
