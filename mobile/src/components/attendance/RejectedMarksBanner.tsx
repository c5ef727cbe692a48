import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { showErrorToast } from '../../services/feedback';
import { useCurrentUser } from '../../store/accountStore';
import { updateAttendanceQueue, useAttendanceQueue } from '../../store/attendanceQueueStore';
import type { RejectedMark } from '../../utils/attendanceQueue';
import { joinDetails } from '../../utils/joinDetails';
import { Banner, Button, ListRow, RowGroup, Sheet, StatusPill, Text } from '../ui';

/** Names the members whose marks the server rejected, until the user clears the list. */
export function RejectedMarksBanner(): ReactNode {
  const { t } = useTranslation('attendance');
  const { id: userId } = useCurrentUser();
  const { rejectedMarks } = useAttendanceQueue();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rejectedMarks.length === 0) return null;

  function clearRejectedMarks(): void {
    setIsSheetOpen(false);
    updateAttendanceQueue(userId, (queue) => ({ ...queue, rejectedMarks: [] })).catch(
      showErrorToast,
    );
  }

  const names = [...new Set(rejectedMarks.map((mark) => mark.display_name))].join(', ');
  return (
    <>
      <Banner
        tone="danger"
        numberOfLines={2}
        message={t('rejected.summary', { names })}
        action={{ label: t('rejected.showReasons'), onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('rejected.title', { count: rejectedMarks.length })}
        footer={<Button variant="tonal" label={t('rejected.clear')} onPress={clearRejectedMarks} />}
      >
        <RowGroup>
          {rejectedMarks.map((mark) => (
            <RejectedMarkRow key={mark.client_op_id} mark={mark} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

function RejectedMarkRow({ mark }: { mark: RejectedMark }): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDate, formatDiscipline, formatTime } = useFormatters();
  const { discipline, starts_at } = mark.session;
  return (
    <ListRow
      title={mark.display_name}
      subtitle={joinDetails(
        formatDiscipline(discipline),
        `${formatDate(starts_at)} ${formatTime(starts_at)}`,
      )}
      status={<StatusPill label={t(`status.${mark.status}`)} />}
    >
      <Text variant="caption" color="danger">
        {t(`rejected.reasons.${mark.rejection_reason}`)}
      </Text>
    </ListRow>
  );
}
