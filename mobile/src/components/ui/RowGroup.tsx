import { Children, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A card of rows with dividers between them. Each divider is clipped to its row, so a child that
 * renders nothing leaves no divider behind.
 */
export function RowGroup({ style, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.group, style]}>
      <View style={styles.rows}>
        {Children.map(children, (child) => (
          <View style={styles.row}>
            {child}
            <Divider style={styles.divider} />
          </View>
        ))}
      </View>
    </Card>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive items look like a `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
      {!isFirst && <Divider style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { padding: 0 },
  // Moves the first row's divider outside the card, which clips it.
  rows: { marginTop: -1 },
  row: { overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, left: spacing.lg, right: spacing.lg },
  // Padding stands in for a missing border, because FlashList ignores height changes of one point.
  item: {
    paddingVertical: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  firstItem: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
