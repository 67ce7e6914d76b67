import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduledLesson } from '@/api/generated';
import { TimeOffButton } from '@/components/availability/TimeOffButton';
import { Artwork } from '@/components/ui/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { groupJobs } from '@/utils/agenda';
import { getBangkokDate, getTimestamp } from '@/utils/dates';

import { JobCard } from './JobCard';
import { LessonRow } from './LessonRow';

export function DaySchedule({ jobs }: { jobs: ScheduledLesson[] }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatters();
  const now = useNow();
  const { currentJob, laterJobs, overdueJobs } = groupJobs(jobs, now);

  function getCurrentTitle(): string {
    if (!currentJob) return t('common.dates.today');
    const remainingMs = getTimestamp(currentJob.startAt) - now;
    if (remainingMs <= 0 || currentJob.status === 'teaching') return t('dashboard.jobs.now');
    return t('dashboard.jobs.next', { time: formatTimeSpan(remainingMs) });
  }

  return (
    <>
      <SectionHeader title={getCurrentTitle()} action={<TimeOffButton />} />
      {currentJob ? (
        <JobCard key={currentJob.id} job={currentJob} />
      ) : (
        <ListRow
          leading={<Artwork name="calendar" size={40} />}
          title={t('dashboard.jobs.emptyTitle')}
          subtitle={t('dashboard.jobs.emptyMessage')}
        />
      )}

      {laterJobs.length > 0 && <SectionHeader title={t('dashboard.jobs.later')} />}
      {laterJobs.map((job) => (
        <LessonRow
          key={job.id}
          lesson={job}
          now={now}
          hasDate={getBangkokDate(job.startAt) !== getBangkokDate(now)}
        />
      ))}

      {overdueJobs.length > 0 && <SectionHeader title={t('dashboard.jobs.overdue')} />}
      {overdueJobs.map((job) => (
        <LessonRow key={job.id} lesson={job} now={now} hasDate />
      ))}
    </>
  );
}
