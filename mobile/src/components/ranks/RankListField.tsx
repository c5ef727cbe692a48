import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rank, RankDefinition } from '../../api/generated';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { Button, Field, IconButton, ListRow, RowGroup } from '../ui';
import { BeltGraphic } from './BeltGraphic';
import { RankSheet } from './RankSheet';

const MAX_RANK_COUNT = 30;
const NEW_RANK: RankDefinition = {
  name: '',
  color: 'white',
  max_stripe_count: 0,
  required_class_count: 30,
  required_day_count: 90,
};

interface RankListFieldProps {
  /** The system's ranks on the server, which tell whether a rank has awards. */
  savedRanks: Rank[];
  value: RankDefinition[];
  onChange: (ranks: RankDefinition[]) => void;
  error: string | undefined;
}

export function RankListField({
  savedRanks,
  value: ranks,
  onChange,
  error,
}: RankListFieldProps): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatClassAndDayCounts } = useRankFormatters();
  // ranks.length stands for a rank that is being added.
  const [editedIndex, setEditedIndex] = useState<number>();

  function replaceRank(index: number, replacements: RankDefinition[]): void {
    onChange([...ranks.slice(0, index), ...replacements, ...ranks.slice(index + 1)]);
    setEditedIndex(undefined);
  }

  function moveRankUp(index: number): void {
    const swappedRanks = ranks.slice(index - 1, index + 1).reverse();
    onChange([...ranks.slice(0, index - 1), ...swappedRanks, ...ranks.slice(index + 1)]);
  }

  function renderSheet(index: number): ReactNode {
    const rank = ranks[index];
    return (
      <RankSheet
        rank={rank ?? NEW_RANK}
        maxAwardedStripeCount={
          savedRanks.find(({ id }) => id === rank?.id)?.max_awarded_stripe_count
        }
        onSave={(editedRank) => replaceRank(index, [editedRank])}
        onRemove={rank && (() => replaceRank(index, []))}
        onClose={() => setEditedIndex(undefined)}
      />
    );
  }

  return (
    <>
      <Field label={t('editor.ranks')} error={error}>
        {ranks.length > 0 && (
          <RowGroup>
            {ranks.map((rank, index) => (
              <ListRow
                key={index}
                leading={<BeltGraphic belt={{ ...rank, stripe_count: rank.max_stripe_count }} />}
                title={rank.name}
                subtitle={formatClassAndDayCounts(
                  rank.required_class_count,
                  rank.required_day_count,
                )}
                onPress={() => setEditedIndex(index)}
                inlineActions
                actions={
                  <IconButton
                    icon="arrow-up"
                    size={20}
                    label={t('editor.moveUp', { name: rank.name })}
                    disabled={index === 0}
                    onPress={() => moveRankUp(index)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </Field>
      {ranks.length < MAX_RANK_COUNT && (
        <Button
          variant="outline"
          icon="add"
          label={t('editor.addRank')}
          onPress={() => setEditedIndex(ranks.length)}
        />
      )}
      {editedIndex !== undefined && renderSheet(editedIndex)}
    </>
  );
}
