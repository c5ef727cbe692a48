import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MemberRank, NextStep, RankAward } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { sizes, spacing } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import {
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Text,
  Touchable,
  useIsNarrowLayout,
} from '../ui';
import { BeltGraphic } from './BeltGraphic';

interface RankCardProps {
  rank: MemberRank;
  showsGym?: boolean;
  /** Adds an undo button to each award. */
  onUndo?: (award: RankAward) => void;
}

/** The current belt, the count toward the next step, and the history of awards. */
export function RankCard({ rank, showsGym = false, onUndo }: RankCardProps): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatDate, formatDiscipline } = useFormatters();
  const { formatBelt } = useRankFormatters();
  const isNarrow = useIsNarrowLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAwards = isExpanded ? rank.awards : [];

  return (
    <RowGroup>
      <Column gap="md" style={styles.summary}>
        <Row wrap justify="space-between">
          <Text variant="row">{formatBelt(rank.belt)}</Text>
          <Text variant="caption">
            {joinDetails(formatDiscipline(rank.discipline), showsGym && rank.gym_name)}
          </Text>
        </Row>
        <BeltGraphic size="large" belt={rank.belt} />
        {rank.next_step && <NextStepText nextStep={rank.next_step} />}
      </Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color="primary">
          {t('history.title')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </Touchable>
      {visibleAwards.map((award) => (
        <ListRow
          key={award.id}
          leading={!isNarrow && <BeltGraphic belt={award.belt} />}
          title={formatBelt(award.belt)}
          subtitle={joinDetails(formatDate(award.awarded_on, 'withYear'), award.awarded_by_name)}
          inlineActions
          actions={
            onUndo && (
              <IconButton
                icon="arrow-undo-outline"
                color="danger"
                label={t('undo.label', { belt: formatBelt(award.belt) })}
                onPress={() => onUndo(award)}
              />
            )
          }
        >
          {award.note !== '' && <Text variant="captionStrong">{award.note}</Text>}
        </ListRow>
      ))}
    </RowGroup>
  );
}

function NextStepText({ nextStep }: { nextStep: NextStep }): ReactNode {
  const { t } = useTranslation('ranks');
  const { type, class_count: classCount, required_class_count: requiredCount } = nextStep;
  const remainingDayCount = nextStep.required_day_count - nextStep.day_count;
  return (
    <Column>
      <Text variant="caption">
        {classCount < requiredCount
          ? t(`nextStep.${type}`, { classCount, count: requiredCount })
          : t('nextStep.classesSinceAward', { count: classCount })}
      </Text>
      {remainingDayCount > 0 && (
        <Text variant="caption">{t('nextStep.remainingDays', { count: remainingDayCount })}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
