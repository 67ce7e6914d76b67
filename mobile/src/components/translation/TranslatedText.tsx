import type { ReactElement } from 'react';

import type { TextTranslation } from '@/api/generated';
import { Column } from '@/components/ui/Stack';
import { UserText } from '@/components/ui/UserText';
import type { ColorName } from '@/constants/theme';
import { useTranslatedTexts } from '@/hooks/ui/useTranslatedTexts';

import { TranslationBadge } from './TranslationBadge';

interface TranslatedTextProps {
  text: string;
  /** Omitted where the reader wrote the text. */
  translation?: TextTranslation;
  color?: ColorName;
  selectable?: boolean;
}

const NO_TRANSLATION: TextTranslation = {
  id: null,
  state: 'not_needed',
  text: null,
  sourceLanguage: null,
};

/** What another user wrote: the original until its translation arrives, above the badge. */
export function TranslatedText({
  text,
  translation = NO_TRANSLATION,
  ...textProps
}: TranslatedTextProps): ReactElement {
  const texts = useTranslatedTexts([translation]);
  return (
    <Column gap="xs">
      <UserText text={texts.getShownText(text, translation)} {...textProps} />
      <TranslationBadge texts={texts} />
    </Column>
  );
}
