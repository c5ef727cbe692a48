import type { Timestamp } from '../utils/dates';

export interface CalendarEntry {
  title: string;
  startsAt: Timestamp;
  endsAt: Timestamp;
  location: string;
  notes: string;
}

/** `closed` also covers every outcome on Android, whose dialog does not report a save. */
export type CalendarDialogResult = 'saved' | 'closed' | 'denied';

export interface CalendarService {
  /** Opens the system's event dialog, filled in with `entry`. */
  addEntry: (entry: CalendarEntry) => Promise<CalendarDialogResult>;
}
