import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { CalendarEntry } from '../../services/calendar';
import { useDeviceServices } from '../../services/deviceServices';
import { showErrorToast, showSuccessToast } from '../../services/feedback';
import { ConfirmSheet, IconTile, ListRow } from '../ui';

interface AddToCalendarRowProps {
  title: string;
  notes: string;
  /** A session or an event. */
  subject: Record<'starts_at' | 'ends_at' | 'gym_name' | 'gym_address' | 'gym_city', string>;
}

export function AddToCalendarRow({ title, notes, subject }: AddToCalendarRowProps): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { calendar } = useDeviceServices();
  const entry: CalendarEntry = {
    title,
    notes,
    startsAt: subject.starts_at,
    endsAt: subject.ends_at,
    location: `${subject.gym_name}, ${subject.gym_address}, ${subject.gym_city}`,
  };
  const mutation = useMutation({
    mutationFn: () => calendar.addEntry(entry),
    onSuccess: (result) => {
      if (result === 'saved') showSuccessToast(t('saved'));
    },
    onError: showErrorToast,
  });

  return (
    <>
      <ListRow
        title={t('add')}
        leading={<IconTile icon="calendar" />}
        disabled={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
      <ConfirmSheet
        visible={mutation.data === 'denied'}
        title={t('deniedTitle')}
        message={t('deniedMessage')}
        confirmLabel={t('openSettings')}
        cancelLabel={t('common:actions.notNow')}
        onConfirm={() => {
          mutation.reset();
          void Linking.openSettings();
        }}
        onClose={mutation.reset}
      />
    </>
  );
}
