import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  type GestureResponderEvent,
  StatusBar,
  type StyleProp,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { Dropdown as ElementDropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useScreenReader } from './useScreenReader';

const MENU_WIDTH = 288;
const MENU_MAX_HEIGHT = 380;
/** The menu opens upward when its trigger is below this fraction of the window height. */
const OPEN_UPWARD_THRESHOLD = 0.6;

export interface DropdownOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface DropdownAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface MenuItem extends DropdownAction {
  key: string;
  /** Undefined for an action. */
  isSelected?: boolean;
  hasDivider?: boolean;
}

export interface DropdownProps<Value> {
  /** The accessible name of the menu. */
  label: string;
  options: readonly DropdownOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Commands listed under the options. */
  actions?: readonly DropdownAction[];
  /** Aligns the menu with the trigger, at the trigger's width, or with a screen margin. */
  align?: 'trigger' | 'left' | 'right';
  renderTrigger: (openMenu: (event: GestureResponderEvent) => void) => ReactElement;
  style?: StyleProp<ViewStyle>;
}

/**
 * A menu anchored to any trigger. The library positions and presents the menu; the trigger and the
 * items are rendered here because the library's own have no accessibility role or state.
 */
export function Dropdown<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  actions = [],
  align = 'trigger',
  renderTrigger,
  style,
}: DropdownProps<Value>): ReactNode {
  const { colors, getTint } = useTheme();
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [opensUpward, setOpensUpward] = useState(false);
  // VoiceOver treats the library's menu as a single element, so it gets the items in a sheet.
  const usesSheet = useScreenReader() === 'VoiceOver';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const items: MenuItem[] = [
    ...options.map((option) => ({
      ...option,
      key: `option:${option.value}`,
      isSelected: option.value === value,
      onPress: () => onChange(option.value),
    })),
    ...actions.map((action, index) => ({
      ...action,
      key: `action:${action.label}`,
      hasDivider: index === 0 && options.length > 0,
    })),
  ];

  function openMenu(event: GestureResponderEvent): void {
    setOpensUpward(event.nativeEvent.pageY > window.height * OPEN_UPWARD_THRESHOLD);
    if (usesSheet) setIsSheetOpen(true);
    else dropdownRef.current?.open();
  }

  function selectItem(item: MenuItem): void {
    setIsSheetOpen(false);
    dropdownRef.current?.close();
    item.onPress();
  }

  function renderItem(item: MenuItem): ReactElement {
    return <MenuRow key={item.key} item={item} onPress={() => selectItem(item)} />;
  }

  // The library adds Android's status bar to a position that edge-to-edge already includes it in.
  const statusBarHeight = StatusBar.currentHeight ?? 0;
  const safeMargin = opensUpward
    ? { marginTop: insets.top + spacing.sm, marginBottom: spacing.xs + statusBarHeight }
    : { marginTop: -statusBarHeight, marginBottom: insets.bottom + spacing.sm };
  const alignedFrame = {
    width: MENU_WIDTH,
    left: align === 'left' ? sizes.screenMargin : window.width - sizes.screenMargin - MENU_WIDTH,
  };

  return (
    <>
      <ElementDropdown
        ref={dropdownRef}
        data={items}
        labelField="key"
        valueField="key"
        value={`option:${value}`}
        onChange={selectItem}
        dropdownPosition={opensUpward ? 'top' : 'bottom'}
        inverted={false}
        maxHeight={MENU_MAX_HEIGHT}
        activeColor={getTint('primary')}
        backgroundColor={colors.backdrop}
        flatListProps={{ role: 'group', accessibilityLabel: label, initialNumToRender: 30 }}
        style={style}
        containerStyle={[styles.menu, safeMargin, align !== 'trigger' && alignedFrame]}
        selectedTextStyle={styles.hidden}
        placeholderStyle={styles.hidden}
        renderLeftIcon={() => renderTrigger(openMenu)}
        renderRightIcon={() => null}
        renderItem={renderItem}
      />
      {usesSheet && (
        <Sheet visible={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
          {items.map(renderItem)}
        </Sheet>
      )}
    </>
  );
}

function MenuRow({ item, onPress }: { item: MenuItem; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={item.isSelected === undefined ? 'button' : 'radio'}
      aria-label={item.label}
      aria-checked={item.isSelected}
      onPress={onPress}
      style={[styles.item, item.hasDivider && styles.dividedItem]}
    >
      {item.icon && <Icon name={item.icon} color="primary" />}
      <Text variant="input" color={item.isSelected ? 'primary' : 'text'} style={styles.itemLabel}>
        {item.label}
      </Text>
      {item.isSelected && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hidden: { display: 'none' },
  menu: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  dividedItem: { borderTopWidth: 1, borderColor: colors.border },
  itemLabel: { flex: 1 },
}));
