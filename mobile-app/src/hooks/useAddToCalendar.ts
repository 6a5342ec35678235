import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import { useDeviceServices } from '../context/DeviceServicesContext';
import type { SlotDetail } from '../services/api/generated';
import { showBanner } from '../services/banners';

/** Returns the function that opens a lesson in the phone's event editor and reports the outcome. */
export function useAddToCalendar(): (lesson: SlotDetail) => Promise<void> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { calendar } = useDeviceServices();

  return async (lesson) => {
    const noteLines = [
      lesson.instructorName,
      lesson.schoolPhone,
      t('lessons.cancellableUntil', { deadline: formatDateTime(lesson.cancellableUntil) }),
    ];

    try {
      const outcome = await calendar.addEvent({
        title: t('lessons.calendarEvent.title'),
        location: lesson.place,
        notes: noteLines.filter(Boolean).join('\n'),
        startDate: new Date(lesson.start),
        endDate: new Date(lesson.end),
      });
      if (outcome !== 'closed') {
        showBanner(
          outcome === 'saved' ? 'success' : 'danger',
          t(`lessons.calendarEvent.${outcome}`),
        );
      }
    } catch {
      showBanner('danger', t('lessons.calendarEvent.failed'));
    }
  };
}
