import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherAgenda } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';

import { JobCard } from './JobCard';
import { RequestRow } from './RequestRow';

export function Agenda({ agenda }: { agenda: TeacherAgenda }): ReactElement {
  const { t } = useTranslation();
  const { jobs, requests } = agenda;
  const requestsTitle =
    requests.length > 0
      ? t('dashboard.requests.titleWithTotal', { total: requests.length })
      : t('dashboard.requests.title');

  return (
    <>
      <SectionHeader title={t('common.dates.today')} />
      <Column gap="md">
        {jobs.map((job) => (
          <JobCard key={job.id} job={job} />
        ))}
      </Column>
      {jobs.length === 0 && (
        <ListRow
          leading={<Artwork name="calendar" size={40} />}
          title={t('dashboard.jobs.emptyTitle')}
          subtitle={t('dashboard.jobs.emptyMessage')}
        />
      )}

      <SectionHeader title={requestsTitle} />
      <Column gap="lg">
        {requests.map((request) => (
          <RequestRow key={request.booking.id} request={request} />
        ))}
      </Column>
      {requests.length === 0 && (
        <ListRow
          leading={<Artwork name="emptyMailbox" size={40} />}
          title={t('dashboard.requests.emptyTitle')}
          subtitle={t('dashboard.requests.emptyMessage')}
        />
      )}
    </>
  );
}
