import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../../theme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Column, Row } from './Stack';

interface SkeletonProps {
  children: ReactNode;
}

/** Pulses the shapes in `children` and exposes them as one progress indicator. */
export function Skeleton({ children }: SkeletonProps): ReactNode {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = radius.control,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.fill }} />;
}

interface SkeletonListProps {
  count?: number;
}

/** The shape of a `RowGroup`. Render it inside a `Skeleton`. */
export function SkeletonRows({ count = 4 }: SkeletonListProps): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <Column flex gap="sm">
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

/** The shape of a list of cards. Render it inside a `Skeleton`. */
export function SkeletonCards({ count = 4 }: SkeletonListProps): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Row gap="md">
        <SkeletonBlock width={48} height={40} />
        <Column flex gap="sm">
          <SkeletonBlock width="60%" height={16} />
          <SkeletonBlock width="85%" />
          <SkeletonBlock width="40%" />
        </Column>
        <SkeletonBlock width={72} height={44} />
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
