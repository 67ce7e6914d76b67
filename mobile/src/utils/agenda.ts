import type {
  AgendaProposal,
  AgendaRequest,
  ScheduledLesson,
  TeacherAgenda,
} from '@/api/generated';

import { isInProgress } from './bookings';
import { getTimestamp, MINUTE_MS } from './dates';

export type PendingAnswer = AgendaRequest | AgendaProposal;

interface JobGroups {
  currentJob: ScheduledLesson | undefined;
  laterJobs: ScheduledLesson[];
  overdueJobs: ScheduledLesson[];
}

// A lesson that runs a little late keeps its step button.
export const MAX_OVERRUN_MS = 30 * MINUTE_MS;

function isOverdue(job: ScheduledLesson, now: number): boolean {
  return now > getTimestamp(job.endAt) + (isInProgress(job.status) ? MAX_OVERRUN_MS : 0);
}

/** `jobs` are ordered by start. The current one is in progress, or else the next. */
export function groupJobs(jobs: ScheduledLesson[], now: number): JobGroups {
  const dueJobs = jobs.filter((job) => !isOverdue(job, now));
  const currentJob = dueJobs.find((job) => isInProgress(job.status)) ?? dueJobs[0];
  return {
    currentJob,
    laterJobs: dueJobs.filter((job) => job !== currentJob),
    overdueJobs: jobs.filter((job) => isOverdue(job, now)),
  };
}

export function countAnsweredLessons(answer: PendingAnswer): number {
  if ('lessonCount' in answer) return answer.lessonCount;
  return answer.booking.pendingReschedule?.lessonCount ?? 1;
}

export function getAnswerDeadline(answer: PendingAnswer): number {
  const { booking } = answer;
  return getTimestamp(
    'expiresAt' in answer ? answer.expiresAt : (booking.expiresAt ?? booking.startAt),
  );
}

/** Returns the requests and proposals together, nearest deadline first. */
export function listPendingAnswers({ requests, proposals }: TeacherAgenda): PendingAnswer[] {
  return [...requests, ...proposals].sort(
    (first, second) => getAnswerDeadline(first) - getAnswerDeadline(second),
  );
}
