import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or tag. Inside a column, wrap it in a `Row` so that it keeps its own width. */
export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps): ReactNode {
  const { getOpaqueTint } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: getOpaqueTint(tone, 'card') }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="pill" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
