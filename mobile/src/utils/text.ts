import { i18n, isolateText } from '@/locales/i18n';

/** Joins the parts that are present: "1.2 km · 9 years". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}

/** The server returns an empty name for a deleted account. */
export function getDisplayName(user: { name: string }): string {
  return isolateText(user.name || i18n.t('common.deletedUser'));
}

export function getFirstName(user: { name: string }): string {
  return getDisplayName({ name: user.name.replace(/\s.*/, '') });
}
