import type { ReactNode } from 'react';

import { Card, ProgressBar, Row, Text } from '../ui';

interface CapacityCardProps {
  /** The availability, such as "9 of 16 free". */
  title: string;
  /** The used count, such as "7 booked". */
  detail: string;
  usedCount: number;
  /** Omit it for unlimited capacity, which has no bar. */
  capacity?: number;
  note?: string;
}

export function CapacityCard({
  title,
  detail,
  usedCount,
  capacity,
  note,
}: CapacityCardProps): ReactNode {
  return (
    <Card gap="md">
      <Row wrap justify="space-between">
        <Text variant="row">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </Row>
      {capacity !== undefined && <ProgressBar label={detail} progress={usedCount / capacity} />}
      {Boolean(note) && <Text variant="caption">{note}</Text>}
    </Card>
  );
}
