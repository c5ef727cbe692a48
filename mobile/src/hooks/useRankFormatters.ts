import { useTranslation } from 'react-i18next';

import type { Belt, RankSystem } from '../api/generated';
import { joinDetails } from '../utils/joinDetails';
import { useFormatters } from './useFormatters';

interface RankFormatters {
  /** "Blue belt" or "Blue belt · 2 stripes" */
  formatBelt: (belt: Belt) => string;
  /** "Brazilian Jiu-Jitsu" or "Brazilian Jiu-Jitsu · Adults" */
  formatSystem: (system: RankSystem) => string;
  /** "40 classes · 150 days" */
  formatClassAndDayCounts: (classCount: number, dayCount: number) => string;
}

export function useRankFormatters(): RankFormatters {
  const { t } = useTranslation('ranks');
  const { formatDiscipline } = useFormatters();

  function formatBelt({ name, stripe_count: count }: Belt): string {
    return joinDetails(name, count > 0 && t('stripeCount', { count }));
  }

  function formatSystem({ discipline, name }: RankSystem): string {
    return joinDetails(formatDiscipline(discipline), name);
  }

  function formatClassAndDayCounts(classCount: number, dayCount: number): string {
    return joinDetails(t('classCount', { count: classCount }), t('dayCount', { count: dayCount }));
  }

  return { formatBelt, formatSystem, formatClassAndDayCounts };
}
