import type { ReactNode } from 'react';

import { Card, Column, Row, Skeleton, SkeletonBlock } from '../ui';

const CARD_COUNT = 4;

export function DirectorySkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={70} height={70} />
            <Column flex gap="sm">
              <SkeletonBlock width="65%" height={16} />
              <SkeletonBlock width="30%" />
              <SkeletonBlock width="50%" height={22} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
