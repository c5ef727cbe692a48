import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Belt } from '../../api/generated';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { Column, Row, useIsNarrowLayout } from '../ui';
import { BeltGraphic } from './BeltGraphic';

interface SmallBeltsProps {
  belts: Belt[] | undefined;
  /** A caption, shown beside the belts, or above them in a narrow layout. */
  children: ReactNode;
}

/** A member's belts, for a line of a ListRow. */
export function SmallBelts({ belts, children }: SmallBeltsProps): ReactNode {
  const { formatBelt } = useRankFormatters();
  const isNarrow = useIsNarrowLayout();
  if (!belts?.length) return children;

  const graphics = belts.map((belt) => (
    <View key={belt.system_id} accessible role="img" aria-label={formatBelt(belt)}>
      <BeltGraphic belt={belt} />
    </View>
  ));
  return isNarrow ? (
    <Column gap="xs">
      {children}
      <Row wrap gap="xs">
        {graphics}
      </Row>
    </Column>
  ) : (
    <Row gap="xs">
      <Column gap="xs">{graphics}</Column>
      <Column flex>{children}</Column>
    </Row>
  );
}
