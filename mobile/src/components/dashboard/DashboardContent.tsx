import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { RefreshControl } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { EarningsSummary, TeacherAgenda } from '@/api/generated';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { Agenda } from './Agenda';
import { DebtWarning } from './DebtWarning';
import { EarningsCard } from './EarningsCard';
import { SetupChecklist } from './SetupChecklist';

interface DashboardContentProps {
  agenda: TeacherAgenda;
  earningsQuery: UseQueryResult<EarningsSummary>;
}

export function DashboardContent({ agenda, earningsQuery }: DashboardContentProps): ReactElement {
  const queryClient = useQueryClient();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  const requestIds = agenda.requests.map(({ booking }) => booking.id);
  const isAgendaEmpty = agenda.jobs.length === 0 && agenda.requests.length === 0;

  return (
    <ScrollContent ref={scrollRef} refreshControl={<RefreshControl {...refreshProps} />}>
      <DoubleTapGuard contentKey={requestIds.join()}>
        <Column gap="md">
          <DebtWarning />
          <EarningsCard query={earningsQuery} />
        </Column>
        {isAgendaEmpty && <SetupChecklist />}
        <Agenda agenda={agenda} onScrollTo={(y) => scrollRef.current?.scrollTo({ y })} />
        {!isAgendaEmpty && <SetupChecklist />}
      </DoubleTapGuard>
    </ScrollContent>
  );
}
