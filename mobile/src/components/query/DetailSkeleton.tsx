import type { ReactNode } from 'react';

import { radius } from '../../theme';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui';

/** The shape of a detail screen: a title, a subtitle, three facts and a card. */
export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={40} />
      <SkeletonBlock width="45%" height={18} />
      <SkeletonRows count={3} />
      <SkeletonBlock height={104} borderRadius={radius.card} />
    </Skeleton>
  );
}
