import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsGymAdmin } from '../../api/memberships';
import type { ScheduleWeek } from '../../hooks/useScheduleWeek';
import { Button } from '../ui';

interface AddSessionButtonProps {
  gymId: string;
  week: ScheduleWeek;
}

/** Lets an admin add a session on the selected date, unless that date has passed. */
export function AddSessionButton({ gymId, week }: AddSessionButtonProps): ReactNode {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const isAdmin = useIsGymAdmin(gymId);
  if (!isAdmin || !week.query.data || week.selectedDate < week.today) return null;

  return (
    <Button
      variant="outline"
      icon="add"
      label={t('session.add')}
      onPress={() => navigation.navigate('CreateSession', { gymId, date: week.selectedDate })}
    />
  );
}
