import type { ReactNode } from 'react';

import { Card, Column, Divider, Row, Skeleton, SkeletonBlock } from '../ui';

const CARD_COUNT = 3;

export function EventCardsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} gap="md">
          <Row gap="md" align="flex-start">
            <SkeletonBlock width={48} height={52} />
            <Column flex gap="sm">
              <SkeletonBlock width="30%" />
              <SkeletonBlock width="60%" height={18} />
              <SkeletonBlock width="80%" />
            </Column>
          </Row>
          <Divider />
          <SkeletonBlock width="30%" height={16} />
        </Card>
      ))}
    </Skeleton>
  );
}
