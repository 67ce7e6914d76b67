import type { Language, Subject } from '@/api/generated';
import { i18n } from '@/locales/i18n';

import { createTextFormatters } from './textFormatters';

export interface LessonFormatters {
  /** "Piano with Ploy" */
  formatLessonTitle: (subject: Subject, otherUser: { name: string }) => string;
}

export function createLessonFormatters(language: Language): LessonFormatters {
  const t = i18n.getFixedT(language);
  const { getFirstName } = createTextFormatters(language);
  return {
    formatLessonTitle: (subject, otherUser) =>
      t('booking.lessonWith', {
        subject: t(`common.subjects.${subject}`),
        name: getFirstName(otherUser),
      }),
  };
}
