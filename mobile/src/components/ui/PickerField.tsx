import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Keyboard } from 'react-native';

import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** The formatted value. `placeholder` shows while it is empty. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: (event: GestureResponderEvent) => void;
}

/** A field that opens a picker. Its accessible name is "label: value". */
export function PickerField({ hint, style, ...props }: PickerFieldProps): ReactNode {
  return (
    <Field label={props.label} error={props.error} hint={hint} style={style}>
      <PickerBox {...props} />
    </Field>
  );
}

export function PickerBox({
  label,
  error,
  value,
  placeholder,
  icon = 'chevron-down',
  disabled = false,
  onPress,
  style,
}: Omit<PickerFieldProps, 'hint'>): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useFieldStyles();
  const isEmpty = value === undefined || value === '';
  const text = isEmpty ? (placeholder ?? t('select')) : value;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      accessibilityHint={error}
      disabled={disabled}
      onPress={(event) => {
        Keyboard.dismiss();
        onPress(event);
      }}
      style={[
        styles.box,
        Boolean(error) && styles.invalidBox,
        disabled && styles.disabledBox,
        style,
      ]}
    >
      <Text variant="input" color={isEmpty ? 'textSecondary' : 'text'} style={styles.value}>
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}
