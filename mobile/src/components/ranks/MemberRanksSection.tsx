import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, RankAward } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { useDeleteRankAward, useMemberRanks, useRankSystems } from '../../api/ranks';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { canAwardUser, listAwardableBelts } from '../../utils/ranks';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { QueryState } from '../query/QueryState';
import { IconTile, ListRow, RowGroup, SectionHeader, Skeleton, SkeletonRows } from '../ui';
import { RankCard } from './RankCard';

/** A member's ranks for staff. It renders nothing at a gym without a rank system. */
export function MemberRanksSection({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatBelt } = useRankFormatters();
  const navigation = useNavigation();
  const ownMembership = useGymMembership(member.gym_id);
  const systems = useRankSystems(member.gym_id).data?.items ?? [];
  const ranksQuery = useMemberRanks(member.id);
  const { mutateAsync: deleteAward } = useDeleteRankAward();
  const [awardToUndo, setAwardToUndo] = useState<RankAward>();
  if (systems.length === 0) return null;

  const isAdmin = ownMembership?.role === 'admin';
  const canAward =
    canAwardUser(ownMembership, member.user_id) &&
    systems.some((system) => listAwardableBelts(system, member.belts).length > 0);
  const params = { gymId: member.gym_id, membershipId: member.id };
  if (!canAward && !isAdmin && !member.belts) return null;

  return (
    <>
      <SectionHeader title={t('title')} />
      <QueryState
        hideStaleBanner
        query={ranksQuery}
        skeleton={
          <Skeleton>
            <SkeletonRows count={1} />
          </Skeleton>
        }
      >
        {(ranks) =>
          ranks.map((rank) => (
            <RankCard
              key={rank.belt.system_id}
              rank={rank}
              onUndo={isAdmin ? setAwardToUndo : undefined}
            />
          ))
        }
      </QueryState>
      {(canAward || isAdmin) && (
        <RowGroup>
          {canAward && (
            <ListRow
              leading={<IconTile icon="ribbon" tone="pink" />}
              title={t('award.title')}
              onPress={() => navigation.navigate('AwardRank', { ...params, mode: 'award' })}
            />
          )}
          {isAdmin && (
            <ListRow
              leading={<IconTile icon="create" tone="teal" />}
              title={t('existing.title')}
              subtitle={t('existing.hint')}
              onPress={() => navigation.navigate('AwardRank', { ...params, mode: 'existing' })}
            />
          )}
        </RowGroup>
      )}
      {awardToUndo && (
        <ConfirmActionSheet
          destructive
          visible
          title={t('undo.title')}
          message={t('undo.message', {
            belt: formatBelt(awardToUndo.belt),
            name: member.display_name,
          })}
          confirmLabel={t('undo.confirm')}
          onConfirm={() => deleteAward(awardToUndo.id)}
          onClose={() => setAwardToUndo(undefined)}
        />
      )}
    </>
  );
}
