import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';

import type { Language } from '../api/generated';

export const DATE_LOCALES: Record<Language, Locale> = { en: enUS, de, 'pt-BR': ptBR };

/** date-fns patterns by style and language. Each comment shows the English result. */
export const DATE_PATTERNS = {
  /** Tuesday 12 January */
  long: { en: 'EEEE d MMMM', de: 'EEEE, d. MMMM', 'pt-BR': "EEEE, d 'de' MMMM" },
  /** Tue 12 Jan */
  medium: { en: 'EEE d MMM', de: 'EEE, d. MMM', 'pt-BR': "EEEEEE, d 'de' MMM" },
  /** Tue 12 */
  dayWithWeekday: { en: 'EEE d', de: 'EEE d.', 'pt-BR': 'EEEEEE d' },
  /** 12 Jan */
  short: { en: 'd MMM', de: 'd. MMM', 'pt-BR': "d 'de' MMM" },
  /** 12 Jan 2027 */
  withYear: { en: 'd MMM yyyy', de: 'd. MMM yyyy', 'pt-BR': "d 'de' MMM 'de' yyyy" },
  /** 12 January */
  dayAndMonth: { en: 'd MMMM', de: 'd. MMMM', 'pt-BR': "d 'de' MMMM" },
  /** January 2027 */
  monthAndYear: { en: 'LLLL yyyy', de: 'LLLL yyyy', 'pt-BR': "LLLL 'de' yyyy" },
  /** Jan */
  month: { en: 'LLL', de: 'LLL', 'pt-BR': 'LLL' },
  /** 12 */
  day: { en: 'd', de: 'd', 'pt-BR': 'd' },
  /** The 11 of 11–17 January */
  rangeStartDay: { en: 'd', de: 'd.', 'pt-BR': 'd' },
  /** Tuesday */
  weekday: { en: 'cccc', de: 'cccc', 'pt-BR': 'cccc' },
  /** Tue */
  weekdayShort: { en: 'ccc', de: 'ccc', 'pt-BR': 'cccccc' },
  /** Tu */
  weekdayNarrow: { en: 'cccccc', de: 'cccccc', 'pt-BR': 'cccccc' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;
export type WeekdayStyle = Extract<DateStyle, `weekday${string}`>;
