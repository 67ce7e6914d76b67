import type { ReactElement } from 'react';

import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';

export function BookingSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <SkeletonBlock height={92} borderRadius={RADIUS.lg} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="35%" />
      <SkeletonBlock width="50%" />
      <SkeletonBlock width="30%" />
      <SkeletonRows rowCount={4} />
    </Column>
  );
}
