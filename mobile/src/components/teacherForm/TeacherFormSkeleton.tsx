import type { ReactElement } from 'react';

import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';

export function TeacherFormSkeleton(): ReactElement {
  return (
    <>
      <SkeletonRows rowCount={1} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={120} borderRadius={RADIUS.lg} />
      <SkeletonBlock width="40%" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
