import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { EarningsSummary, TeacherAgenda } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { listPendingAnswers } from '@/utils/agenda';

import { DaySchedule } from './DaySchedule';
import { DebtWarning } from './DebtWarning';
import { EarningsCard } from './EarningsCard';
import { PendingAnswers } from './PendingAnswers';
import { SetupChecklist } from './SetupChecklist';

interface DashboardContentProps {
  agenda: TeacherAgenda;
  earningsQuery: UseQueryResult<EarningsSummary>;
}

export function DashboardContent({ agenda, earningsQuery }: DashboardContentProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  const answers = listPendingAnswers(agenda);
  const isAgendaEmpty = agenda.jobs.length === 0 && answers.length === 0 && !agenda.nextLesson;

  return (
    <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
      <Column gap="md">
        <DebtWarning />
        <EarningsCard query={earningsQuery} />
      </Column>
      {isAgendaEmpty && <SetupChecklist />}
      {answers.length > 0 && <PendingAnswers answers={answers} />}
      <DaySchedule jobs={agenda.jobs} nextLesson={agenda.nextLesson} />
      {isAgendaEmpty && (
        <ListRow
          leading={<Artwork name="emptyMailbox" size={40} />}
          title={t('dashboard.requests.emptyTitle')}
          subtitle={t('dashboard.requests.emptyMessage')}
        />
      )}
      {!isAgendaEmpty && <SetupChecklist />}
    </ScrollContent>
  );
}
