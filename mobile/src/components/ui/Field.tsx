import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown under the control in place of `hint`. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Places a label above any control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  useScreenReaderAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption">{label}</Text>
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  boxWithButton: { paddingRight: spacing.xs },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  disabledBox: { opacity: 0.5 },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
