import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ selected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-label={rowProps.title}
      aria-checked={selected}
      accessibilityHint={rowProps.subtitle}
      trailing={
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          color={selected ? 'primary' : 'textSecondary'}
          size={24}
        />
      }
    />
  );
}
