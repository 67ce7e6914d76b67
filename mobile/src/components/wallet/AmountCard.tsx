import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';

import { DisplayAmount } from './DisplayAmount';

interface AmountCardProps extends PropsWithChildren {
  label: string;
  amountSatang: number;
}

export function AmountCard({ label, amountSatang, children }: AmountCardProps): ReactElement {
  return (
    <Card variant="totals">
      <Column accessible>
        <Text color="onDarkSecondary">{label}</Text>
        <DisplayAmount amountSatang={amountSatang} color="onDark" />
      </Column>
      {children}
    </Card>
  );
}

/** The loading state of a screen that has an `AmountCard` above rows. */
export function AmountCardSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={160} borderRadius={RADIUS.sheet} />
      <SkeletonRows rowCount={4} />
    </>
  );
}
