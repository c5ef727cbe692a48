import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column, IconTile, Screen, Text, useIsNarrowLayout, type IconName } from '../ui';

interface AuthLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of one step of signing in: an introduction above a short form. */
export function AuthLayout({ icon, title, message, children }: AuthLayoutProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Screen layout="form" gradient="primary">
      {!isNarrow && <IconTile icon={icon} size={56} />}
      <Column gap="sm" style={styles.introduction}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: spacing.xs, marginBottom: spacing.md },
});
