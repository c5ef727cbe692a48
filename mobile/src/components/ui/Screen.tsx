import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing, type Tone, useTheme } from '../../theme';
import { type ScreenHeaderProps, StackHeader, TabHeader } from './ScreenHeader';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';
import { useScrollEdge } from './useScrollEdge';

/** Room under the focused input for its error message. */
const FOCUSED_INPUT_MARGIN = 48;

/** The padding that keeps the end of a scrolling list clear of the home indicator. */
export const BottomPaddingContext = createContext<number>(0);

interface ScreenProps extends ScreenHeaderProps {
  /**
   * - `scroll` scrolls its children.
   * - `form` also keeps the focused input and the footer above the keyboard.
   * - `list` does not scroll; one of its children is a `List` or another scrolling view.
   */
  layout?: 'scroll' | 'form' | 'list';
  /** Fades this tone in behind the top of the screen. */
  gradient?: Tone;
  /** Enables pull to refresh. In the `list` layout, pass it to the `List` instead. */
  onRefresh?: RefreshHandler;
  /** Controls that stay fixed between the header and the scrolling content. */
  toolbar?: ReactNode;
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The frame of every screen: safe areas, header, margins and the gap between children. A tab gets
 * a large title; any other screen gets a back button and a small title.
 */
export function Screen({
  layout = 'scroll',
  gradient,
  onRefresh,
  toolbar,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { getGradient } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollEdge = useScrollEdge();

  // The tab bar already covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomPadding = spacing.xl + (footer ? 0 : bottomInset);
  const scrollProps: ScrollViewProps = {
    refreshControl,
    // A hardware keyboard can then scroll content that has no control.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    onScroll: scrollEdge.onScroll,
    scrollEventThrottle: 16,
    contentContainerStyle: [styles.content, { paddingBottom: bottomPadding }],
    children,
  };

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {gradient && <LinearGradient colors={getGradient(gradient)} style={styles.gradient} />}
      {isTab ? <TabHeader {...headerProps} /> : <StackHeader {...headerProps} />}
      {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
      {scrollEdge.line}
      {layout === 'scroll' && <ScrollView {...scrollProps} />}
      {layout === 'form' && (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={FOCUSED_INPUT_MARGIN + (footer ? footerHeight - bottomInset : 0)}
        />
      )}
      {layout === 'list' && (
        <BottomPaddingContext value={bottomPadding}>
          <View style={[styles.content, styles.listContent]}>{children}</View>
        </BottomPaddingContext>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView
          enabled={layout === 'form'}
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 300 },
  toolbar: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
  },
  listContent: { flexShrink: 1, flexBasis: 0 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
