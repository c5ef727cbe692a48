import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Belt } from '../../api/generated';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { Card, Chip, ChipRow, Field, SelectField, Text } from '../ui';
import { BeltGraphic } from './BeltGraphic';

interface BeltPickerProps {
  /** The steps to choose from, lowest first. */
  belts: Belt[];
  currentBelt: Belt | undefined;
  value: Belt;
  onChange: (belt: Belt) => void;
}

/** A preview of value above the fields for its rank and stripes. */
export function BeltPicker({ belts, currentBelt, value, onChange }: BeltPickerProps): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatBelt } = useRankFormatters();
  const rankNamesById = new Map(belts.map((belt) => [belt.rank_id, belt.name]));

  return (
    <>
      <Card gap="md">
        <Text variant="section">{formatBelt(value)}</Text>
        <BeltGraphic size="large" belt={value} />
        <Text variant="caption">
          {currentBelt ? t('currentBelt', { belt: formatBelt(currentBelt) }) : t('noRank')}
        </Text>
      </Card>
      <SelectField
        label={t('fields.rank')}
        options={[...rankNamesById].map(([rankId, label]) => ({ value: rankId, label }))}
        value={value.rank_id}
        onChange={(rankId) => onChange(belts.find((belt) => belt.rank_id === rankId) ?? value)}
      />
      {value.max_stripe_count > 0 && (
        <Field label={t('fields.stripes')}>
          <ChipRow wrap>
            {belts
              .filter((belt) => belt.rank_id === value.rank_id)
              .map((belt) => (
                <Chip
                  key={belt.stripe_count}
                  role="radio"
                  label={String(belt.stripe_count)}
                  aria-label={t('stripeCount', { count: belt.stripe_count })}
                  selected={belt.stripe_count === value.stripe_count}
                  onPress={() => onChange(belt)}
                />
              ))}
          </ChipRow>
        </Field>
      )}
    </>
  );
}
