import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { RefreshControl } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Agenda } from '@/components/dashboard/Agenda';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { DebtWarning } from '@/components/dashboard/DebtWarning';
import { EarningsCard, EarningsSkeleton } from '@/components/dashboard/EarningsCard';
import { SetupChecklist } from '@/components/dashboard/SetupChecklist';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { useAgendaQuery } from '@/hooks/useBookings';
import { useEarningsQuery } from '@/hooks/useEarnings';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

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
  const queryClient = useQueryClient();
  const agendaQuery = useAgendaQuery();
  const earningsQuery = useEarningsQuery();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));

  return (
    <Screen>
      <DashboardHeader />
      <QueryContent query={agendaQuery} skeleton={<DashboardSkeleton />}>
        {(agenda) => (
          <ScrollContent ref={scrollRef} refreshControl={<RefreshControl {...refreshProps} />}>
            <Column gap="md">
              <DebtWarning />
              <EarningsCard query={earningsQuery} />
              <SetupChecklist />
            </Column>
            <Agenda agenda={agenda} onScrollTo={(y) => scrollRef.current?.scrollTo({ y })} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
