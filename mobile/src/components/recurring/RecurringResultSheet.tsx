import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { SessionStatusPill } from '../booking/SessionStatusPill';
import { Button, ListRow, RowGroup, Sheet, StatusPill, Text } from '../ui';

interface RecurringResultSheetProps {
  visible: boolean;
  sessions: Session[];
  onClose: () => void;
}

/** The outcome of a new recurring booking for each date. */
export function RecurringResultSheet({
  visible,
  sessions,
  onClose,
}: RecurringResultSheetProps): ReactNode {
  const { t } = useTranslation('recurring');
  const { formatDate } = useFormatters();
  const { formatStartTime } = useSessionFormatters();
  return (
    <Sheet
      visible={visible}
      title={t('result.title')}
      message={t('result.message')}
      footer={<Button label={t('result.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <RowGroup>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            accessible
            title={formatDate(session.starts_at)}
            subtitle={formatStartTime(session)}
            trailing={
              session.my_booking || session.state === 'cancelled' ? (
                <SessionStatusPill session={session} />
              ) : (
                <StatusPill label={t('result.notBooked')} />
              )
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption">{t('result.absenceRule')}</Text>
    </Sheet>
  );
}
