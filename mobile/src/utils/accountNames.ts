import type { StaffWithdrawal } from '@/api/generated';

/** `partial`: the user's name is a short form of the holder's, as "Ploy S." is of "Ploy Srisuk". */
export type NameMatch = 'exact' | 'partial' | 'none';

const NAME_TITLE = /^((mr|mrs|ms|miss)[.\s]|นางสาว|นาง|นาย|น\.ส\.)/;

function splitName(name: string): string[] {
  const nameWithoutTitle = name.trim().toLowerCase().replace(NAME_TITLE, '');
  return nameWithoutTitle.split(/[\s.]+/).filter((word) => word !== '');
}

function isShortForm(userWords: string[], holderWords: string[]): boolean {
  return userWords.every((word, index) => {
    const holderWord = holderWords[index] ?? '';
    const isSurnameInitial = index > 0 && word === holderWord.charAt(0);
    return word === holderWord || isSurnameInitial;
  });
}

/** Ignores case, spacing and titles. The same name in another script does not match. */
export function compareAccountName({
  accountName,
  approvedName,
  user,
}: StaffWithdrawal): NameMatch {
  const holderWords = splitName(accountName);
  // The approved name takes precedence, because a user can edit the profile name.
  const userWords = splitName(approvedName ?? user.name);
  if (userWords.length === 0) return 'none';
  if (userWords.join(' ') === holderWords.join(' ')) return 'exact';
  return isShortForm(userWords, holderWords) ? 'partial' : 'none';
}
