import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Belt } from '../../api/generated';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { spacing } from '../../theme';
import { Row } from '../ui';
import { BeltGraphic } from './BeltGraphic';

interface SmallBeltsProps {
  belts: Belt[] | undefined;
}

/** A member's belts, for a line of a ListRow. */
export function SmallBelts({ belts }: SmallBeltsProps): ReactNode {
  const { formatBelt } = useRankFormatters();
  if (!belts) return null;
  return (
    <Row wrap gap="xs" style={styles.belts}>
      {belts.map((belt) => (
        <View key={belt.system_id} accessible role="img" aria-label={formatBelt(belt)}>
          <BeltGraphic belt={belt} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  belts: { marginTop: spacing.xs },
});
