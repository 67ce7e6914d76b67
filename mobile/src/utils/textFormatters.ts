import type { Language, TeachingHistoryEntry } from '@/api/generated';
import { i18n } from '@/locales/i18n';
import { isolateText } from '@/locales/textDirection';

import { createDateFormatters } from './dateFormatters';
import type { GalleryItem } from './media';

export interface TextFormatters {
  /** Keeps the order of a phone number or other left-to-right text in the Arabic interface. */
  isolateText: (text: string) => string;
  /** Joins the parts that are present: "1.2 km · 9 years". */
  joinDetails: (...parts: (string | null | undefined | false)[]) => string;
  getDisplayName: (user: { name: string }) => string;
  getFirstName: (user: { name: string }) => string;
  /** What a screen reader says: "Video: Spring recital". */
  getItemLabel: (item: GalleryItem) => string;
  /** "Siam Music School · 2018–2022" */
  describeHistoryEntry: (entry: TeachingHistoryEntry) => string;
}

// A first name appears in buttons and headlines, and a name without spaces can have 80 characters.
const MAX_FIRST_NAME_LENGTH = 20;
// Teachers often put a title before their name. Thai writes it without a space.
const LEADING_TITLE =
  /^(?:(?:kh?ru|kroo|teacher|ajarn|ajahn|ajan)\s+|(?:คุณครู|ครู|อาจารย์)\s*)(?=\S)/i;

export function extractFirstName(name: string): string {
  const firstName = name.replace(LEADING_TITLE, '').replace(/\s.*/, '');
  const characters = [...firstName];
  if (characters.length <= MAX_FIRST_NAME_LENGTH) return firstName;
  return `${characters.slice(0, MAX_FIRST_NAME_LENGTH - 1).join('')}…`;
}

export function createTextFormatters(language: Language): TextFormatters {
  const t = i18n.getFixedT(language);
  const { formatYear } = createDateFormatters(language);

  function joinDetails(...parts: (string | null | undefined | false)[]): string {
    return parts.flatMap((part) => (part ? [isolateText(part, language)] : [])).join(' · ');
  }

  function getDisplayName(user: { name: string }): string {
    // The server returns an empty name for a deleted account.
    return isolateText(user.name || t('common.deletedUser'), language);
  }

  function getItemLabel({ media, caption, captionTranslation }: GalleryItem): string {
    const kind = t(`media.kinds.${media.kind}`);
    const name = captionTranslation?.text || caption || media.fileName;
    return name ? t('media.itemLabel', { kind, name }) : kind;
  }

  function formatYearRange({ startYear, endYear }: TeachingHistoryEntry): string {
    const start = formatYear(startYear);
    if (endYear === null) return t('application.history.since', { year: start });
    return endYear === startYear ? start : `${start}–${formatYear(endYear)}`;
  }

  return {
    isolateText: (text) => isolateText(text, language),
    joinDetails,
    getDisplayName,
    getFirstName: (user) => getDisplayName({ name: extractFirstName(user.name) }),
    getItemLabel,
    describeHistoryEntry: (entry) => joinDetails(entry.organization, formatYearRange(entry)),
  };
}
