import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RankSystem } from '../../api/generated';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { SelectField } from '../ui';

interface RankSystemFieldProps {
  systems: RankSystem[];
  value: RankSystem;
  onChange: (system: RankSystem) => void;
}

/** Renders nothing when there is only one system. */
export function RankSystemField({ systems, value, onChange }: RankSystemFieldProps): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatSystem } = useRankFormatters();
  if (systems.length < 2) return null;

  function selectSystem(systemId: string): void {
    const system = systems.find(({ id }) => id === systemId);
    if (system && systemId !== value.id) onChange(system);
  }

  return (
    <SelectField
      label={t('fields.system')}
      options={systems.map((system) => ({ value: system.id, label: formatSystem(system) }))}
      value={value.id}
      onChange={selectSystem}
    />
  );
}
