import type { Calendar } from 'mobile-app/src/services/device';

/** Logs the event to the browser's console. */
export const browserCalendar: Calendar = {
  async addEvent(event) {
    console.info(`Calendar event: ${JSON.stringify(event)}`);
    return 'saved';
  },
};
