import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { deleteAccount } from '../../api/generated';
import { useMyMemberships } from '../../api/memberships';
import { ConfirmActionSheet } from '../../components/form/ConfirmActionSheet';
import { LastAdminChoices } from '../../components/gyms/LastAdminChoices';
import { Button, IconTile, ListRow, RowGroup, Screen, SectionHeader } from '../../components/ui';
import { showInfoToast } from '../../services/feedback';
import { clearCredentials, useCurrentUser } from '../../store/accountStore';
import { deleteAttendanceQueue } from '../../store/attendanceQueueStore';

const EFFECTS = [
  { id: 'bookings', icon: 'calendar', tone: 'warning' },
  { id: 'profile', icon: 'person-remove', tone: 'danger' },
  { id: 'attendance', icon: 'stats-chart', tone: 'neutral' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const { data: memberships = [], refetch: refetchMemberships } = useMyMemberships();
  const lastAdminMemberships = memberships.filter((membership) => membership.is_last_admin);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccountAndSignOut(): Promise<void> {
    try {
      await deleteAccount();
    } catch (error) {
      if (hasErrorCode(error, 'last_admin')) void refetchMemberships();
      throw error;
    }
    clearCredentials();
    showInfoToast(t('deletion.deleted'));
    await deleteAttendanceQueue(user.id);
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="dangerTonal"
          label={t('deletion.title')}
          disabled={lastAdminMemberships.length > 0}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {lastAdminMemberships.map((membership) => (
        <LastAdminChoices key={membership.id} membership={membership} />
      ))}
      <SectionHeader variant="overline" title={t('deletion.effectsTitle')} />
      <RowGroup>
        {EFFECTS.map(({ id, icon, tone }) => (
          <ListRow
            key={id}
            title={t(`deletion.effects.${id}.title`)}
            subtitle={t(`deletion.effects.${id}.detail`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </RowGroup>
      <ConfirmActionSheet
        destructive
        visible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { email: user.email })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        onConfirm={deleteAccountAndSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
