import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherAgenda } from '@/api/generated';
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

export function DaySchedule({
  jobs,
  nextLesson,
}: Pick<TeacherAgenda, 'jobs' | 'nextLesson'>): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeading, formatTimeSpan } = useFormatters();
  const now = useNow();
  const { currentJob, laterJobs, overdueJobs } = groupJobs(jobs, now);
  const today = getBangkokDate(now);
  // In an offline copy, the day of the next lesson may have come.
  const showsNextLesson =
    nextLesson && laterJobs.length === 0 && getBangkokDate(nextLesson.startAt) > today;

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
        />
      )}

      {laterJobs.length > 0 && <SectionHeader title={t('dashboard.jobs.later')} />}
      {laterJobs.map((job) => (
        <LessonRow
          key={job.id}
          lesson={job}
          now={now}
          hasDate={getBangkokDate(job.startAt) !== today}
        />
      ))}

      {overdueJobs.length > 0 && <SectionHeader title={t('dashboard.jobs.overdue')} />}
      {overdueJobs.map((job) => (
        <LessonRow key={job.id} lesson={job} now={now} hasDate />
      ))}

      {showsNextLesson && (
        <>
          <SectionHeader title={formatDayHeading(getBangkokDate(nextLesson.startAt), now)} />
          <LessonRow lesson={nextLesson} now={now} />
        </>
      )}
    </>
  );
}
