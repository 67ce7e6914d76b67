import type { ReactElement } from 'react';

import { DashboardContent } from '@/components/dashboard/DashboardContent';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { EarningsSkeleton } from '@/components/dashboard/EarningsCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { useEarningsQuery } from '@/hooks/money/useEarnings';
import { useAgendaQuery, useDueJobs } from '@/hooks/teaching/useAgenda';

function DashboardSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <EarningsSkeleton />
      <SkeletonBlock width="20%" />
      <SkeletonBlock height={176} borderRadius={RADIUS.lg} />
      <SkeletonRows rowCount={2} />
    </Column>
  );
}

export function DashboardScreen(): ReactElement {
  const agendaQuery = useAgendaQuery();
  const jobs = useDueJobs(agendaQuery);
  const earningsQuery = useEarningsQuery();

  return (
    <Screen>
      <DashboardHeader />
      <QueryContent query={agendaQuery} skeleton={<DashboardSkeleton />}>
        {(agenda) => (
          <DashboardContent agenda={{ ...agenda, jobs }} earningsQuery={earningsQuery} />
        )}
      </QueryContent>
    </Screen>
  );
}
