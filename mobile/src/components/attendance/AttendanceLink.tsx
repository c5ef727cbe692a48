import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { IconTile, ListRow, RowGroup } from '../ui';

interface AttendanceLinkProps {
  session: Session;
}

/** Opens Attendance from Session Detail, for the instructor and admins. */
export function AttendanceLink({ session }: AttendanceLinkProps): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const membership = useGymMembership(session.gym_id);
  const canMark =
    membership !== undefined &&
    (membership.role === 'admin' || membership.user_id === session.instructor_id);
  if (!canMark || session.state === 'cancelled') return null;

  return (
    <RowGroup>
      <ListRow
        title={t('title')}
        leading={<IconTile icon="checkmark-done" tone="success" />}
        onPress={() => navigation.navigate('Attendance', { sessionId: session.id })}
      />
    </RowGroup>
  );
}
