import { createContext, useContext } from 'react';

import { createFormatters, type Formatters } from '../i18n/formatters';

export const FormattersContext = createContext<Formatters>(
  createFormatters({ language: 'en', uses24HourClock: true }),
);

/** Returns date, number and discipline formatters for the current language and clock format. */
export function useFormatters(): Formatters {
  return useContext(FormattersContext);
}
