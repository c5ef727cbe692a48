import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { DetailText } from './DetailText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** An `IconTile`, `DateTile` or `Avatar`. */
  leading?: ReactNode;
  /** A `StatusPill`. It moves under the text in a narrow layout. */
  status?: ReactNode;
  /** Small, non-interactive content that always stays beside the text. */
  trailing?: ReactNode;
  /** Buttons, rendered outside the row's own touch target and under it in a narrow layout. */
  actions?: ReactNode;
  /** Keeps `actions` beside the text in a narrow layout, which suits icon buttons. */
  inlineActions?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Defaults to true for a pressable row without `status`, `trailing` or `actions`. */
  chevron?: boolean;
  /** Additional content under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle = '',
  subtitleColor,
  leading,
  status,
  trailing,
  actions,
  inlineActions = false,
  onPress,
  disabled = false,
  chevron = Boolean(onPress) && !status && !trailing && !actions,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const areActionsBeside = Boolean(actions) && (inlineActions || !isNarrow);
  const bodyStyle = [
    styles.body,
    areActionsBeside && styles.bodyBeside,
    disabled && styles.disabled,
  ];

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <DetailText variant="row" color={titleColor}>
          {title}
        </DetailText>
        {subtitle !== '' && (
          <DetailText variant="caption" color={subtitleColor}>
            {subtitle}
          </DetailText>
        )}
        {children}
        {isNarrow && Boolean(status) && <Row style={styles.statusBelow}>{status}</Row>}
      </View>
      {!isNarrow && status}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View style={areActionsBeside && styles.horizontal}>
      {onPress ? (
        <Touchable {...accessibilityProps} disabled={disabled} onPress={onPress} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={bodyStyle}>
          {content}
        </View>
      )}
      {areActionsBeside && (
        <Row wrap style={styles.actionsBeside}>
          {actions}
        </Row>
      )}
      {Boolean(actions) && !areActionsBeside && (
        <Column gap="sm" style={styles.actionsBelow}>
          {actions}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  body: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  bodyBeside: { flex: 1, paddingRight: spacing.sm },
  disabled: { opacity: 0.5 },
  text: { flex: 1 },
  statusBelow: { marginTop: spacing.xs },
  actionsBeside: { paddingRight: spacing.lg },
  actionsBelow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
