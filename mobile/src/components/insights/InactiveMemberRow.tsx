import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InactiveMember } from '../../api/generated';
import { joinDetails } from '../../utils/joinDetails';
import { PersonRow } from '../ui';

export function InactiveMemberRow({ member }: { member: InactiveMember }): ReactNode {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();

  return (
    <PersonRow
      person={member}
      subtitle={joinDetails(
        t('inactive.lastSeen', { dayCount: member.inactive_day_count }),
        t('inactive.frequency', { visitCount: Math.round(member.visits_per_week) }),
      )}
      onPress={() => navigation.navigate('MemberDetail', { membershipId: member.membership_id })}
    />
  );
}
