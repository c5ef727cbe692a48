import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step, shown as a centred tonal button. */
  action?: ButtonProps;
  /** Full-width content under the message, such as several buttons. */
  children?: ReactNode;
}

/** Scrolls by itself, because the `list` layout of a `Screen` does not scroll its children. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  // The compact form keeps the action visible on a small screen and with large text.
  const isCompact = useIsNarrowLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Column gap={isCompact ? 'lg' : 'xl'} style={[styles.container, isCompact && styles.compact]}>
        <Column gap="sm" align="center" style={!isCompact && styles.summary}>
          <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 88} />
          <Text
            role="heading"
            variant={isCompact ? 'section' : 'heading'}
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          {Boolean(message) && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </Column>
        {action && <Button variant="tonal" {...action} style={styles.action} />}
        {Boolean(children) && <Column gap="md">{children}</Column>}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  container: { paddingTop: 48, paddingBottom: spacing.lg },
  compact: { paddingTop: spacing.md },
  summary: { paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.sm },
  action: { minWidth: 200, maxWidth: '100%', alignSelf: 'center' },
});
