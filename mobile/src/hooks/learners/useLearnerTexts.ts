import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';

interface LearnerTexts {
  /** "Mint, 7", or "2 learners" when nobody is named. */
  title: string;
  /** The levels and the language, and the count if not every learner is named. */
  details: string[];
}

export function useLearnerTexts(booking: BookingDetail): LearnerTexts {
  const { t } = useTranslation();
  const { formatLearners } = useFormatters();
  const now = useNow();
  const { learnerProfiles: profiles, learnerCount } = booking;
  const countText = t('booking.learnerCount', { count: learnerCount });
  const languageText = t(`common.languages.${booking.language}`);
  if (profiles.length === 0) return { title: countText, details: [languageText] };

  const levels = profiles.map(({ level }) => t(`learners.levels.${level}`));
  const levelTexts = new Set(levels).size === 1 ? levels.slice(0, 1) : levels;
  const countTexts = learnerCount > profiles.length ? [countText] : [];
  return {
    title: formatLearners(profiles, now),
    details: [...levelTexts, ...countTexts, languageText],
  };
}
