import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { PresetRank } from '../../utils/rankPresets';
import { Row } from '../ui';
import { BeltGraphic } from './BeltGraphic';

/** The colours of ranks in order, for a line of a ListRow. */
export function RankColorStrip({ ranks }: { ranks: PresetRank[] }): ReactNode {
  return (
    <Row wrap gap="xs" style={styles.strip}>
      {ranks.map((rank, index) => (
        <BeltGraphic key={index} size="swatch" belt={{ ...rank, stripe_count: 0 }} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginVertical: spacing.xs },
});
