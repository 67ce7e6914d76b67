import type { BookingListItem, Language, LearnerProfileItem, Subject } from '@/api/generated';
import { i18n } from '@/locales/i18n';

import { getBangkokWallTime, type Instant } from './dates';
import { createTextFormatters } from './textFormatters';

export interface LessonFormatters {
  /** "Piano for Mint" */
  formatTeachingTitle: (booking: BookingListItem) => string;
  /** "Piano with Ploy" */
  formatLessonTitle: (subject: Subject, otherUser: { name: string }) => string;
  /** "Mint, 7 · Tae, 12", with the age that each reaches this year. Empty without profiles. */
  formatLearners: (profiles: LearnerProfileItem[], now: Instant) => string;
}

export function createLessonFormatters(language: Language): LessonFormatters {
  const t = i18n.getFixedT(language);
  const { getDisplayName, getFirstName, joinDetails } = createTextFormatters(language);

  function formatLearner(profile: LearnerProfileItem, now: Instant): string {
    const age = getBangkokWallTime(now).year() - profile.birthYear;
    return t('learners.nameAndAge', { name: getDisplayName(profile), age });
  }

  return {
    formatLearners: (profiles, now) =>
      joinDetails(...profiles.map((profile) => formatLearner(profile, now))),
    formatLessonTitle: (subject, otherUser) =>
      t('booking.lessonWith', {
        subject: t(`common.subjects.${subject}`),
        name: getFirstName(otherUser),
      }),
    formatTeachingTitle: ({ subject, learner }) =>
      t('dashboard.lessonFor', {
        subject: t(`common.subjects.${subject}`),
        name: getFirstName(learner),
      }),
  };
}
