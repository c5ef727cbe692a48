import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../components/ui';
import { createThemedStyles, radius, spacing } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS = {
  Home: 'home',
  Schedule: 'calendar',
  Events: 'trophy',
  Progress: 'stats-chart',
  Discover: 'compass',
  Manage: 'options',
} as const satisfies Record<keyof TabParamList, IconName>;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          badge={descriptors[route.key]?.options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  badge: number | string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, badge, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const icon = TAB_ICONS[name];
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {t(`tabs.${name}`)}
      </Text>
      {Boolean(badge) && (
        <View style={styles.badge}>
          <Text variant="pill" color="onTone" align="center" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '56%',
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.warning,
  },
}));
