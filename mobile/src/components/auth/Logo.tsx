import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../../theme';

const TILE_SIZE = 29;
const TILE_GAP = 6;

/** Three mats and one free spot. */
export function Logo(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.tile} />
      <View style={[styles.tile, styles.circle]} />
      <View style={styles.tile} />
      <View style={styles.tile} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { width: 2 * TILE_SIZE + TILE_GAP, flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  circle: { borderRadius: radius.round, backgroundColor: colors.text },
}));
