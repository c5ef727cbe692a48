import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listUnmarkedMembers, type RosterMember } from '../../utils/roster';
import { ChipRow, StatusPill } from '../ui';

interface RosterCountsProps {
  members: RosterMember[];
}

export function RosterCounts({ members }: RosterCountsProps): ReactNode {
  const { t } = useTranslation('attendance');
  const presentCount = members.filter(({ status }) => status === 'present').length;
  const absentCount = members.filter(
    ({ status, is_walk_in }) => status === 'absent' && !is_walk_in,
  ).length;
  return (
    <ChipRow>
      <StatusPill
        tone="success"
        icon="checkmark"
        label={t('counts.present', { count: presentCount })}
      />
      <StatusPill tone="danger" icon="close" label={t('counts.absent', { count: absentCount })} />
      <StatusPill label={t('counts.unmarked', { count: listUnmarkedMembers(members).length })} />
    </ChipRow>
  );
}
