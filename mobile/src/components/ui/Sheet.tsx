import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Divider } from './Divider';
import { useSheetRegistration } from './SheetHost';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useScreenReader } from './useScreenReader';

const SLIDE_DISTANCE = 280;
const SLIDE_TIMING = { duration: 220 };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface SheetProps {
  visible: boolean;
  /** Called for a downward drag, a backdrop press, Android's back button and its screen's blur. */
  onClose: () => void;
  title: string;
  message?: string;
  /** `list` takes the full height and leaves scrolling to a list in `children`. */
  layout?: 'scroll' | 'list';
  /** Buttons that stay visible under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet above the tab bar. Its content mounts when it opens and renders in Paper's portal
 * host, so it cannot read a context that a screen provides.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const { visible, onClose } = props;

  // The sheet would otherwise stay above the screen that a notification or a link opens.
  useEffect(() => {
    if (visible) return navigation?.addListener('blur', () => onClose());
  }, [navigation, onClose, visible]);

  // The keyboard of a field under the sheet would otherwise stay open.
  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  return (
    <Portal>
      <Modal
        visible={visible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('close')}
        style={styles.modal}
        contentContainerStyle={styles.surface}
      >
        <SheetPanel {...props} />
      </Modal>
    </Portal>
  );
}

function SheetPanel({
  visible,
  onClose,
  title,
  message,
  layout,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  // On iOS, Paper's Modal does not pass flex sizing on to its content, so the height is explicit.
  const maxHeight = useSafeAreaFrame().height - topInset - spacing.sm;
  // `height` is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const headerRef = useRef<View>(null);
  const hasScreenReader = useScreenReader() !== undefined;
  const { isCovered } = useSheetRegistration(visible);

  // A screen reader cannot focus the header until the sheet has faded in.
  useEffect(() => {
    if (!hasScreenReader || !visible || isCovered) return;
    const timer = setTimeout(() => {
      if (headerRef.current) AccessibilityInfo.sendAccessibilityEvent(headerRef.current, 'focus');
    }, SLIDE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [hasScreenReader, isCovered, visible]);

  useEffect(() => {
    offset.set(withTiming(visible ? 0 : offset.get() + SLIDE_DISTANCE, SLIDE_TIMING));
  }, [offset, visible]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  const position = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.value) + spacing.md,
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={hasScreenReader && isCovered}
      style={[styles.panel, layout === 'list' ? { height: maxHeight } : { maxHeight }, position]}
    >
      <GestureDetector gesture={dragGesture}>
        <View ref={headerRef} accessible role="heading" collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Text variant="heading">{title}</Text>
        </View>
      </GestureDetector>
      {layout === 'list' ? (
        <View style={[styles.content, styles.fullHeight]}>
          {Boolean(message) && <Text color="textSecondary">{message}</Text>}
          {children}
        </View>
      ) : (
        <SheetScrollView style={styles.content}>
          {Boolean(message) && <Text color="textSecondary">{message}</Text>}
          {children}
        </SheetScrollView>
      )}
      {layout === 'list' && Boolean(footer) && <Divider />}
      {Boolean(footer) && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: { shadowOpacity: 0 },
  fullHeight: { flex: 1 },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.switchTrack,
  },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
  footer: { paddingTop: spacing.xl },
}));
