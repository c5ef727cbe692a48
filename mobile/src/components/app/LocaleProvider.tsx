import { useCalendars } from 'expo-localization';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { FormattersContext } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

/** Applies the language setting and the device's clock format to translations and formatters. */
export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const language = useLanguage();
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
  const formatters = useMemo(
    () => createFormatters({ language, uses24HourClock }),
    [language, uses24HourClock],
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
