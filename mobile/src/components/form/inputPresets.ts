import type { TextInputProps, TextStyle } from 'react-native';

import { typography } from '../../theme';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

export const NAME_INPUT = {
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_INPUT = {
  ...VERBATIM_INPUT,
  autoComplete: 'email',
  inputMode: 'email',
} satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT = {
  ...VERBATIM_INPUT,
  autoComplete: 'current-password',
  secureTextEntry: true,
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT = {
  ...CURRENT_PASSWORD_INPUT,
  autoComplete: 'new-password',
} satisfies TextInputProps;

export const CODE_INPUT_STYLE: TextStyle = {
  fontSize: typography.heading.fontSize,
  fontWeight: '700',
  letterSpacing: 2,
};
