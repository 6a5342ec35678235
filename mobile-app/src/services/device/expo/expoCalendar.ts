import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '..';

/** The system's event editor needs calendar access only before iOS 17. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const expoCalendar: Calendar = {
  async addEvent(event) {
    if (isPermissionRequired()) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) {
        return 'denied';
      }
    }
    const { action } = await createEventInCalendarAsync(event);
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
