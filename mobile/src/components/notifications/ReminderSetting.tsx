import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderLeadMinutes } from '../../api/generated';
import { useNotificationPreferences } from '../../hooks/useNotificationPreferences';
import { SelectField } from '../ui';

const LEAD_MINUTES: ReminderLeadMinutes[] = [0, 60, 180, 1440];

export function ReminderSetting(): ReactNode {
  const { t } = useTranslation('notifications');
  const { preferences, savePreferences } = useNotificationPreferences();
  return (
    <SelectField
      label={t('reminders.label')}
      hint={t('reminders.hint')}
      options={LEAD_MINUTES.map((value) => ({ value, label: t(`reminders.leadTimes.${value}`) }))}
      value={preferences.reminder_lead_min}
      onChange={(leadMinutes) => savePreferences({ reminder_lead_min: leadMinutes })}
    />
  );
}
