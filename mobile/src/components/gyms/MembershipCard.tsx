import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Membership } from '../../api/generated';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar, Button, ListRow, RowGroup } from '../ui';
import { LastAdminChoices } from './LastAdminChoices';
import { LeaveGymSheet } from './LeaveGymSheet';

type LeaveStep = 'none' | 'lastAdminChoices' | 'confirmation';

/** An active membership in My gyms, with the steps of leaving it. */
export function MembershipCard({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation('gyms');
  const navigation = useNavigation();
  const [leaveStep, setLeaveStep] = useState<LeaveStep>('none');
  const { gym, role, is_last_admin: isLastAdmin } = membership;

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar shape="square" name={gym.name} photoUrl={gym.photo_url} />}
          title={gym.name}
          subtitle={joinDetails(t(`roles.${role}`), gym.city)}
          onPress={() => navigation.navigate('GymProfile', { gymId: gym.id })}
          actions={
            <Button
              compact
              variant="outline"
              label={t('leave.action')}
              aria-label={t('leave.actionLabel', { gym: gym.name })}
              style={styles.leaveButton}
              onPress={() => setLeaveStep(isLastAdmin ? 'lastAdminChoices' : 'confirmation')}
            />
          }
        />
      </RowGroup>
      {isLastAdmin && leaveStep !== 'none' && <LastAdminChoices membership={membership} />}
      <LeaveGymSheet
        membership={membership}
        visible={leaveStep === 'confirmation' && !isLastAdmin}
        onClose={() => setLeaveStep('none')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  leaveButton: { flexGrow: 1 },
});
