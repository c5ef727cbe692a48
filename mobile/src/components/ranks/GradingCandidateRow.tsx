import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GradingCandidate } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { PersonRow, StatusPill, Text } from '../ui';
import { SmallBelts } from './SmallBelts';

interface GradingCandidateRowProps {
  candidate: GradingCandidate;
  showsDiscipline: boolean;
}

export function GradingCandidateRow({
  candidate,
  showsDiscipline,
}: GradingCandidateRowProps): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatDiscipline } = useFormatters();
  const { formatClassAndDayCounts } = useRankFormatters();
  const navigation = useNavigation();
  const { type, class_count, day_count } = candidate.next_step;
  return (
    <PersonRow
      person={candidate}
      subtitle={showsDiscipline ? formatDiscipline(candidate.discipline) : undefined}
      status={
        <StatusPill tone={type === 'rank' ? 'pink' : 'success'} label={t(`candidates.${type}`)} />
      }
      onPress={() => navigation.navigate('MemberDetail', { membershipId: candidate.membership_id })}
    >
      <SmallBelts belts={[candidate.belt]}>
        <Text variant="caption">{formatClassAndDayCounts(class_count, day_count)}</Text>
      </SmallBelts>
    </PersonRow>
  );
}
