import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { PillDropdown } from '../ui';

interface DisciplineFilterProps {
  disciplines: readonly string[];
  /** Null stands for all disciplines. */
  value: string | null;
  onChange: (discipline: string | null) => void;
}

export function DisciplineFilter({
  disciplines,
  value,
  onChange,
}: DisciplineFilterProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDiscipline } = useFormatters();
  const options = [
    { value: null, label: t('filter.all') },
    ...disciplines.map((discipline) => ({
      value: discipline,
      label: formatDiscipline(discipline),
    })),
  ];
  return (
    <PillDropdown
      label={t('filter.label')}
      options={options}
      value={value}
      active={value !== null}
      onChange={onChange}
      style={styles.filter}
    />
  );
}

const styles = StyleSheet.create({
  filter: { maxWidth: 160 },
});
