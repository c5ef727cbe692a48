import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** `overline` is the small capitalized heading of a menu group. */
  variant?: 'section' | 'overline';
  action?: ButtonProps;
}

export function SectionHeader({
  title,
  variant = 'section',
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row gap="lg" style={styles[variant]}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -spacing.sm },
  overline: { marginTop: spacing.sm },
  title: { flex: 1 },
  action: { maxWidth: '50%' },
});
