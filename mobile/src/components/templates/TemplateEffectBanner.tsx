import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TemplatePreview } from '../../api/classTemplates';
import { useFormatters } from '../../hooks/useFormatters';
import { isNotifiedChange, requiresConfirmation } from '../../utils/classForms';
import { Banner } from '../ui';

/** Says how many sessions and people a template edit affects. */
export function TemplateEffectBanner({ changes, effect }: TemplatePreview): ReactNode {
  const { t } = useTranslation('templates');
  const { formatTime, formatWeekday } = useFormatters();

  const { weekday, start_time, ...otherChanges } = changes;
  const isMove = Object.keys(otherChanges).length === 0;
  const target = [weekday && formatWeekday(weekday), start_time && formatTime(start_time)]
    .filter(Boolean)
    .join(' ');

  const countsBySentence = [
    [isMove ? 'movedSessions' : 'changedSessions', effect.changed_session_count],
    [isNotifiedChange(changes) ? 'notifiedUsers' : 'unaffectedUsers', effect.changed_user_count],
    ['overCapacitySessions', effect.over_capacity_session_count],
    ['cancelledSessions', effect.cancelled_session_count],
    ['cancelledUsers', effect.cancelled_user_count],
  ] as const;
  const sentences = countsBySentence
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`effect.${key}`, { count, target }));

  return (
    <Banner
      tone={requiresConfirmation(effect) ? 'warning' : 'primary'}
      message={sentences.join(' ') || t('effect.none')}
    />
  );
}
