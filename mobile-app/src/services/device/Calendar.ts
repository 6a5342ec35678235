interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's event editor. Android reports `closed` whether or not the user saved. */
  addEvent: (event: CalendarEvent) => Promise<'saved' | 'closed' | 'denied'>;
}
