import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { createThemedStyles, spacing, typography, useTheme } from '../../theme';
import { useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** An `IconButton` at the end of the box. */
  button?: ReactNode;
  invalid?: boolean;
  inputStyle?: StyleProp<TextStyle>;
}

/** The outlined text input that `TextField` and `SearchField` share. */
export function InputBox({
  icon,
  button,
  invalid = false,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        Boolean(button) && fieldStyles.boxWithButton,
        isFocused && fieldStyles.focusedBox,
        invalid && fieldStyles.invalidBox,
        inputProps.editable === false && fieldStyles.disabledBox,
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
      />
      {button}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.input.fontSize,
    color: colors.text,
    // The box's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
}));
