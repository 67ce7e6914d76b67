import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import type { TeacherAgenda } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';

import { JobCard } from './JobCard';
import { RequestRow } from './RequestRow';

interface AgendaProps {
  agenda: TeacherAgenda;
  /** Scrolls the parent to the vertical offset `y`. */
  onScrollTo: (y: number) => void;
}

export function Agenda({ agenda, onScrollTo }: AgendaProps): ReactElement {
  const { t } = useTranslation();
  const requestsOffsetRef = useRef(0);
  const { jobs, requests } = agenda;
  const requestsTitle =
    requests.length > 0
      ? t('dashboard.requests.titleWithTotal', { total: requests.length })
      : t('dashboard.requests.title');
  // Job cards push the requests off the screen.
  const requestsLink = jobs.length > 0 && requests.length > 0 && (
    <Button
      variant="link"
      isCompact
      icon="arrow-down-circle"
      label={requestsTitle}
      onPress={() => onScrollTo(requestsOffsetRef.current)}
    />
  );

  function storeRequestsOffset({ nativeEvent }: LayoutChangeEvent): void {
    requestsOffsetRef.current = nativeEvent.layout.y;
  }

  return (
    <>
      <SectionHeader title={t('common.dates.today')} action={requestsLink} />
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

      <View onLayout={storeRequestsOffset}>
        <SectionHeader title={requestsTitle} />
      </View>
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
