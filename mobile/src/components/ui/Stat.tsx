import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface StatProps {
  value: string | number;
  label: string;
  icon?: IconName;
  /** Shares the width of a `Row` equally with its siblings. */
  flex?: boolean;
}

export function Stat({ value, label, icon, flex }: StatProps): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} flex={flex}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={24} color="amber" />}
        <Text variant="title">{value}</Text>
      </Row>
      <Text variant="caption">{label}</Text>
    </Column>
  );
}
