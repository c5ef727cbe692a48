import type { CalendarService } from '@matspot/mobile/src/services/calendar';

import { previewSharing } from './sharing';

/** Downloads the entry as JSON, because a browser has no event dialog. */
export const previewCalendar: CalendarService = {
  addEntry: async (entry) => {
    await previewSharing.shareFile({
      fileName: 'calendar-entry.json',
      mimeType: 'application/json',
      content: JSON.stringify(entry, null, 2),
    });
    return 'saved';
  },
};
