import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Badge } from 'react-native-paper';

import { type ColorName, radius, sizes, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It should include `badgeCount`, which screen readers skip. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  pending?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  size = 24,
  badgeCount = 0,
  pending = false,
  disabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-busy={pending}
        disabled={disabled || pending}
        onPress={onPress}
        style={[styles.button, disabled && styles.disabled]}
      >
        {pending ? (
          <ActivityIndicator aria-hidden size={20} color={colors[color]} />
        ) : (
          <Icon name={icon} size={size} color={color} />
        )}
      </Touchable>
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badgeAnchor}>
          <Badge size={18} maxFontSizeMultiplier={1} style={styles.badge}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Badge>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.35 },
  badgeAnchor: { position: 'absolute', top: 3, right: 2, pointerEvents: 'none' },
  badge: { fontSize: 11, fontWeight: '700' },
});
