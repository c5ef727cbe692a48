import { useTranslation } from 'react-i18next';

import type { Belt, RankSystem } from '../api/generated';
import { joinDetails } from '../utils/joinDetails';
import { useFormatters } from './useFormatters';

export function useRankFormatters() {
  const { t } = useTranslation('ranks');
  const { formatDiscipline } = useFormatters();

  /** "Blue belt" or "Blue belt · 2 stripes" */
  function formatBelt({ name, stripe_count: count }: Belt): string {
    return joinDetails(name, count > 0 && t('stripeCount', { count }));
  }

  /** "Brazilian Jiu-Jitsu" or "Brazilian Jiu-Jitsu · Adults" */
  function formatSystem({ discipline, name }: RankSystem): string {
    return joinDetails(formatDiscipline(discipline), name);
  }

  /** "40 classes · 150 days" */
  function formatClassAndDayCounts(classCount: number, dayCount: number): string {
    return joinDetails(t('classCount', { count: classCount }), t('dayCount', { count: dayCount }));
  }

  return { formatBelt, formatSystem, formatClassAndDayCounts };
}
