import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '../../api/generated';
import { useCreateJoinRequest, useGymMembership } from '../../api/memberships';
import { getErrorMessage } from '../../i18n/errorMessages';
import { playSuccessHaptic } from '../../services/feedback';
import { selectGym } from '../../store/selectedGymStore';
import { LeaveGymSheet } from '../gyms/LeaveGymSheet';
import { Banner, Button } from '../ui';

/** The main action of Gym Profile for a visitor, an applicant or a member. */
export function GymMembershipFooter({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const membership = useGymMembership(gymId);

  function openSchedule(): void {
    selectGym(gymId);
    navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true });
  }

  if (!membership) return <JoinRequestButton gymId={gymId} />;
  if (membership.state === 'pending') return <PendingRequestActions membership={membership} />;
  return <Button label={t('profile.bookClass')} onPress={openSchedule} />;
}

function JoinRequestButton({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation('discover');
  const { mutate, isPending, error } = useCreateJoinRequest(gymId);
  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('profile.requestToJoin')}
        pending={isPending}
        onPress={() => mutate(undefined, { onSuccess: playSuccessHaptic })}
      />
    </>
  );
}

function PendingRequestActions({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation('discover');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner tone="warning" icon="time" message={t('card.pending')} />
      <Button
        variant="outline"
        label={t('profile.withdrawRequest')}
        onPress={() => setIsSheetOpen(true)}
      />
      <LeaveGymSheet
        membership={membership}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
