import type { ReactElement } from 'react';

import { SlotSkeleton } from '@/components/slots/SlotPlaceholders';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

export function RequestSkeleton(): ReactElement {
  return (
    <>
      <Column>
        <Row gap="sm">
          <SkeletonBlock width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} />
          <SkeletonBlock width="38%" height={MIN_TOUCH_SIZE} />
          <SkeletonBlock width="34%" height={MIN_TOUCH_SIZE} />
        </Row>
        <SlotSkeleton />
      </Column>
      <SkeletonRows rowCount={4} />
    </>
  );
}
