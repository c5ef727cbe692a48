import type { ReactNode } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { getDisciplineTone } from '../../theme';
import { Row, StatusPill } from '../ui';

interface DisciplinePillsProps {
  disciplines: readonly string[];
  /** Further disciplines are summarized as "+N". */
  maxCount?: number;
}

export function DisciplinePills({
  disciplines,
  maxCount = disciplines.length,
}: DisciplinePillsProps): ReactNode {
  const { formatDiscipline } = useFormatters();
  const hiddenCount = disciplines.length - maxCount;
  return (
    <Row wrap gap="xs">
      {disciplines.slice(0, maxCount).map((discipline) => (
        <StatusPill
          key={discipline}
          label={formatDiscipline(discipline)}
          tone={getDisciplineTone(discipline)}
        />
      ))}
      {hiddenCount > 0 && <StatusPill label={`+${hiddenCount}`} />}
    </Row>
  );
}
