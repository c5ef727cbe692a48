import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventType } from '../../api/generated';
import { eventTypeTones } from '../../theme';
import { Icon, Row, Text, type IconName } from '../ui';

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  seminar: 'school',
  open_mat: 'people',
  grading: 'ribbon',
  competition: 'trophy',
};

export function EventTypeLabel({ type }: { type: EventType }): ReactNode {
  const { t } = useTranslation('events');
  return (
    <Row gap="xs">
      <Icon name={EVENT_TYPE_ICONS[type]} size={14} color={eventTypeTones[type]} />
      <Text variant="overline" color={eventTypeTones[type]}>
        {t(`types.${type}`)}
      </Text>
    </Row>
  );
}
