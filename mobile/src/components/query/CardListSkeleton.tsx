import type { ReactNode } from 'react';

import { sizes } from '../../theme';
import { Card, Column, Skeleton, SkeletonBlock } from '../ui';

const CARD_COUNT = 3;

/** The shape of cards that have a heading above a text or a row of buttons. */
export function CardListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} gap="lg">
          <Column gap="sm">
            <SkeletonBlock width="45%" height={20} />
            <SkeletonBlock width="65%" />
          </Column>
          <SkeletonBlock height={sizes.touchTarget} />
        </Card>
      ))}
    </Skeleton>
  );
}
