import type { BookingListItem, Language, LearnerProfileItem, Subject } from '@/api/generated';
import { i18n } from '@/locales/i18n';

import { createDateFormatters } from './dateFormatters';
import { getBangkokDate, getBangkokWallTime, getTimestamp, type Instant } from './dates';
import { createTextFormatters } from './textFormatters';

export interface LessonFormatters {
  /** "Piano for Mint, 7" */
  formatTeachingTitle: (booking: BookingListItem, now: Instant) => string;
  /** "Piano with Ploy" */
  formatLessonTitle: (subject: Subject, otherUser: { name: string }) => string;
  /** "Mint, 7 · Tae, 12", with the age that each reaches this year. Empty without profiles. */
  formatLearners: (profiles: LearnerProfileItem[], now: Instant) => string;
  /** "Mint, Tae". Empty without profiles. */
  formatLearnerNames: (profiles: LearnerProfileItem[]) => string;
  /** "3 Apr, 10 Apr" */
  formatLessonDates: (startTimes: Instant[]) => string;
  /** "3 Apr to 19 Jun" */
  formatLessonDateRange: (startTimes: Instant[]) => string;
  /** "Piano with Ploy, for Mint" */
  appendLearnerNames: (lessonTitle: string, profiles: LearnerProfileItem[]) => string;
  /** "Saturdays", in the form that fits inside a sentence. */
  formatWeeklyDay: (startAt: Instant) => string;
  /** "Saturdays at 09:00" */
  formatWeeklyTime: (startAt: Instant) => string;
}

export function createLessonFormatters(language: Language): LessonFormatters {
  const t = i18n.getFixedT(language);
  const { getDisplayName, getFirstName, joinDetails } = createTextFormatters(language);
  const { formatDate, formatTime } = createDateFormatters(language);
  const listSeparator = t('common.listSeparator');

  function formatLessonDate(startAt: Instant): string {
    // No-break spaces keep a day with its month in a list of dates.
    return formatDate(getBangkokDate(startAt), 'dayMonth').replaceAll(' ', '\u00a0');
  }

  function formatLessonDateRange(startTimes: Instant[]): string {
    const timestamps = startTimes.map(getTimestamp);
    return t('series.dateRange', {
      first: formatLessonDate(Math.min(...timestamps)),
      last: formatLessonDate(Math.max(...timestamps)),
    });
  }

  function formatLearnerNames(profiles: LearnerProfileItem[]): string {
    return profiles.map(getDisplayName).join(listSeparator);
  }

  function appendLearnerNames(lesson: string, profiles: LearnerProfileItem[]): string {
    if (profiles.length === 0) return lesson;
    return t('series.lessonFor', { lesson, names: formatLearnerNames(profiles) });
  }

  function formatWeeklyDay(startAt: Instant): string {
    return t(`series.weekdays.${getBangkokWallTime(startAt).day()}`);
  }

  function formatWeeklyTime(startAt: Instant): string {
    const text = t('series.weeklyTime', {
      days: formatWeeklyDay(startAt),
      time: formatTime(startAt),
    });
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatLearner(profile: LearnerProfileItem, now: Instant): string {
    const age = getBangkokWallTime(now).year() - profile.birthYear;
    return t('learners.nameAndAge', { name: getDisplayName(profile), age });
  }

  function formatLearners(profiles: LearnerProfileItem[], now: Instant): string {
    return joinDetails(...profiles.map((profile) => formatLearner(profile, now)));
  }

  return {
    formatWeeklyDay,
    formatWeeklyTime,
    formatLessonDates: (startTimes) => startTimes.map(formatLessonDate).join(listSeparator),
    formatLessonDateRange,
    formatLearnerNames,
    appendLearnerNames,
    formatLearners,
    formatLessonTitle: (subject, otherUser) =>
      t('booking.lessonWith', {
        subject: t(`common.subjects.${subject}`),
        name: getFirstName(otherUser),
      }),
    formatTeachingTitle: ({ subject, learner, learnerProfiles }, now) =>
      t('dashboard.lessonFor', {
        subject: t(`common.subjects.${subject}`),
        name: formatLearners(learnerProfiles, now) || getFirstName(learner),
      }),
  };
}
