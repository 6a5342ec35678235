import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnLessons } from './lessons';
import { useLinkedSchool } from './schools';
import { useDrivingSteps } from './training';
import { useConnection } from './useConnection';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { syncLessonDetails } from '../services/api/lessonDetailCache';
import { scheduleLessonReminders } from '../services/lessonReminders';

/** Keeps a student's reminders, and what their lessons and school show offline, up to date. */
export function useLessonSync(): void {
  const deviceServices = useDeviceServices();
  const queryClient = useQueryClient();
  const { language } = useTranslation().i18n;
  const { isOnline } = useConnection();
  const lessons = useOwnLessons().data;

  // Observing these queries stores them before the student opens the screens that show them.
  useDrivingSteps();
  useLinkedSchool();

  useEffect(() => {
    if (lessons) {
      void scheduleLessonReminders(deviceServices, lessons);
    }
  }, [deviceServices, lessons, language]);

  useEffect(() => {
    const abortController = new AbortController();
    if (lessons && isOnline) {
      void syncLessonDetails(queryClient, lessons, abortController.signal);
    }
    return () => abortController.abort();
  }, [queryClient, lessons, isOnline]);
}
