import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventStatus } from '../../utils/events';
import { StatusPill, type StatusPillProps } from '../ui';

const APPEARANCES: Record<EventStatus, Omit<StatusPillProps, 'label'>> = {
  signedUp: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'danger' },
  inProgress: { tone: 'primary' },
  ended: { tone: 'neutral' },
  full: { tone: 'neutral' },
};

export function EventStatusPill({ status }: { status: EventStatus }): ReactNode {
  const { t } = useTranslation('events');
  return <StatusPill {...APPEARANCES[status]} label={t(`status.${status}`)} />;
}
