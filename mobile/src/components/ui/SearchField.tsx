import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends Omit<InputBoxProps, 'icon' | 'button' | 'invalid'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation('ui');
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
      icon="search"
      button={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textSecondary"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
