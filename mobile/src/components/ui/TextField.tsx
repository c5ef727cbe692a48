import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'invalid'> {}

/** A labelled text input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  style,
  secureTextEntry = false,
  button,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation('ui');
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      size={20}
      color="textSecondary"
      label={isRevealed ? t('hidePassword') : t('showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        secureTextEntry={secureTextEntry && !isRevealed}
        invalid={Boolean(error)}
        button={secureTextEntry ? revealButton : button}
      />
    </Field>
  );
}
